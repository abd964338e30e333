import { CUISINES, FEATURES, MONTHS, parseRestaurantInput, REGIONS, type Restaurant } from '@kerasma/shared';
import { buildRestaurant } from '@kerasma/shared/test';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import { parseRow } from './parseRow';
import { planImport } from './planImport';
import { readTable } from './readTable';
import { SPREADSHEET_FORMATS, writeSpreadsheet } from './writeSpreadsheet';

async function writeCsvRecord(overrides: Partial<Restaurant>) {
  const file = await writeSpreadsheet([buildRestaurant(overrides)], 'csv');
  return parse<Record<string, string>>(file, { bom: true, columns: true })[0];
}

describe('writeSpreadsheet as CSV', () => {
  it('starts with a byte-order mark', async () => {
    expect((await writeSpreadsheet([], 'csv')).toString()).toMatch(/^\uFEFFid,name,name_greek,/);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)'])('escapes the formula %s', async name => {
    expect((await writeCsvRecord({ name })).name).toBe(`'${name}`);
  });

  it('writes a phone and a season in forms that Excel keeps as text', async () => {
    const record = await writeCsvRecord({ phone: '+302821012345', seasonMonths: [1, 2, 3, 11, 12] });

    expect(record).toMatchObject({ phone: '0030 2821 012345', season: 'Nov-Mar' });
  });

  it('marks a day without spans as closed', async () => {
    const record = await writeCsvRecord({ hours: [{ weekday: 0, opens: '19:00', closes: '01:00' }] });

    expect(record).toMatchObject({ monday: 'closed', sunday: '19:00-01:00' });
  });

  it('leaves the days blank when no hours are listed', async () => {
    expect((await writeCsvRecord({ hours: [] })).monday).toBe('');
  });
});

describe('writeSpreadsheet as .xlsx', () => {
  it('writes numbers as text cells', async () => {
    const [{ data }] = await readExcelFile(await writeSpreadsheet([buildRestaurant()], 'xlsx'));

    expect(data[1].filter(value => value !== null && typeof value !== 'string')).toEqual([]);
  });

  it('writes no formula', async () => {
    const entries = unzipSync(await writeSpreadsheet([buildRestaurant({ name: '=1+1' })], 'xlsx'));

    expect(strFromU8(entries['xl/worksheets/sheet1.xml'])).not.toMatch(/<f[ >]/);
  });
});

describe.each(SPREADSHEET_FORMATS)('an export as %s', format => {
  const text = fc.string({
    unit: fc.constantFrom(...`aΏ1 ,;"'=+-@<&\n\t🐙\uFFFD`, '_x000D_', 'sep=;'),
    minLength: 1,
  });
  const time = fc.stringMatching(/^([01]\d|2[0-3]):[0-5]\d$/);
  const inputs = fc.record({
    name: text,
    addressGreek: text,
    description: text,
    region: fc.constantFrom(...REGIONS),
    lat: fc.double({ min: 34.8, max: 35.7, noNaN: true }),
    lng: fc.double({ min: 23.4, max: 26.4, noNaN: true }),
    cuisines: fc.shuffledSubarray([...CUISINES]),
    features: fc.shuffledSubarray([...FEATURES]),
    seasonMonths: fc.subarray([...MONTHS], { minLength: 1 }),
    hours: fc.array(fc.record({ weekday: fc.nat(6), opens: time, closes: time }), { maxLength: 6 }),
    phone: fc.constantFrom('+302821012345', '+442079460958', '+12025550123'),
  });

  it('imports back unchanged and without issues', async () => {
    await fc.assert(
      fc.asyncProperty(inputs, async input => {
        const result = parseRestaurantInput(input);
        fc.pre(result.ok);
        const stored = { ...buildRestaurant(), ...result.value, rowVersion: 1 };

        const { rows } = await readTable(await writeSpreadsheet([stored], format));
        const plannedRows = await planImport(rows.map(parseRow), [stored]);

        expect(plannedRows).toMatchObject([{ report: { action: 'unchanged', issues: [] } }]);
      }),
      { seed: 1 },
    );
  });
});
