import { readFileSync } from 'node:fs';
import {
  buildDirectionsUrl,
  CUISINE_LABELS,
  FEATURE_LABELS,
  getIslandTime,
  getLikePercentage,
  getLocalizedText,
  PHOTO_WIDTHS,
  REGION_LABELS,
  type Language,
  type Restaurant,
} from '@kerasma/shared';
import Handlebars from 'handlebars';
import { renderIcon } from './icons';
import { buildScheduleView } from './scheduleView';
import { PAGE_TEXTS } from './texts';

const APP_URL_PREFIX = 'kerasma://';

interface PageContext {
  language: Language;
  publicUrl: string;
  now: Date;
}

// The templates are not named .hbs, because Prettier parses that as Glimmer, which has no partials.
function readTemplate(fileName: string): string {
  return readFileSync(new URL(`templates/${fileName}`, import.meta.url), 'utf8');
}

// Handlebars escapes every {{value}}, so restaurant text stays text. The icons hold no such text.
const handlebars = Handlebars.create();
handlebars.registerHelper('icon', name => new Handlebars.SafeString(renderIcon(name)));
handlebars.registerPartial({ layout: readTemplate('layout.html.tmpl'), style: readTemplate('page.css') });
const renderRestaurantTemplate = handlebars.compile(readTemplate('restaurant.html.tmpl'));
const renderMessageTemplate = handlebars.compile(readTemplate('message.html.tmpl'));

function describeRestaurant(restaurant: Restaurant, language: Language): string {
  const cuisines = restaurant.cuisines.map(cuisine => CUISINE_LABELS[language][cuisine]).join(', ');
  const area = getLocalizedText(language, restaurant.area, restaurant.areaGreek);
  const placeNames = new Set([area, REGION_LABELS[language][restaurant.region]].filter(Boolean));
  return [cuisines, '€'.repeat(restaurant.priceLevel), [...placeNames].join(', ')].join(' · ');
}

function listContacts(
  restaurant: Restaurant,
  language: Language,
): { kind: string; label: string; url: string }[] {
  const { phone, website, facebook, email } = restaurant;
  const contacts = [
    { kind: 'call', url: phone && `tel:${phone}` },
    { kind: 'website', url: website },
    { kind: 'facebook', url: facebook },
    { kind: 'email', url: email && `mailto:${encodeURI(email)}` },
  ] as const;
  return contacts.flatMap(({ kind, url }) => (url ? [{ kind, url, label: PAGE_TEXTS[language][kind] }] : []));
}

export function renderRestaurantPage(
  restaurant: Restaurant,
  { language, publicUrl, now }: PageContext,
): string {
  const texts = PAGE_TEXTS[language];
  const name = getLocalizedText(language, restaurant.name, restaurant.nameGreek);
  const address = getLocalizedText(language, restaurant.address, restaurant.addressGreek);
  const likePercentage = getLikePercentage(restaurant);
  const [coverUrl] = restaurant.photoUrls;

  return renderRestaurantTemplate({
    language,
    texts,
    title: name,
    otherName: [restaurant.name, restaurant.nameGreek].find(candidate => candidate !== name),
    summary: describeRestaurant(restaurant, language),
    description: getLocalizedText(language, restaurant.description, restaurant.descriptionGreek),
    address,
    otherAddress: restaurant.addressGreek === address ? undefined : restaurant.addressGreek,
    likes: typeof likePercentage === 'number' && texts.formatLikePercentage(likePercentage),
    features: restaurant.features.map(kind => ({ kind, label: FEATURE_LABELS[language][kind] })),
    contacts: listContacts(restaurant, language),
    schedule: buildScheduleView(restaurant, getIslandTime(now), language),
    coverUrl: `${coverUrl}?width=${PHOTO_WIDTHS.card}`,
    publicUrl,
    pageUrl: `${publicUrl}/r/${restaurant.id}`,
    appUrl: `${APP_URL_PREFIX}r/${restaurant.id}`,
    directionsUrl: buildDirectionsUrl('web', restaurant, name),
  });
}

export function renderMessagePage(kind: 'notFound' | 'unavailable', language: Language): string {
  const texts = PAGE_TEXTS[language];
  return renderMessageTemplate({
    language,
    texts,
    title: texts[`${kind}Title`],
    message: texts[`${kind}Message`],
    appUrl: APP_URL_PREFIX,
  });
}
