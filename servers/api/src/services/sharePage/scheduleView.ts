import {
  getMonthNumber,
  getOpenStatus,
  getSeasonRanges,
  getWeekday,
  MONTHS,
  WEEKDAYS_FROM_MONDAY,
  type IslandTime,
  type Language,
  type OpenStatus,
  type Schedule,
} from '@kerasma/shared';
import { format } from 'date-fns/format';
import { el } from 'date-fns/locale/el';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';
import { setDay } from 'date-fns/setDay';
import { PAGE_TEXTS } from './texts';

const DATE_LOCALES = { en: enGB, el };

interface ScheduleView {
  status: { kind: OpenStatus['kind']; label: string; detail?: string };
  season: string;
  months: { initial: string; isInSeason: boolean; isCurrent: boolean }[];
  days: { name: string; spans: string[]; isToday: boolean }[];
}

function formatDate(date: Date, pattern: string, language: Language): string {
  return format(date, pattern, { locale: DATE_LOCALES[language] });
}

function formatMonth(month: number, language: Language, pattern = 'LLLL'): string {
  return formatDate(new Date(2000, month - 1), pattern, language);
}

function describeStatus(status: OpenStatus, today: string, language: Language): string | undefined {
  const texts = PAGE_TEXTS[language];
  switch (status.kind) {
    case 'open':
    case 'closesSoon':
      return status.closesAt && texts.formatClosingTime(status.closesAt);
    case 'closed': {
      if (!status.opensAt) return undefined;
      const { date, time } = status.opensAt;
      return texts.formatOpeningTime(
        date === today ? time : `${formatDate(parseISO(date), 'EEE d MMM', language)}, ${time}`,
      );
    }
    case 'closedForSeason':
      return texts.formatReopeningMonth(formatMonth(status.reopensMonth, language));
    case 'temporarilyClosed':
      return texts.formatReopeningDate(formatDate(parseISO(status.reopensOn), 'd MMMM', language));
    case 'hoursUnknown':
      return undefined;
  }
}

function describeSeason(seasonMonths: number[], language: Language): string {
  const texts = PAGE_TEXTS[language];
  if (seasonMonths.length === MONTHS.length) return texts.allYear;
  return getSeasonRanges(seasonMonths)
    .map(({ from, to }) =>
      from === to
        ? formatMonth(from, language)
        : texts.formatMonthRange(formatMonth(from, language), formatMonth(to, language)),
    )
    .join(', ');
}

function listDays({ hours }: Schedule, today: string, language: Language): ScheduleView['days'] {
  return WEEKDAYS_FROM_MONDAY.map(weekday => ({
    name: formatDate(setDay(parseISO(today), weekday), 'cccc', language),
    isToday: weekday === getWeekday(today),
    spans: hours
      .filter(span => span.weekday === weekday)
      .sort((left, right) => left.opens.localeCompare(right.opens))
      .map(({ opens, closes }) => (opens === closes ? PAGE_TEXTS[language].allDay : `${opens}–${closes}`)),
  }));
}

export function buildScheduleView(
  schedule: Schedule,
  islandTime: IslandTime,
  language: Language,
): ScheduleView {
  const status = getOpenStatus(schedule, islandTime);
  return {
    status: {
      kind: status.kind,
      label: PAGE_TEXTS[language][status.kind],
      detail: describeStatus(status, islandTime.date, language),
    },
    season: describeSeason(schedule.seasonMonths, language),
    months: MONTHS.map(month => ({
      initial: formatMonth(month, language, 'LLLLL'),
      isInSeason: schedule.seasonMonths.includes(month),
      isCurrent: month === getMonthNumber(islandTime.date),
    })),
    days: schedule.hours.length > 0 ? listDays(schedule, islandTime.date, language) : [],
  };
}
