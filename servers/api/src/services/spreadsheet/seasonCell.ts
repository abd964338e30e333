import { createLabelLookup, getSeasonRanges, MONTHS, normalizeLabel } from '@kerasma/shared';
import { splitList, splitRange } from './cellSyntax';

const MIN_MONTH_NAME_LENGTH = 3;
const ALL_YEAR = 'All year';
// English, then the Greek nominative and genitive.
const MONTH_NAMES = [
  ['January', 'Ιανουάριος', 'Ιανουαρίου'],
  ['February', 'Φεβρουάριος', 'Φεβρουαρίου'],
  ['March', 'Μάρτιος', 'Μαρτίου'],
  ['April', 'Απρίλιος', 'Απριλίου'],
  ['May', 'Μάιος', 'Μαΐου'],
  ['June', 'Ιούνιος', 'Ιουνίου'],
  ['July', 'Ιούλιος', 'Ιουλίου'],
  ['August', 'Αύγουστος', 'Αυγούστου'],
  ['September', 'Σεπτέμβριος', 'Σεπτεμβρίου'],
  ['October', 'Οκτώβριος', 'Οκτωβρίου'],
  ['November', 'Νοέμβριος', 'Νοεμβρίου'],
  ['December', 'Δεκέμβριος', 'Δεκεμβρίου'],
];
const NORMALIZED_MONTH_NAMES = MONTH_NAMES.map(names => names.map(normalizeLabel));

const isAllYearLabel = createLabelLookup([true], () => [
  ALL_YEAR,
  'all year round',
  'year round',
  'όλο το χρόνο',
  'όλο τον χρόνο',
]);

/** Reads months and month ranges, such as `May-Oct` or `11-3, 8`. Returns undefined if any part is unusable. */
export function parseSeasonCell(text: string): number[] | undefined {
  if (isAllYearLabel(text)) return [...MONTHS];

  const monthLists = splitList(text).map(parseMonthRange);
  if (monthLists.length === 0 || monthLists.includes(undefined)) return undefined;
  return MONTHS.filter(month => monthLists.some(months => months?.includes(month)));
}

/** Uses month names, because Excel turns `11-3` into a date. */
export function formatSeasonCell(seasonMonths: number[]): string {
  if (seasonMonths.length === MONTHS.length) return ALL_YEAR;
  return getSeasonRanges(seasonMonths)
    .map(({ from, to }) => (from === to ? formatMonth(from) : `${formatMonth(from)}-${formatMonth(to)}`))
    .join(', ');
}

function parseMonthRange(text: string): number[] | undefined {
  const [fromText = '', toText = fromText, ...extraBounds] = splitRange(text);
  // Excel shows a typed `11-3` as `11-Mar` or `3-Nov`, depending on its locale, so a mixed range is ambiguous.
  const isMixedRange = /\d/.test(fromText) !== /\d/.test(toText);
  const from = parseMonth(fromText);
  const to = parseMonth(toText);
  if (!from || !to || isMixedRange || extraBounds.length > 0) return undefined;

  return MONTHS.filter(month => (from <= to ? month >= from && month <= to : month >= from || month <= to));
}

function parseMonth(text: string): number | undefined {
  if (/^\d{1,2}$/.test(text)) return MONTHS.find(month => month === Number(text));

  const prefix = normalizeLabel(text);
  const months = MONTHS.filter(month =>
    NORMALIZED_MONTH_NAMES[month - 1]?.some(name => name.startsWith(prefix)),
  );
  return prefix.length >= MIN_MONTH_NAME_LENGTH && months.length === 1 ? months[0] : undefined;
}

function formatMonth(month: number): string {
  return MONTH_NAMES[month - 1]?.[0]?.slice(0, MIN_MONTH_NAME_LENGTH) ?? String(month);
}
