import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MONTHS } from '../constants';
import type { RestaurantInput } from '../schemas';
import { parseRestaurantInput } from './restaurantInput';
import { RESTAURANT_MAX_COUNTS, RESTAURANT_MAX_LENGTHS } from './restaurantLimits';

function parseDraft(fields: Partial<RestaurantInput>) {
  return parseRestaurantInput({ name: 'Mylos', ...fields });
}

describe('parseRestaurantInput', () => {
  it('fills the defaults of a draft that has only a name', () => {
    expect(parseDraft({})).toStrictEqual({
      ok: true,
      value: {
        name: 'Mylos',
        area: '',
        address: '',
        cuisines: [],
        seasonMonths: [...MONTHS],
        hours: [],
        closedDateRanges: [],
        features: [],
        photoUrls: [],
        menu: [],
        menuImageUrls: [],
      },
    });
  });

  it('omits blank optional text', () => {
    expect(parseDraft({ nameGreek: ' ', phone: '', website: '\n' })).toStrictEqual(parseDraft({}));
  });

  it.each<[string, Partial<RestaurantInput>, Partial<RestaurantInput>]>([
    ['white space in a name', { name: ' O\n Mylos ' }, { name: 'O Mylos' }],
    ['line breaks in a description', { description: 'One\r\nTwo' }, { description: 'One\nTwo' }],
    ['a phone', { phone: '28210 12345' }, { phone: '+302821012345' }],
    ['a website', { website: 'www.example.gr' }, { website: 'https://www.example.gr/' }],
    ['repeated cuisines', { cuisines: ['grill', 'cretan', 'grill'] }, { cuisines: ['grill', 'cretan'] }],
    ['unordered months', { seasonMonths: [11, 2, 11] }, { seasonMonths: [2, 11] }],
    [
      'times',
      { hours: [{ weekday: 1, opens: '9.00', closes: '24:00' }] },
      { hours: [{ weekday: 1, opens: '09:00', closes: '00:00' }] },
    ],
  ])('normalises %s', (_subject, fields, expected) => {
    expect(parseDraft(fields)).toMatchObject({ ok: true, value: expected });
  });

  it('accepts coordinates off the island', () => {
    expect(parseDraft({ lat: 37.98, lng: 23.72 }).ok).toBe(true);
  });

  it.each<[string, string, Partial<RestaurantInput>]>([
    ['name', 'required', { name: ' \u200B ' }],
    ['name', 'tooLong', { name: 'a'.repeat(RESTAURANT_MAX_LENGTHS.name + 1) }],
    ['address', 'invalid', { address: 'a\0b' }],
    ['description', 'invalid', { description: 'a\uD83D' }],
    ['coordinates', 'invalidCoordinates', { lat: 35.5 }],
    ['coordinates', 'invalidCoordinates', { lat: NaN, lng: 24 }],
    ['seasonMonths', 'required', { seasonMonths: [] }],
    ['seasonMonths', 'invalid', { seasonMonths: [13] }],
    ['hours.0.opens', 'invalidTime', { hours: [{ weekday: 1, opens: '25:00', closes: '23:00' }] }],
    [
      'closedDateRanges.0.to',
      'invalidDateRange',
      { closedDateRanges: [{ from: '2027-02-02', to: '2027-02-01' }] },
    ],
    ['menu.0.priceEur', 'invalidPrice', { menu: [{ section: '', name: 'Dakos', priceEur: -1 }] }],
    ['menu.0.name', 'required', { menu: [{ section: 'Starters', name: '' }] }],
    ['menu', 'tooMany', { menu: Array(RESTAURANT_MAX_COUNTS.menu + 1).fill({ section: '', name: 'Dakos' }) }],
  ])('reports %s as %s', (path, code, fields) => {
    expect(parseDraft(fields)).toEqual({ ok: false, fieldErrors: { [path]: code } });
  });

  it('reports every invalid field at once', () => {
    expect(parseDraft({ email: 'info', facebook: 'javascript:alert(1)' })).toEqual({
      ok: false,
      fieldErrors: { email: 'invalidEmail', facebook: 'invalidUrl' },
    });
  });

  it('keeps a restaurant at the limits well below 1 MB', () => {
    const section = '🐙'.repeat(RESTAURANT_MAX_LENGTHS.menuSection);
    const name = '🐙'.repeat(RESTAURANT_MAX_LENGTHS.menuItemName);
    const description = '🐙'.repeat(RESTAURANT_MAX_LENGTHS.description);
    const menu = Array(RESTAURANT_MAX_COUNTS.menu).fill({
      section,
      sectionGreek: section,
      name,
      nameGreek: name,
    });

    const result = parseDraft({ menu, description, descriptionGreek: description });

    expect(result.ok).toBe(true);
    expect(Buffer.byteLength(JSON.stringify(result))).toBeLessThan(650_000);
  });

  it('accepts its own output unchanged', () => {
    const text = fc.string({ unit: fc.constantFrom(...'aΏ \n\r\t\u0001\u0085\u00A0\u200B🐙') });

    fc.assert(
      fc.property(fc.record({ name: text, area: text, description: text }), input => {
        const result = parseRestaurantInput(input);
        fc.pre(result.ok);
        expect(parseRestaurantInput(result.value)).toStrictEqual(result);
      }),
      { seed: 1 },
    );
  });
});
