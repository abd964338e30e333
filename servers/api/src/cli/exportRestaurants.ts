import { writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { parseArgs } from 'node:util';
import { exportRestaurants } from '../services/spreadsheet/spreadsheet.service';
import { SPREADSHEET_FORMATS } from '../services/spreadsheet/writeSpreadsheet';
import { runCommand } from './runCommand';
import { resolveUserPath } from './userPath';

const USAGE = `Usage: npm run restaurants:export -- FILE.xlsx
       npm run restaurants:export -- FILE.csv
       npm run --silent restaurants:export > FILE.csv`;

await runCommand(async pool => {
  const { positionals } = parseArgs({ allowPositionals: true });
  const [fileArgument] = positionals;
  const format = fileArgument
    ? SPREADSHEET_FORMATS.find(extension => fileArgument.toLowerCase().endsWith(`.${extension}`))
    : 'csv';
  if (!format || positionals.length > 1) throw new Error(USAGE);

  const file = await exportRestaurants(pool, format);
  if (!fileArgument) return pipeline([file], process.stdout);

  const filePath = resolveUserPath(fileArgument);
  await writeFile(filePath, file);
  console.log(`Wrote ${filePath}`);
});
