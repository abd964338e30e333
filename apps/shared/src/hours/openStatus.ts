import type { DateRange, OpeningSpan, RestaurantContent } from '../schemas';
import { getCalendarDay, type CalendarDay } from './calendar';
import type { IslandTime } from './islandTime';
import { getNextSeasonMonth } from './season';

/** Exclusive: a restaurant that closes at 01:00 must still show as open at 00:30. */
const CLOSES_SOON_MINUTES = 30;
const MINUTES_PER_DAY = 24 * 60;
const MIDNIGHT = '00:00';
/** A year and a week contains every weekday of every month. */
const MAX_LOOKAHEAD_DAY_COUNT = 373;

export type Schedule = Pick<RestaurantContent, 'seasonMonths' | 'hours' | 'closedDateRanges'>;

export type OpenStatus =
  /** `closesAt` is absent when the restaurant stays open for the next 24 hours. */
  | { kind: 'open'; closesAt?: string }
  | { kind: 'closesSoon'; closesAt: string }
  | { kind: 'closed'; opensAt?: IslandTime }
  | { kind: 'closedForSeason'; reopensMonth: number }
  | { kind: 'temporarilyClosed'; reopensOn: string }
  | { kind: 'hoursUnknown' };

function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function findClosure({ closedDateRanges }: Schedule, date: string): DateRange | undefined {
  if (closedDateRanges.length === 0) return undefined;
  return closedDateRanges.find(range => range.from <= date && date <= range.to);
}

/** Returns a span of `day`, or one of the previous day that crosses midnight, that covers `time`. */
function findCoveringSpan(schedule: Schedule, day: CalendarDay, time: string): OpeningSpan | undefined {
  if (!schedule.seasonMonths.includes(day.month)) return undefined;

  const { weekday } = day;
  const previousWeekday = (weekday + 6) % 7;
  const { hours } = schedule;
  // Without a JIT, as on Hermes, an indexed loop is faster than for-of, and this runs for every restaurant.
  for (let spanIndex = 0; spanIndex < hours.length; spanIndex += 1) {
    const span = hours[spanIndex];
    if (span?.weekday === weekday) {
      const coversTime = span.opens <= time && (time < span.closes || span.closes <= span.opens);
      if (coversTime && !findClosure(schedule, day.date)) return span;
    } else if (span?.weekday === previousWeekday) {
      const coversTime = time < span.closes && span.closes <= span.opens;
      if (coversTime && !findClosure(schedule, day.previousDate)) return span;
    }
  }
  return undefined;
}

/** Follows touching and overlapping spans from `firstSpan` to the first closed minute. */
function getStatusWhileOpen(
  schedule: Schedule,
  today: CalendarDay,
  time: string,
  firstSpan: OpeningSpan,
): OpenStatus {
  let day = today;
  let closesAt = time;
  let remainingMinutes = 0;
  let span: OpeningSpan | undefined = firstSpan;

  while (span) {
    const endsOnNextDay = span.weekday === day.weekday && span.closes <= span.opens;
    if (endsOnNextDay) {
      day = getCalendarDay(day.nextDate);
      remainingMinutes += MINUTES_PER_DAY;
    }
    // The season ends at midnight, even during a span.
    const spanEnd = schedule.seasonMonths.includes(day.month) ? span.closes : MIDNIGHT;
    remainingMinutes += getMinuteOfDay(spanEnd) - getMinuteOfDay(closesAt);
    if (remainingMinutes >= MINUTES_PER_DAY) return { kind: 'open' };

    closesAt = spanEnd;
    span = findCoveringSpan(schedule, day, closesAt);
  }
  return { kind: remainingMinutes < CLOSES_SOON_MINUTES ? 'closesSoon' : 'open', closesAt };
}

/** Returns the earliest start of a span on `day` that is not before `minTime`. */
function findOpeningTime(schedule: Schedule, day: CalendarDay, minTime: string): string | undefined {
  if (!schedule.seasonMonths.includes(day.month) || findClosure(schedule, day.date)) return undefined;

  let openingTime: string | undefined;
  for (const { weekday, opens } of schedule.hours) {
    if (weekday !== day.weekday || opens < minTime) continue;
    if (openingTime === undefined || opens < openingTime) openingTime = opens;
  }
  return openingTime;
}

function findNextOpening(schedule: Schedule, from: IslandTime): IslandTime | undefined {
  let day = getCalendarDay(from.date);
  for (let dayIndex = 0; dayIndex < MAX_LOOKAHEAD_DAY_COUNT; dayIndex += 1) {
    const time = findOpeningTime(schedule, day, dayIndex === 0 ? from.time : MIDNIGHT);
    if (time !== undefined) return { date: day.date, time };
    day = getCalendarDay(day.nextDate);
  }
  return undefined;
}

/** Returns the first date with a span after `closure`, or the date after it when there is none. */
function getReopeningDate(schedule: Schedule, closure: DateRange): string {
  const { nextDate } = getCalendarDay(closure.to);
  return findNextOpening(schedule, { date: nextDate, time: MIDNIGHT })?.date ?? nextDate;
}

export function isOpenAt(schedule: Schedule, { date, time }: IslandTime): boolean {
  return findCoveringSpan(schedule, getCalendarDay(date), time) !== undefined;
}

export function getOpenStatus(schedule: Schedule, islandTime: IslandTime): OpenStatus {
  const today = getCalendarDay(islandTime.date);
  const span = findCoveringSpan(schedule, today, islandTime.time);
  if (span) return getStatusWhileOpen(schedule, today, islandTime.time, span);

  if (!schedule.seasonMonths.includes(today.month)) {
    return { kind: 'closedForSeason', reopensMonth: getNextSeasonMonth(schedule.seasonMonths, today.month) };
  }
  const closure = findClosure(schedule, today.date);
  if (closure) return { kind: 'temporarilyClosed', reopensOn: getReopeningDate(schedule, closure) };
  if (schedule.hours.length === 0) return { kind: 'hoursUnknown' };
  return { kind: 'closed', opensAt: findNextOpening(schedule, islandTime) };
}
