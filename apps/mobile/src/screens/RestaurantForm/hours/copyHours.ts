import { WEEKDAYS_FROM_MONDAY, type OpeningSpan } from '@kerasma/shared';
import { sortHours } from '../../../store/editorDrafts/formValues';

export interface CopySelection {
  sourceWeekday: number;
  targetWeekdays: number[];
}

/** Selects the other open days, so that a closed day stays closed, or every other day when none is open. */
export function getDefaultCopySelection(hours: OpeningSpan[], sourceWeekday: number): CopySelection {
  const otherWeekdays = WEEKDAYS_FROM_MONDAY.filter(weekday => weekday !== sourceWeekday);
  const openWeekdays = otherWeekdays.filter(weekday => hours.some(span => span.weekday === weekday));
  return { sourceWeekday, targetWeekdays: openWeekdays.length > 0 ? openWeekdays : otherWeekdays };
}

/** Replaces the spans of each of `targetWeekdays` with those of `sourceWeekday`. */
export function copyHours(
  hours: OpeningSpan[],
  { sourceWeekday, targetWeekdays }: CopySelection,
): OpeningSpan[] {
  const sourceSpans = hours.filter(span => span.weekday === sourceWeekday);
  return sortHours([
    ...hours.filter(span => !targetWeekdays.includes(span.weekday)),
    ...targetWeekdays.flatMap(weekday => sourceSpans.map(span => ({ ...span, weekday }))),
  ]);
}
