import { addDaysToDate, getWeekday, type IslandTime, type OpenStatus } from '@kerasma/shared';
import type { TFunction } from 'i18next';
import type { Formatters } from '../../i18n/formatters';
import type { ColorName } from '../../theme';

const DAYS_PER_WEEK = 7;

interface OpenStatusDescription {
  label: string;
  color: ColorName;
  detail?: string;
}

interface DescriptionContext {
  /** The island date that "tomorrow" is relative to. */
  today: string;
  t: TFunction;
  formatters: Formatters;
}

export function describeOpenStatus(status: OpenStatus, context: DescriptionContext): OpenStatusDescription {
  const { t, formatters } = context;

  switch (status.kind) {
    case 'open': {
      const time = status.closesAt;
      const detail = time ? t('restaurant.status.until', { time }) : t('restaurant.status.allDay');
      return { label: t('restaurant.status.open'), color: 'success', detail };
    }
    case 'closesSoon':
      return { label: t('restaurant.status.closesSoon'), color: 'warning', detail: status.closesAt };
    case 'closed': {
      const detail = status.opensAt && describeNextOpening(status.opensAt, context);
      return { label: t('restaurant.status.closed'), color: 'danger', detail };
    }
    case 'temporarilyClosed': {
      const detail = t('restaurant.status.reopensOn', { date: formatters.formatDate(status.reopensOn) });
      return { label: t('restaurant.status.temporarilyClosed'), color: 'danger', detail };
    }
    case 'closedForSeason':
    case 'hoursUnknown':
      return { label: t(`restaurant.status.${status.kind}`), color: 'textMuted' };
  }
}

function describeNextOpening(
  { date, time }: IslandTime,
  { today, t, formatters }: DescriptionContext,
): string {
  if (date === today) return t('restaurant.status.opensToday', { time });
  if (date === addDaysToDate(today, 1)) return t('restaurant.status.opensTomorrow', { time });

  const isWithinWeek = date < addDaysToDate(today, DAYS_PER_WEEK);
  const day = isWithinWeek
    ? formatters.formatWeekday(getWeekday(date), 'short')
    : formatters.formatDate(date);
  return t('restaurant.status.opensOn', { day, time });
}
