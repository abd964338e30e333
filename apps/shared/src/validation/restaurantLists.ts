import { MONTHS, WEEKDAYS_FROM_MONDAY } from '../constants';
import { MAX_PHOTOS_PER_RESTAURANT } from '../limits';
import type { DateRange, MenuItem, OpeningSpan } from '../schemas';
import { parseDate, parseTime } from './dateTime';
import { omitUndefined, type FieldErrorCollector } from './FieldErrorCollector';
import { parsePriceAmount } from './price';
import { RESTAURANT_MAX_COUNTS, RESTAURANT_MAX_LENGTHS } from './restaurantLimits';
import type { ValueResult } from './results';
import { parseSingleLineText } from './text';

/** Returns the distinct `values`, each of which must be one of `allowedValues`. */
export function readChoices<T>(
  collector: FieldErrorCollector,
  path: string,
  values: T[] | undefined,
  allowedValues: readonly T[],
): T[] {
  const distinctValues = [...new Set(values)];
  if (!distinctValues.every(value => allowedValues.includes(value))) collector.addError(path, 'invalid');
  return distinctValues;
}

export function readSeasonMonths(collector: FieldErrorCollector, months: number[] = [...MONTHS]): number[] {
  if (months.length === 0) collector.addError('seasonMonths', 'required');
  return readChoices(collector, 'seasonMonths', months, MONTHS).sort((left, right) => left - right);
}

export function readHours(collector: FieldErrorCollector, hours: OpeningSpan[] | undefined): OpeningSpan[] {
  const spans = collector.readList('hours', hours, RESTAURANT_MAX_COUNTS.hours).map((span, index) => {
    if (!WEEKDAYS_FROM_MONDAY.some(weekday => weekday === span.weekday)) {
      collector.addError(`hours.${index}.weekday`, 'invalid');
    }
    return {
      weekday: span.weekday,
      opens: collector.readValue(`hours.${index}.opens`, parseTime(span.opens)) ?? '',
      closes: collector.readValue(`hours.${index}.closes`, parseTime(span.closes)) ?? '',
    };
  });
  return removeDuplicates(spans);
}

export function readClosedDateRanges(
  collector: FieldErrorCollector,
  dateRanges: DateRange[] | undefined,
): DateRange[] {
  const ranges = collector
    .readList('closedDateRanges', dateRanges, RESTAURANT_MAX_COUNTS.closedDateRanges)
    .map((range, index) => {
      const from = collector.readValue(`closedDateRanges.${index}.from`, parseDate(range.from)) ?? '';
      const to = collector.readValue(`closedDateRanges.${index}.to`, parseDate(range.to)) ?? '';
      if (to && to < from) collector.addError(`closedDateRanges.${index}.to`, 'invalidDateRange');
      return { from, to };
    });
  return removeDuplicates(ranges);
}

export function readMenu(collector: FieldErrorCollector, menu: MenuItem[] | undefined): MenuItem[] {
  return collector.readList('menu', menu, RESTAURANT_MAX_COUNTS.menu).map((item, index) => {
    const path = `menu.${index}`;
    return omitUndefined({
      section: collector.readOptionalText(`${path}.section`, item.section, parseMenuSection) ?? '',
      sectionGreek: collector.readOptionalText(`${path}.sectionGreek`, item.sectionGreek, parseMenuSection),
      name: collector.readValue(`${path}.name`, parseMenuItemName(item.name)) ?? '',
      nameGreek: collector.readOptionalText(`${path}.nameGreek`, item.nameGreek, parseMenuItemName),
      priceEur:
        item.priceEur === undefined
          ? undefined
          : collector.readValue(`${path}.priceEur`, parsePriceAmount(item.priceEur)),
    });
  });
}

/** Checks the form of each path. Only the server can check that the photo exists. */
export function readPhotoUrls(
  collector: FieldErrorCollector,
  path: string,
  photoUrls: string[] | undefined,
): string[] {
  return collector.readList(path, [...new Set(photoUrls)], MAX_PHOTOS_PER_RESTAURANT).map(photoUrl => {
    if (!parseSingleLineText(photoUrl, RESTAURANT_MAX_LENGTHS.photoUrl).ok) {
      collector.addError(path, 'missingPhoto');
    }
    return photoUrl;
  });
}

function parseMenuSection(text: string): ValueResult<string> {
  return parseSingleLineText(text, RESTAURANT_MAX_LENGTHS.menuSection);
}

function parseMenuItemName(text: string): ValueResult<string> {
  return parseSingleLineText(text, RESTAURANT_MAX_LENGTHS.menuItemName);
}

function removeDuplicates<T>(items: T[]): T[] {
  return [...new Map(items.map(item => [JSON.stringify(item), item])).values()];
}
