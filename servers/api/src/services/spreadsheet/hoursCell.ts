import { createLabelLookup, parseTime, type OpeningSpan } from '@kerasma/shared';
import { splitList, splitRange } from './cellSyntax';

export const CLOSED_LABEL = 'closed';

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
  if (isClosedLabel(text)) return [];
  if (isAllDayLabel(text)) return [{ weekday, opens: '00:00', closes: '00:00' }];

  const spans = splitList(text).map(spanText => parseSpan(spanText, weekday));
  return spans.length > 0 && spans.every(span => span !== undefined) ? spans : undefined;
}

export function formatHoursCell(hours: OpeningSpan[], weekday: number): string {
  return hours
    .filter(span => span.weekday === weekday)
    .map(span => `${span.opens}-${span.closes}`)
    .sort()
    .join(', ');
}

function parseSpan(text: string, weekday: number): OpeningSpan | undefined {
  const [opens, closes, ...extraTimes] = splitRange(text).map(parseTime);
  if (!opens?.ok || !closes?.ok || extraTimes.length > 0) return undefined;
  return { weekday, opens: opens.value, closes: closes.value };
}
