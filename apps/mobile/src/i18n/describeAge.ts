import { getIslandTime } from '@kerasma/shared';
import type { TFunction } from 'i18next';

const DAY_MS = 86_400_000;
const DAYS_PER_WEEK = 7;
const DAYS_PER_MONTH = 30;
const DAYS_PER_YEAR = 365;

/** "Yesterday", "3 weeks ago": the age of `timestamp` in island calendar days, on the island date `today`. */
export function describeAge(timestamp: string, today: string, t: TFunction): string {
  const dayCount = (Date.parse(today) - Date.parse(getIslandTime(new Date(timestamp)).date)) / DAY_MS;

  if (dayCount <= 0) return t('calendar.today');
  if (dayCount === 1) return t('calendar.yesterday');
  if (dayCount < DAYS_PER_WEEK) return t('reviews.age.days', { count: dayCount });
  if (dayCount < DAYS_PER_MONTH)
    return t('reviews.age.weeks', { count: Math.floor(dayCount / DAYS_PER_WEEK) });
  if (dayCount < DAYS_PER_YEAR)
    return t('reviews.age.months', { count: Math.floor(dayCount / DAYS_PER_MONTH) });
  return t('reviews.age.years', { count: Math.floor(dayCount / DAYS_PER_YEAR) });
}
