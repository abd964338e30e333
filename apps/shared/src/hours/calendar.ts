const MILLISECONDS_PER_DAY = 86_400_000;
const MAX_CACHED_DAY_COUNT = 2000;

export interface CalendarDay {
  date: string;
  weekday: number;
  month: number;
  previousDate: string;
  nextDate: string;
}

// Every restaurant of a list is evaluated on the same few dates, and parsing a date costs more than the rule.
const calendarDaysByDate = new Map<string, CalendarDay>();

/** A date without a time is parsed as UTC, so the phone's time zone and its clock changes have no effect. */
function parseDate(date: string): Date {
  const parsedDate = new Date(date);
  if (Number.isNaN(parsedDate.getTime())) throw new RangeError(`date must be YYYY-MM-DD, received "${date}"`);
  return parsedDate;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
  return parseDate(date).getUTCDay();
}

/** Returns 1 for January to 12 for December. */
export function getMonthNumber(date: string): number {
  return parseDate(date).getUTCMonth() + 1;
}

export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(parseDate(date).getTime() + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function getCalendarDay(date: string): CalendarDay {
  const cachedDay = calendarDaysByDate.get(date);
  if (cachedDay) return cachedDay;

  const day = {
    date,
    weekday: getWeekday(date),
    month: getMonthNumber(date),
    previousDate: addDaysToDate(date, -1),
    nextDate: addDaysToDate(date, 1),
  };
  if (calendarDaysByDate.size >= MAX_CACHED_DAY_COUNT) calendarDaysByDate.clear();
  calendarDaysByDate.set(date, day);
  return day;
}
