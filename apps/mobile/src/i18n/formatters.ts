import {
  CUISINE_LABELS,
  getLocalizedText,
  getMonthNumber,
  getSeasonRanges,
  getWeekday,
  MONTHS,
  REGION_LABELS,
  roundDistance,
  type Cuisine,
  type Language,
  type PriceLevel,
  type Region,
} from '@kerasma/shared';
import type { TFunction } from 'i18next';
import { resources } from './resources';

type Calendar = typeof resources.en.translation.calendar;

export interface Formatters {
  /** The name of a restaurant or a dish in the current language, or else in the other one. */
  formatName(item: { name: string; nameGreek?: string }): string;
  /** "Old Harbour, Chania" */
  formatLocality(restaurant: { area: string; areaGreek?: string; region?: Region }): string;
  /** "Seafood · €€" */
  formatCuisineAndPrice(restaurant: { cuisines: Cuisine[]; priceLevel: PriceLevel }): string;
  formatDistance(meters: number): string;
  formatNumber(value: number, fractionDigits?: 0 | 1): string;
  formatPrice(priceEur: number): string;
  formatMonth(month: number, form?: keyof Calendar['months']): string;
  formatWeekday(weekday: number, form?: keyof Calendar['weekdays']): string;
  /** "8 July", from an island date `YYYY-MM-DD`. */
  formatDate(date: string): string;
  /** "Thu 8 July" */
  formatDateWithWeekday(date: string): string;
  /** "November to March", or "All year". */
  formatSeason(seasonMonths: number[]): string;
}

export const TEXT_SEPARATOR = ' · ';
const WORD_JOINER = '\u2060';

/** Joins the parts that are present: "Seafood · €€ · Souda". */
export function joinTextParts(parts: (string | undefined | false)[]): string {
  return parts.filter(Boolean).join(TEXT_SEPARATOR);
}

export function formatPriceLevel(priceLevel: PriceLevel): string {
  return '€'.repeat(priceLevel);
}

/** For running text, where a line may otherwise break between two euro signs. */
export function formatUnbreakablePriceLevel(priceLevel: PriceLevel): string {
  return [...formatPriceLevel(priceLevel)].join(WORD_JOINER);
}

export function createFormatters(language: Language, t: TFunction): Formatters {
  const { calendar } = resources[language].translation;
  const integerFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 0 });
  const decimalFormat = new Intl.NumberFormat(language, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const priceFormat = new Intl.NumberFormat(language, { style: 'currency', currency: 'EUR' });

  const formatters: Formatters = {
    formatName: item => getLocalizedText(language, item.name, item.nameGreek),
    formatLocality({ area, areaGreek, region }) {
      const areaName = getLocalizedText(language, area, areaGreek);
      const regionName = region && REGION_LABELS[language][region];
      return areaName === regionName ? areaName : [areaName, regionName].filter(Boolean).join(', ');
    },
    formatCuisineAndPrice: ({ cuisines: [cuisine], priceLevel }) =>
      joinTextParts([cuisine && CUISINE_LABELS[language][cuisine], formatUnbreakablePriceLevel(priceLevel)]),
    formatDistance(meters) {
      const { value, unit, fractionDigits } = roundDistance(meters);
      return t(`restaurant.distance.${unit}`, {
        value: formatters.formatNumber(value, fractionDigits ? 1 : 0),
      });
    },
    formatNumber: (value, fractionDigits = 0) =>
      (fractionDigits ? decimalFormat : integerFormat).format(value),
    formatPrice: priceEur => priceFormat.format(priceEur),
    formatMonth: (month, form = 'nominative') => calendar.months[form][month - 1] ?? '',
    formatWeekday: (weekday, form = 'long') => calendar.weekdays[form][weekday] ?? '',
    formatDate: date =>
      `${Number(date.slice(-2))} ${formatters.formatMonth(getMonthNumber(date), 'genitive')}`,
    formatDateWithWeekday: date =>
      `${formatters.formatWeekday(getWeekday(date), 'short')} ${formatters.formatDate(date)}`,
    formatSeason(seasonMonths) {
      if (seasonMonths.length === MONTHS.length) return t('calendar.allYear');
      return getSeasonRanges(seasonMonths)
        .map(range => {
          const from = formatters.formatMonth(range.from, 'accusative');
          const to = formatters.formatMonth(range.to, 'accusative');
          return from === to ? from : t('calendar.monthRange', { from, to });
        })
        .join(', ');
    },
  };
  return formatters;
}
