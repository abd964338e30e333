import { acceptValue, rejectValue, type ValueResult } from './results';

const TIME = /^(\d{1,2}?)(?:[:.,]?(\d{2})(?::00)?)?\s*(?:([apπμ])\.?[mμ]\.?)?$/;
const AFTERNOON_INITIALS = ['p', 'μ'];
const ISO_DATE = /^\d{4}-\d{2}-\d{2}$/;

/** Returns `HH:mm` for `9:00`, `9.00`, `0900`, `9` or `9 am`. `24:00` becomes `00:00`. */
export function parseTime(text: string): ValueResult<string> {
  const [, hourText, minuteText = '00', periodInitial] = TIME.exec(text.trim().toLowerCase()) ?? [];
  if (hourText === undefined || Number(minuteText) > 59) return rejectValue('invalidTime');

  let hour = Number(hourText);
  if (periodInitial) {
    if (hour < 1 || hour > 12) return rejectValue('invalidTime');
    hour = (hour % 12) + (AFTERNOON_INITIALS.includes(periodInitial) ? 12 : 0);
  }
  if (hour === 24 && minuteText === '00') return acceptValue('00:00');
  return hour < 24
    ? acceptValue(`${String(hour).padStart(2, '0')}:${minuteText}`)
    : rejectValue('invalidTime');
}

/** Accepts a calendar date as `YYYY-MM-DD` only, because `01/02/2027` is ambiguous. */
export function parseDate(text: string): ValueResult<string> {
  const dateText = text.trim();
  if (!ISO_DATE.test(dateText)) return rejectValue('invalidDate');

  // Date turns 30 February into a day in March, which the comparison detects.
  const date = new Date(`${dateText}T00:00:00Z`);
  const isCalendarDate = !Number.isNaN(date.getTime()) && date.toISOString().startsWith(dateText);
  return isCalendarDate ? acceptValue(dateText) : rejectValue('invalidDate');
}
