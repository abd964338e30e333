import { describe, expect, it } from 'vitest';
import { buildRestaurant } from '../../test/builders';
import { validateForPublishing } from './publishing';

describe('validateForPublishing', () => {
  it('accepts a complete restaurant', () => {
    expect(validateForPublishing(buildRestaurant())).toEqual({});
  });

  it('lists every missing field', () => {
    expect(validateForPublishing({ name: '', cuisines: [], photoUrls: [] })).toEqual({
      name: 'required',
      region: 'required',
      coordinates: 'required',
      cuisines: 'required',
      priceLevel: 'required',
      photoUrls: 'required',
    });
  });

  it('rejects coordinates outside the bounding box', () => {
    expect(validateForPublishing(buildRestaurant({ lat: 35.71 }))).toEqual({ coordinates: 'outsideIsland' });
  });

  it('tells swapped coordinates from others off the island', () => {
    const restaurant = buildRestaurant({ lat: 24.0181, lng: 35.5161 });

    expect(validateForPublishing(restaurant)).toEqual({ coordinates: 'swappedCoordinates' });
  });
});
