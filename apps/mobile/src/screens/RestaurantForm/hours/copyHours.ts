import type { OpeningSpan } from '@kerasma/shared';
import { sortHours } from '../../../store/editorDrafts/formValues';

/** Replaces the spans of each of `targetWeekdays` with those of `sourceWeekday`. */
export function copyHours(
  hours: OpeningSpan[],
  sourceWeekday: number,
  targetWeekdays: number[],
): OpeningSpan[] {
  const sourceSpans = hours.filter(span => span.weekday === sourceWeekday);
  return sortHours([
    ...hours.filter(span => !targetWeekdays.includes(span.weekday)),
    ...targetWeekdays.flatMap(weekday => sourceSpans.map(span => ({ ...span, weekday }))),
  ]);
}
