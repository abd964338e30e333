export { addDaysToDate, getMonthNumber, getWeekday } from './calendar';
export { getIslandInstant, getIslandTime, type IslandTime } from './islandTime';
export { getOpenStatus, isOpenAt, type OpenStatus, type Schedule } from './openStatus';
export { getSeasonRanges, type SeasonRange } from './season';
