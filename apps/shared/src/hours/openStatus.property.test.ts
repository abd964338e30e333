import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MONTHS } from '../constants';
import type { IslandTime } from './islandTime';
import { getOpenStatus, isOpenAt, type Schedule } from './openStatus';

// The reference counts minutes from 1970 and shares no code with the rules.
const DAY = 24 * 60;
const PARAMETERS = { seed: 1, numRuns: 300 };

const toDate = (minute: number) => new Date(minute * 60_000);
const formatDate = (minute: number) => toDate(minute).toISOString().slice(0, 10);
const formatTime = (minute: number) => toDate(minute).toISOString().slice(11, 16);
const toIslandTime = (minute: number): IslandTime => ({ date: formatDate(minute), time: formatTime(minute) });
const parseMinute = (date: string, time = '00:00') => Date.parse(`${date}T${time}Z`) / 60_000;

/** Returns a test of each minute from `start` until three days later. */
function createReference({ hours, seasonMonths, closedDateRanges }: Schedule, start: number) {
  const spans = [-1, 0, 1, 2, 3]
    .map(dayOffset => formatDate(start + dayOffset * DAY))
    .filter(date => !closedDateRanges.some(({ from, to }) => from <= date && date <= to))
    .flatMap(date =>
      hours
        .filter(({ weekday }) => weekday === new Date(date).getUTCDay())
        .map(({ opens, closes }) => ({
          from: parseMinute(date, opens),
          to: parseMinute(date, closes) + (closes <= opens ? DAY : 0),
        })),
    );
  return (minute: number) =>
    spans.some(({ from, to }) => from <= minute && minute < to) &&
    seasonMonths.includes(toDate(minute).getUTCMonth() + 1);
}

function countMinutesUntilChange(schedule: Schedule, start: number): number | undefined {
  const isOpen = createReference(schedule, start);
  for (let offset = 1; offset < DAY; offset += 1) {
    if (isOpen(start + offset) !== isOpen(start)) return offset;
  }
  return undefined;
}

// Few distinct times, and dates around New Year, make touching spans and the edges of seasons frequent.
const FIRST_MINUTE = parseMinute('2027-12-29');
const time = fc.constantFrom('00:00', '00:20', '02:00', '12:00', '17:00', '23:45');
const minute = fc.integer({ min: 0, max: 6 * 24 * 12 }).map(step => FIRST_MINUTE + 5 * step);
const schedule = fc.record({
  seasonMonths: fc.constantFrom([...MONTHS], [...MONTHS], [11, 12], [1, 2]),
  hours: fc.array(fc.record({ weekday: fc.integer({ min: 0, max: 6 }), opens: time, closes: time }), {
    maxLength: 14,
    size: 'max',
  }),
  closedDateRanges: fc.array(
    minute.map(from => ({ from: formatDate(from), to: formatDate(from + DAY / 2) })),
    { maxLength: 1 },
  ),
});

it('isOpenAt agrees with the reference', () => {
  fc.assert(
    fc.property(schedule, minute, (schedule, minute) => {
      expect(isOpenAt(schedule, toIslandTime(minute))).toBe(createReference(schedule, minute)(minute));
    }),
    PARAMETERS,
  );
});

it('getOpenStatus is open exactly when isOpenAt is', () => {
  fc.assert(
    fc.property(schedule, minute.map(toIslandTime), (schedule, islandTime) => {
      const { kind } = getOpenStatus(schedule, islandTime);

      expect(kind === 'open' || kind === 'closesSoon').toBe(isOpenAt(schedule, islandTime));
    }),
    PARAMETERS,
  );
});

it('closesAt is the first closed minute of the next 24 hours', () => {
  fc.assert(
    fc.property(schedule, minute, (schedule, minute) => {
      const status = getOpenStatus(schedule, toIslandTime(minute));
      fc.pre(status.kind === 'open' || status.kind === 'closesSoon');

      const offset = countMinutesUntilChange(schedule, minute);

      expect(status).toMatchObject(offset ? { closesAt: formatTime(minute + offset) } : {});
      expect('closesAt' in status).toBe(offset !== undefined);
    }),
    PARAMETERS,
  );
});

it('opensAt is the first open minute', () => {
  fc.assert(
    fc.property(schedule, minute, (schedule, minute) => {
      const status = getOpenStatus(schedule, toIslandTime(minute));
      const offset = status.kind === 'closed' ? countMinutesUntilChange(schedule, minute) : undefined;
      fc.pre(offset !== undefined);

      expect(status).toEqual({ kind: 'closed', opensAt: toIslandTime(minute + offset) });
    }),
    PARAMETERS,
  );
});
