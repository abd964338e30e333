import { describe, expect, it } from 'vitest';
import { CUISINES } from '../constants';
import { CUISINE_LABELS } from '../labels';
import { parseCuisineLabel } from './cuisineLabels';

describe('parseCuisineLabel', () => {
  it.each(CUISINES)('reads the key and both labels of %s', cuisine => {
    const labels = [cuisine, CUISINE_LABELS.en[cuisine], CUISINE_LABELS.el[cuisine]];

    expect(labels.map(parseCuisineLabel)).toEqual(labels.map(() => ({ ok: true, value: cuisine })));
  });

  it.each([
    ['regional', 'cretan'],
    ['FISH', 'seafood'],
    ['pizza', 'italian'],
    ['coffee_shop', 'cafe'],
    ['ΚΡΗΤΙΚΗ ΚΟΥΖΙΝΑ', 'cretan'],
  ])('maps %s to %s', (label, cuisine) => {
    expect(parseCuisineLabel(label)).toEqual({ ok: true, value: cuisine });
  });

  it.each(['', 'donut', 'constructor'])('rejects %j', label => {
    expect(parseCuisineLabel(label)).toEqual({ ok: false, code: 'invalid' });
  });
});
