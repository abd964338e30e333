import { parseWebUrl, type CatalogRestaurant } from '@kerasma/shared';

const CONTACT_FIELDS = ['phone', 'website', 'facebook', 'email'] as const;
export type ContactField = (typeof CONTACT_FIELDS)[number];

function buildContactUrl(field: ContactField, value: string): string | undefined {
  if (field === 'phone') return `tel:${value}`;
  // An address may contain `?` or `&`, which would start the headers of a mailto URL.
  if (field === 'email') return `mailto:${value.split('@').map(encodeURIComponent).join('@')}`;
  const webUrl = parseWebUrl(value);
  return webUrl.ok ? webUrl.value : undefined;
}

/** Omits an empty field, and a web address whose scheme is not http or https. */
export function listContactLinks(
  contacts: Pick<CatalogRestaurant, ContactField>,
): { field: ContactField; url: string }[] {
  return CONTACT_FIELDS.flatMap(field => {
    const value = contacts[field];
    const url = value && buildContactUrl(field, value);
    return url ? [{ field, url }] : [];
  });
}
