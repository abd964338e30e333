import {
  isOnIsland,
  parseCoordinates,
  RESTAURANT_TEXT_PARSERS,
  type Coordinates,
  type ImportIssue,
  type OpeningSpan,
  type RestaurantContent,
} from '@kerasma/shared';
import { CellReader } from './CellReader';
import { findCuisine, findFeature, parsePriceLevelCell, parseRegionCell } from './choiceCells';
import { TEXT_COLUMNS, WEEKDAY_COLUMNS } from './columns';
import { parseHoursCell } from './hoursCell';
import type { TableRow } from './readTable';
import { parseSeasonCell } from './seasonCell';

export interface ParsedRow {
  rowNumber: number;
  id?: string;
  /** The usable values, except hours. A blank or unusable cell has no key. */
  fields: Partial<RestaurantContent>;
  /** The days that have a usable cell. An empty list means closed. */
  hoursByWeekday: Map<number, OpeningSpan[]>;
  issues: ImportIssue[];
}

export function parseRow({ rowNumber, cells, hasExtraCells }: TableRow): ParsedRow {
  const reader = new CellReader(cells);
  const id = reader.readText('id')?.toLowerCase();
  const fields = readFields(reader);
  const hoursByWeekday = readHoursByWeekday(reader);
  // The cells of an overlong row are shifted, so their own issues would mislead.
  const issues: ImportIssue[] = hasExtraCells ? [{ code: 'extraCells' }] : reader.issues;
  return { rowNumber, id, fields, hoursByWeekday, issues };
}

function readFields(reader: CellReader): Partial<RestaurantContent> {
  const fields: Partial<RestaurantContent> = {
    region: reader.readValue('region', parseRegionCell, 'unknownValue'),
    ...readCoordinates(reader),
    cuisines: reader.readList('cuisines', findCuisine),
    priceLevel: reader.readValue('price_level', parsePriceLevelCell, 'unknownValue'),
    seasonMonths: reader.readValue('season', parseSeasonCell, 'invalid'),
    features: reader.readList('features', findFeature),
  };
  for (const [column, field] of TEXT_COLUMNS) {
    fields[field] = reader.readResult(column, RESTAURANT_TEXT_PARSERS[field]);
  }
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

function readCoordinates(reader: CellReader): Coordinates | undefined {
  const latitudeText = reader.readText('latitude');
  const longitudeText = reader.readText('longitude');
  if (!latitudeText && !longitudeText) return undefined;
  if (!latitudeText || !longitudeText) {
    reader.addIssue(latitudeText ? 'longitude' : 'latitude', 'required');
    return undefined;
  }

  const text = `${latitudeText}; ${longitudeText}`;
  const result = parseCoordinates(text);
  if (result.ok && isOnIsland(result.value)) return result.value;
  reader.addIssue('latitude', result.ok ? 'outsideIsland' : result.code, text);
  return undefined;
}

function readHoursByWeekday(reader: CellReader): Map<number, OpeningSpan[]> {
  const hoursByWeekday = new Map<number, OpeningSpan[]>();
  for (const [column, weekday] of WEEKDAY_COLUMNS) {
    const spans = reader.readValue(column, text => parseHoursCell(text, weekday), 'invalidTime');
    if (spans) hoursByWeekday.set(weekday, spans);
  }
  return hoursByWeekday;
}
