import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@kerasma/shared';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { readTable } from './readTable';

function readText(text: string) {
  return readTable(Buffer.from(text));
}

/** Builds a workbook with a name column, and moves its one value to `address`. */
async function buildWorkbookWithCellAt(columnLetters: string, rowNumber: number) {
  const entries = unzipSync(await writeExcelFile([['name'], ['Mylos']]).toBuffer());
  const path = 'xl/worksheets/sheet1.xml';
  const xml = strFromU8(entries[path])
    .replace('<row r="2"', `<row r="${rowNumber}"`)
    .replace('r="A2"', `r="${columnLetters}${rowNumber}"`);
  return Buffer.from(zipSync({ ...entries, [path]: strToU8(xml) }));
}

describe('readTable with CSV', () => {
  it.each([
    ['commas', 'name,area_greek\n"Mylos, O",Χανιά\n'],
    ['semicolons', 'name;area_greek\nMylos, O;Χανιά\n'],
    ['tabs', 'name\tarea_greek\nMylos, O\tΧανιά\n'],
    ['a byte-order mark and CRLF', '\uFEFF"name","area_greek"\r\n"Mylos, O",Χανιά\r\n'],
    ['CR line endings', 'name;area_greek\rMylos, O;Χανιά\r'],
    ['a separator line', 'sep=;\nname;area_greek\nMylos, O;Χανιά'],
    ['a title', 'The guide, 2027, by name;\n\nname;area_greek\nMylos, O;Χανιά'],
    ['blank rows', '\nname;area_greek\n;\n\nMylos, O;Χανιά\n;\n;\n'],
    ['headers in another case', 'NAME;Area Greek\nMylos, O;Χανιά'],
    ['spaces around cells', 'area_greek, name\n Χανιά , "Mylos, O"'],
    ['a repeated header', 'name;area_greek\nname;area_greek\nMylos, O;Χανιά'],
  ])('reads a file with %s', async (_variant, text) => {
    const { rows } = await readText(text);

    expect(rows.map(row => row.cells)).toEqual([{ name: 'Mylos, O', area_greek: 'Χανιά' }]);
  });

  it('numbers rows as a spreadsheet program does', async () => {
    const { rows } = await readText('sep=,\nTitle\nname,description\nA,"One\nTwo"\n\nB,');

    expect(rows.map(row => row.rowNumber)).toEqual([3, 5]);
  });

  it('keeps quotation marks inside an unquoted cell', async () => {
    const { rows } = await readText('name\nTaverna "O Mylos"');

    expect(rows[0].cells.name).toBe('Taverna "O Mylos"');
  });

  it('lists unknown, repeated and unlabelled columns', async () => {
    const { ignoredColumns } = await readText('name,stars,name,,\nMylos,3,Other,note,');

    expect(ignoredColumns).toEqual(['stars', 'name', '#4']);
  });

  it('accepts the maximum number of rows', async () => {
    const { rows } = await readText(`name\n${'Mylos\n'.repeat(MAX_IMPORT_ROWS)}`);

    expect(rows).toHaveLength(MAX_IMPORT_ROWS);
  });

  it('names the row of an unclosed quotation mark', async () => {
    await expect(readText('name\nA\n"B\nC')).rejects.toThrow('Row 3');
  });

  it.each([
    ['Windows-1253', 'unsupportedEncoding', Buffer.from('name\n\xD7\xE1\xED\xE9\xDC', 'latin1')],
    ['UTF-16', 'unsupportedEncoding', Buffer.from('name\nMylos', 'utf16le')],
    ['an empty file', 'missingNameColumn', Buffer.alloc(0)],
    ['a file without a header', 'missingNameColumn', Buffer.from('Mylos,Chania')],
    ['one row too many', 'tooManyRows', Buffer.from(`name\n${'a\n'.repeat(MAX_IMPORT_ROWS + 1)}`)],
    ['one byte too many', 'payloadTooLarge', Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a')],
  ])('refuses %s with %s', async (_subject, code, file) => {
    await expect(readTable(file)).rejects.toMatchObject({ code });
  });
});

describe('readTable with .xlsx', () => {
  it('converts numbers, dates and times to text', async () => {
    const file = await writeExcelFile([
      ['name', 'phone', 'season', 'monday'],
      [
        1960,
        302821012345,
        { value: new Date('2027-03-11T00:00:00Z'), format: 'd-mmm' },
        { value: 0.5, format: 'hh:mm' },
      ],
    ]).toBuffer();

    const { rows } = await readTable(file);

    expect(rows[0].cells).toEqual({
      name: '1960',
      phone: '302821012345',
      season: '2027-03-11',
      monday: '12:00',
    });
  });

  it('reads the sheet that has the most known columns, and lists the others', async () => {
    const file = await writeExcelFile([
      { sheet: 'Staff', data: [['name'], ['Eleni']] },
      { sheet: 'Guide', data: [['Title'], [], ['name', 'area'], ['Mylos', 'Chania']] },
    ]).toBuffer();

    expect(await readTable(file)).toMatchObject({
      rows: [{ rowNumber: 4, cells: { name: 'Mylos' } }],
      ignoredSheets: ['Staff'],
    });
  });

  it('refuses a small file that inflates hugely', async () => {
    const file = zipSync({ 'xl/sharedStrings.xml': new Uint8Array(101 * 1024 * 1024) }, { level: 1 });

    await expect(readTable(Buffer.from(file))).rejects.toMatchObject({ code: 'payloadTooLarge' });
  });

  it.each([
    ['XFD', 1_048_576, 'tooManyRows'],
    ['XFD', 10_000, 'payloadTooLarge'],
  ])('refuses a value in cell %s%i with %s', async (columnLetters, rowNumber, code) => {
    const file = await buildWorkbookWithCellAt(columnLetters, rowNumber);

    await expect(readTable(file)).rejects.toMatchObject({ code });
  });

  it.each([
    ['a truncated workbook', Buffer.from('504b030414000000', 'hex')],
    ['an archive that is not a workbook', Buffer.from(zipSync({ 'content.xml': strToU8('<a/>') }))],
    ['an .xls file', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ])('refuses %s', async (_subject, file) => {
    await expect(readTable(file)).rejects.toMatchObject({ code: 'unreadableSpreadsheet' });
  });
});
