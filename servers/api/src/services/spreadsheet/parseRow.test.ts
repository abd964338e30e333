import { MONTHS } from '@kerasma/shared';
import { describe, expect, it } from 'vitest';
import type { Cells } from './columns';
import { parseRow } from './parseRow';

function parseCells(cells: Cells) {
  return parseRow({ rowNumber: 2, cells, hasExtraCells: false });
}

describe('parseRow', () => {
  it.each([
    [{ region: 'ΧΑΝΙΑ' }, { region: 'chania' }],
    [{ region: 'Νομός Ηρακλείου' }, { region: 'heraklion' }],
    [
      { latitude: '35,5161', longitude: '24,0181' },
      { lat: 35.5161, lng: 24.0181 },
    ],
    [{ cuisines: 'regional; FISH, pizza & pasta' }, { cuisines: ['cretan', 'seafood', 'italian'] }],
    [{ features: 'seaView, Non-smoking; πάρκινγκ' }, { features: ['seaView', 'nonSmoking', 'parking'] }],
    [{ price_level: '€€' }, { priceLevel: 2 }],
    [{ price_level: '3,00' }, { priceLevel: 3 }],
    [{ season: 'May-Oct' }, { seasonMonths: [5, 6, 7, 8, 9, 10] }],
    [{ season: '11-3' }, { seasonMonths: [1, 2, 3, 11, 12] }],
    [{ season: 'ΜΑΪΟΣ έως Ιούνιο; sept' }, { seasonMonths: [5, 6, 9] }],
    [{ season: 'All year' }, { seasonMonths: MONTHS }],
    [{ address: '-', phone: 'N/A', email: '' }, {}],
  ])('reads %j', (cells, expected) => {
    const { fields, issues } = parseCells(cells);

    expect({ fields, issues }).toStrictEqual({ fields: expected, issues: [] });
  });

  it.each([
    ['12:00-16:00, 19.00 – 01.00', ['12:00', '16:00', '19:00', '01:00']],
    ['18:00-24:00', ['18:00', '00:00']],
    ['24h', ['00:00', '00:00']],
    ['Κλειστά', []],
  ])('reads the hours %s', (text, times) => {
    const spans = parseCells({ sunday: text }).hoursByWeekday.get(0);

    expect(spans?.flatMap(span => [span.opens, span.closes])).toEqual(times);
  });

  it('ignores the whole day when one of its spans is unusable', () => {
    expect(parseCells({ monday: '12:00-16:00, evenings' }).hoursByWeekday.size).toBe(0);
  });

  it('keeps the known values of a list and reports the unknown one', () => {
    expect(parseCells({ cuisines: 'greek, donut' })).toMatchObject({
      fields: { cuisines: ['greek'] },
      issues: [{ column: 'cuisines', code: 'unknownValue', value: 'donut' }],
    });
  });

  it.each([
    [{ region: 'Attica' }, 'region', 'unknownValue'],
    [{ price_level: '5' }, 'price_level', 'unknownValue'],
    [{ cuisines: 'donut' }, 'cuisines', 'unknownValue'],
    [{ season: 'May-Smarch' }, 'season', 'invalid'],
    [{ season: '2027-03-11' }, 'season', 'autoConverted'],
    [{ season: '11-Mar' }, 'season', 'autoConverted'],
    [{ monday: '12:00' }, 'monday', 'invalidTime'],
    [{ monday: '1-2, 3-4, 5-6, 7-8, 9-10, 11-12, 13-14' }, 'monday', 'invalidTime'],
    [{ monday: 'Dec-16' }, 'monday', 'autoConverted'],
    [{ phone: '3,02821E+11' }, 'phone', 'autoConverted'],
    [{ phone: '28210 12345; 694 123 4567' }, 'phone', 'multiplePhones'],
    [{ description: '#NAME?' }, 'description', 'autoConverted'],
    [{ name_greek: '? ?????' }, 'name_greek', 'autoConverted'],
    [{ area_greek: 'Î§Î±Î½Î¹Î¬' }, 'area_greek', 'autoConverted'],
    [{ latitude: '35.5161' }, 'longitude', 'required'],
    [{ latitude: '24.0181', longitude: '35.5161' }, 'latitude', 'swappedCoordinates'],
    [{ latitude: '0', longitude: '0' }, 'latitude', 'outsideIsland'],
    [{ latitude: '355.161.000', longitude: '240.181.000' }, 'latitude', 'invalidCoordinates'],
  ])('ignores %j and reports %s as %s', (cells, column, code) => {
    const { fields, issues } = parseCells(cells);

    expect(fields).toStrictEqual({});
    expect(issues).toMatchObject([{ column, code }]);
  });
});
