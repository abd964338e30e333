import type { ImportReport, ImportRow, RestaurantContent, RestaurantStatus } from '@kerasma/shared';
import type { Pool } from 'pg';
import { withTransaction, type Database } from '../../db/pool';
import {
  insertRestaurants,
  listRestaurants,
  lockRestaurants,
  updateRestaurants,
} from '../../db/repositories/restaurant.repository';
import { mapInBatches } from './mapInBatches';
import { parseRow, type ParsedRow } from './parseRow';
import { planImport, type PlannedRow } from './planImport';
import { readTable } from './readTable';
import { writeSpreadsheet, type SpreadsheetFormat } from './writeSpreadsheet';

const NAME_COLLATOR = new Intl.Collator('en');

/** Imports an .xlsx or CSV file in one transaction. A dry run returns the same report and stores nothing. */
export async function importRestaurants(
  pool: Pool,
  file: Buffer,
  { dryRun }: { dryRun: boolean },
): Promise<ImportReport> {
  const { rows: tableRows, ignoredColumns, ignoredSheets } = await readTable(file);
  const parsedRows = await mapInBatches(tableRows, parseRow);
  const rows = dryRun
    ? await previewRows(pool, parsedRows)
    : await withTransaction(pool, db => storeRows(db, parsedRows));

  const countRows = (action: ImportRow['action']): number => rows.filter(row => row.action === action).length;
  return {
    dryRun,
    createdCount: countRows('create'),
    updatedCount: countRows('update'),
    unchangedCount: countRows('unchanged'),
    skippedCount: countRows('skip'),
    ignoredColumns,
    ignoredSheets,
    rows,
  };
}

/** Exports the restaurants of every status, ordered by name. */
export async function exportRestaurants(db: Database, format: SpreadsheetFormat): Promise<Buffer> {
  const restaurants = await listRestaurants(db);
  restaurants.sort(
    (left, right) => NAME_COLLATOR.compare(left.name, right.name) || left.id.localeCompare(right.id),
  );
  return writeSpreadsheet(restaurants, format);
}

async function previewRows(db: Database, parsedRows: ParsedRow[]): Promise<ImportRow[]> {
  const plannedRows = await planImport(parsedRows, await listRestaurants(db));
  return plannedRows.map(row => row.report);
}

async function storeRows(db: Database, parsedRows: ParsedRow[]): Promise<ImportRow[]> {
  // Otherwise two imports would both create a restaurant, and an update would undo a concurrent edit.
  await lockRestaurants(db);
  const plannedRows = await planImport(parsedRows, await listRestaurants(db));

  const creations = listChanges(plannedRows, 'create');
  const updates = listChanges(plannedRows, 'update');
  // Even an empty statement would invalidate the cached catalog.
  if (creations.length > 0) await insertRestaurants(db, creations);
  if (updates.length > 0) await updateRestaurants(db, updates);
  return plannedRows.map(row => row.report);
}

function listChanges(
  plannedRows: PlannedRow[],
  action: ImportRow['action'],
): (RestaurantContent & { id: string; status: RestaurantStatus })[] {
  return plannedRows.flatMap(({ report, change }) =>
    change && report.action === action ? [{ ...change.content, id: change.id, status: change.status }] : [],
  );
}
