import { MONTHS } from '../constants';

/** Inclusive months. `from` is greater than `to` in a range that spans New Year. */
export interface SeasonRange {
  from: number;
  to: number;
}

/** Returns the 12 months in calendar order, starting with `firstMonth`. */
function listMonthsFrom(firstMonth: number): number[] {
  return [...MONTHS.slice(firstMonth - 1), ...MONTHS.slice(0, firstMonth - 1)];
}

/** Returns the first month of `seasonMonths` on or after `month`, continuing into the next year. */
export function getNextSeasonMonth(seasonMonths: readonly number[], month: number): number {
  return listMonthsFrom(month).find(candidate => seasonMonths.includes(candidate)) ?? month;
}

export function getSeasonRanges(seasonMonths: readonly number[]): SeasonRange[] {
  const isInSeason = (month: number): boolean => seasonMonths.includes(month);
  if (MONTHS.every(isInSeason)) return [{ from: 1, to: 12 }];

  const isFirstOfRange = (month: number): boolean =>
    isInSeason(month) && !isInSeason(month === 1 ? 12 : month - 1);
  const isLastOfRange = (month: number): boolean =>
    isInSeason(month) && !isInSeason(month === 12 ? 1 : month + 1);
  return MONTHS.filter(isFirstOfRange).map(from => ({
    from,
    to: listMonthsFrom(from).find(isLastOfRange) ?? from,
  }));
}
