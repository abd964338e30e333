import { writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { parseArgs } from 'node:util';
import { exportRestaurants } from '../services/spreadsheet/spreadsheet.service';
import { SPREADSHEET_FORMATS } from '../services/spreadsheet/writeSpreadsheet';
import { reportFailure, resolveUserPath, withMigratedDatabase } from './spreadsheetCommand';

const USAGE = `Usage: npm run restaurants:export -- FILE.xlsx
       npm run restaurants:export -- FILE.csv
       npm run --silent restaurants:export > FILE.csv`;

async function runExport(): Promise<void> {
  const { positionals } = parseArgs({ allowPositionals: true });
  const [fileArgument] = positionals;
  const format = fileArgument
    ? SPREADSHEET_FORMATS.find(extension => fileArgument.toLowerCase().endsWith(`.${extension}`))
    : 'csv';
  if (!format || positionals.length > 1) throw new Error(USAGE);

  const file = await withMigratedDatabase(pool => exportRestaurants(pool, format));
  if (!fileArgument) return pipeline([file], process.stdout);

  const filePath = resolveUserPath(fileArgument);
  await writeFile(filePath, file);
  console.log(`Wrote ${filePath}`);
}

await runExport().catch(reportFailure);
