import { addDaysToDate, type IslandTime } from '@kerasma/shared';

const LUNCH_TIME = '14:00';
const DINNER_TIME = '21:00';
const MAX_QUICK_TIME_COUNT = 3;

const QUICK_TIMES = [
  { name: 'lunchToday', icon: 'restaurant', dayOffset: 0, time: LUNCH_TIME },
  { name: 'tonight', icon: 'moon', dayOffset: 0, time: DINNER_TIME },
  { name: 'lunchTomorrow', icon: 'restaurant', dayOffset: 1, time: LUNCH_TIME },
  { name: 'tomorrowNight', icon: 'moon', dayOffset: 1, time: DINNER_TIME },
] as const;

type QuickTime = Pick<(typeof QUICK_TIMES)[number], 'name' | 'icon'> & { islandTime: IslandTime };

export function hasTimePassed({ date, time }: IslandTime, now: IslandTime): boolean {
  return date < now.date || (date === now.date && time <= now.time);
}

/** Returns the next few meal times after `now`. */
export function listQuickTimes(now: IslandTime): QuickTime[] {
  return QUICK_TIMES.map(({ name, icon, dayOffset, time }) => ({
    name,
    icon,
    islandTime: { date: addDaysToDate(now.date, dayOffset), time },
  }))
    .filter(({ islandTime }) => !hasTimePassed(islandTime, now))
    .slice(0, MAX_QUICK_TIME_COUNT);
}

export function getNextDinnerTime(now: IslandTime): IslandTime {
  return { date: now.time < DINNER_TIME ? now.date : addDaysToDate(now.date, 1), time: DINNER_TIME };
}
