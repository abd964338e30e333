import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { assertFileSize } from '../services/spreadsheet/fileLimits';
import { formatReport } from '../services/spreadsheet/formatReport';
import { importRestaurants } from '../services/spreadsheet/spreadsheet.service';
import { runCommand } from './runCommand';
import { resolveUserPath } from './userPath';

const USAGE = 'Usage: npm run restaurants:import -- FILE [--dry-run]';

await runCommand(async pool => {
  const { values, positionals } = parseArgs({
    options: { 'dry-run': { type: 'boolean' } },
    allowPositionals: true,
  });
  const [fileArgument] = positionals;
  if (!fileArgument || positionals.length > 1) throw new Error(USAGE);
  // Without `--`, npm consumes `--dry-run` itself and passes it on only through the environment.
  const dryRun = values['dry-run'] ?? process.env.npm_config_dry_run === 'true';

  const filePath = resolveUserPath(fileArgument);
  assertFileSize((await stat(filePath)).size);
  const report = await importRestaurants(pool, await readFile(filePath), { dryRun });
  console.log(formatReport(report));
});
