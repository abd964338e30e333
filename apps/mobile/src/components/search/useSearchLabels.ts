import {
  addDaysToDate,
  getIslandTime,
  getLocalizedText,
  listAreas,
  type AreaSummary,
  type FilterCriterion,
} from '@kerasma/shared';
import { useTranslation } from 'react-i18next';
import { formatPriceLevel, joinTextParts } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { useLanguage } from '../../i18n/useLanguage';
import { selectCatalogIndex } from '../../store/catalog/catalog.selectors';
import { selectIslandTime } from '../../store/deviceStatus.slice';
import { useAppSelector } from '../../store/hooks';

interface SearchLabels {
  formatArea: (summary: AreaSummary) => string;
  /** "Chania · 12 restaurants" */
  formatAreaDetails: (summary: AreaSummary) => string;
  /** "Today", "Tomorrow" or "Sat 15 May", with the year when it is not the current one. */
  formatDay: (date: string) => string;
  formatCriterion: (criterion: FilterCriterion) => string;
}

export function useSearchLabels(): SearchLabels {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDateWithWeekday } = useFormatters();
  const catalogIndex = useAppSelector(selectCatalogIndex);
  const today = useAppSelector(state => selectIslandTime(state).date);

  function formatArea({ area, areaGreek }: AreaSummary): string {
    return getLocalizedText(language, area, areaGreek);
  }

  function formatAreaDetails({ region, restaurantCount }: AreaSummary): string {
    return joinTextParts([t(`regions.${region}`), t('restaurant.count', { count: restaurantCount })]);
  }

  function formatDay(date: string): string {
    if (date === today) return t('calendar.today');
    if (date === addDaysToDate(today, 1)) return t('calendar.tomorrow');
    const year = date.slice(0, 4);
    return today.startsWith(year) ? formatDateWithWeekday(date) : `${formatDateWithWeekday(date)} ${year}`;
  }

  function formatCriterion(criterion: FilterCriterion): string {
    switch (criterion.kind) {
      case 'query':
        return criterion.query;
      case 'region':
        return t(`regions.${criterion.region}`);
      case 'area': {
        const summary = listAreas(catalogIndex, []).find(({ area }) => area === criterion.area);
        return summary ? formatArea(summary) : criterion.area;
      }
      case 'priceLevel':
        return formatPriceLevel(criterion.priceLevel);
      case 'cuisine':
        return t(`cuisines.${criterion.cuisine}`);
      case 'openNow':
      case 'openThisMonth':
        return t(`search.${criterion.kind}`);
      case 'openAt': {
        const { date, time } = getIslandTime(new Date(criterion.openAt));
        return `${formatDay(date)}, ${time}`;
      }
      case 'feature':
        return t(`features.${criterion.feature}`);
    }
  }

  return { formatArea, formatAreaDetails, formatDay, formatCriterion };
}
