import { findColumn, type Column } from './columns';

/** A title and notes may take the rows above the header. */
export const MAX_HEADER_ROW_COUNT = 50;

export interface Header {
  rowIndex: number;
  labels: string[];
  /** The index of the first cell that names each column. */
  indexesByColumn: Map<Column, number>;
}

/** Returns the leading row that names the most columns, among those that have a name column. */
export function findHeader(rows: string[][]): Header | undefined {
  const headers = rows
    .slice(0, MAX_HEADER_ROW_COUNT)
    .map((labels, rowIndex) => ({ rowIndex, labels, indexesByColumn: indexColumns(labels) }))
    .filter(header => header.indexesByColumn.has('name'));
  return selectByColumnCount(headers, header => header);
}

/** Returns the first of the `candidates` whose header names the most columns. */
export function selectByColumnCount<T>(
  candidates: T[],
  getHeader: (candidate: T) => Header | undefined,
): T | undefined {
  const columnCounts = candidates.map(candidate => getHeader(candidate)?.indexesByColumn.size ?? 0);
  return candidates[columnCounts.indexOf(Math.max(...columnCounts))];
}

function indexColumns(labels: string[]): Map<Column, number> {
  const indexesByColumn = new Map<Column, number>();
  labels.forEach((label, index) => {
    const column = findColumn(label);
    if (column && !indexesByColumn.has(column)) indexesByColumn.set(column, index);
  });
  return indexesByColumn;
}
