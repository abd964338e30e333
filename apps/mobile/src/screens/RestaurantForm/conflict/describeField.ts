import { CUISINE_LABELS, FEATURE_LABELS, REGION_LABELS, type Language } from '@kerasma/shared';
import { formatPriceLevel, joinTextParts, type Formatters } from '../../../i18n/formatters';
import type { FormFieldName, RestaurantFormValues } from '../../../store/editorDrafts/formValues';

/** Returns one line for each entry of a list, or one line for any other value. A photo's line is its URL. */
export function describeField(
  name: FormFieldName,
  values: RestaurantFormValues,
  language: Language,
  { formatDate, formatSeason, formatWeekday }: Formatters,
): string[] {
  const formatFullDate = (date: string): string => `${formatDate(date)} ${date.slice(0, 4)}`;

  switch (name) {
    case 'cuisines':
      return values.cuisines.map(cuisine => CUISINE_LABELS[language][cuisine]);
    case 'features':
      return values.features.map(feature => FEATURE_LABELS[language][feature]);
    case 'priceLevel':
      return values.priceLevel ? [formatPriceLevel(values.priceLevel)] : [];
    case 'region':
      return values.region ? [REGION_LABELS[language][values.region]] : [];
    case 'seasonMonths':
      return [formatSeason(values.seasonMonths)];
    case 'hours':
      return values.hours.map(span => `${formatWeekday(span.weekday)} ${span.opens}–${span.closes}`);
    case 'closedDateRanges':
      return values.closedDateRanges.map(
        range => `${formatFullDate(range.from)} – ${formatFullDate(range.to)}`,
      );
    case 'photoUrls':
    case 'menuImageUrls':
      return values[name];
    case 'menu':
      return values.menu.flatMap(section => [
        joinTextParts([section.name, section.nameGreek]),
        ...section.dishes.map(dish =>
          joinTextParts([dish.name, dish.nameGreek, dish.price && `€${dish.price}`]),
        ),
      ]);
    default:
      return values[name] ? [values[name]] : [];
  }
}
