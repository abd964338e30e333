import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { ISLAND_TIME_ZONE } from '../constants';

/** A wall-clock time on the island. Both fields sort chronologically as strings. */
export interface IslandTime {
  /** YYYY-MM-DD */
  date: string;
  /** HH:mm */
  time: string;
}

// date-fns-tz's `toZonedTime` is an hour off during the phone's own clock change.
const islandTimeFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: ISLAND_TIME_ZONE,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

export function getIslandTime(instant: Date): IslandTime {
  const parts = islandTimeFormat.formatToParts(instant);
  const getPart = (type: Intl.DateTimeFormatPartTypes, length = 2): string =>
    (parts.find(part => part.type === type)?.value ?? '').padStart(length, '0');

  return {
    date: `${getPart('year', 4)}-${getPart('month')}-${getPart('day')}`,
    time: `${getPart('hour')}:${getPart('minute')}`,
  };
}

export function getIslandInstant({ date, time }: IslandTime): Date {
  return fromZonedTime(`${date}T${time}:00`, ISLAND_TIME_ZONE);
}
