import type { TFunction } from 'i18next';

const PUBLISHING_FIELDS = ['name', 'photoUrls', 'priceLevel', 'cuisines', 'region', 'coordinates'] as const;

/** Returns text such as "Needs a photo and a price", or undefined when `missingFields` names no known field. */
export function describeMissingFields(missingFields: string[], t: TFunction): string | undefined {
  const labels = PUBLISHING_FIELDS.filter(field => missingFields.includes(field)).map(field =>
    t(`editor.restaurants.missingFields.${field}`),
  );
  const last = labels.pop();
  if (!last) return undefined;

  // Hermes has no Intl.ListFormat.
  const fields =
    labels.length > 0 ? t('editor.restaurants.listPair', { first: labels.join(', '), last }) : last;
  return t('editor.restaurants.needs', { fields });
}
