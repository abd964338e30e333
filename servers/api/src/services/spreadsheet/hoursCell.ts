import { createLabelLookup, parseTime, RESTAURANT_MAX_COUNTS, type OpeningSpan } from '@kerasma/shared';
import { splitList, splitRange } from './cellSyntax';

export const CLOSED_LABEL = 'closed';
const MAX_SPANS_PER_DAY = RESTAURANT_MAX_COUNTS.hours / 7;

const isClosedLabel = createLabelLookup([true], () => [CLOSED_LABEL, 'κλειστά', 'κλειστό']);
const isAllDayLabel = createLabelLookup([true], () => [
  '24h',
  '24 hours',
  'open 24 hours',
  '24 ώρες',
  '24ωρο',
]);

/**
 * Reads one day's spans, such as `12:00-16:00, 19:00-01:00`. Returns undefined if any span is unusable,
 * because the remaining spans would show the restaurant as closed while it is open.
 */
export function parseHoursCell(text: string, weekday: number): OpeningSpan[] | undefined {
  const spanTexts = [...new Set(splitList(text))];
  if (spanTexts.length === 0 || spanTexts.length > MAX_SPANS_PER_DAY) return undefined;

  const spans = spanTexts.map(spanText => parseSpan(spanText, weekday));
  if (spans.every(span => span !== undefined)) return spans;
  if (isAllDayLabel(text)) return [{ weekday, opens: '00:00', closes: '00:00' }];
  return isClosedLabel(text) ? [] : undefined;
}

export function formatHoursCell(hours: OpeningSpan[], weekday: number): string {
  const spanTexts = hours
    .filter(span => span.weekday === weekday)
    .map(span => `${span.opens}-${span.closes}`);
  return [...new Set(spanTexts)].sort().join(', ');
}

function parseSpan(text: string, weekday: number): OpeningSpan | undefined {
  const [opens, closes, ...extraTimes] = splitRange(text).map(parseTime);
  if (!opens?.ok || !closes?.ok || extraTimes.length > 0) return undefined;
  return { weekday, opens: opens.value, closes: closes.value };
}
