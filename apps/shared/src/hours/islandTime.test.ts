import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { addDaysToDate, getMonthNumber, getWeekday } from './calendar';
import { getIslandInstant, getIslandTime } from './islandTime';

describe.each(['Europe/Athens', 'Europe/Berlin', 'America/New_York', 'Pacific/Auckland'])(
  'on a phone set to %s',
  timeZone => {
    beforeEach(() => {
      vi.stubEnv('TZ', timeZone);
    });
    afterEach(() => {
      vi.unstubAllEnvs();
    });

    it.each([
      ['2027-03-28T00:30Z', '2027-03-28', '02:30'],
      ['2027-03-28T01:00Z', '2027-03-28', '04:00'],
      ['2027-07-09T10:00Z', '2027-07-09', '13:00'],
      ['2027-12-31T22:00Z', '2028-01-01', '00:00'],
    ])('reads %s as %s %s', (instant, date, time) => {
      expect(getIslandTime(new Date(instant))).toEqual({ date, time });
    });

    it('converts an island time to an instant and back', () => {
      const instant = fc.date({
        min: new Date('2027-01-01'),
        max: new Date('2030-01-01'),
        noInvalidDate: true,
      });

      fc.assert(
        fc.property(instant.map(getIslandTime), islandTime => {
          expect(getIslandTime(getIslandInstant(islandTime))).toEqual(islandTime);
        }),
        {
          seed: 1,
          examples: [
            [{ date: '2027-03-28', time: '02:30' }],
            [{ date: '2027-03-14', time: '02:30' }],
            [{ date: '2027-10-31', time: '02:30' }],
            [{ date: '2027-10-31', time: '03:30' }],
            [{ date: '2027-03-28', time: '04:00' }],
          ],
        },
      );
    });

    it('gives the weekday of an island date', () => {
      expect(getWeekday('2027-07-09')).toBe(5);
    });

    it('gives the month of an island date', () => {
      expect(getMonthNumber('2027-01-01')).toBe(1);
    });

    it('adds days across a clock change', () => {
      expect(addDaysToDate('2027-03-27', 5)).toBe('2027-04-01');
    });
  },
);

it('names a malformed date in its error', () => {
  expect(() => getWeekday('tomorrow')).toThrow('date must be YYYY-MM-DD, received "tomorrow"');
});
