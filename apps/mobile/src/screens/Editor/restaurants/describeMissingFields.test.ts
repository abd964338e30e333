import { createI18n } from '../../../i18n/createI18n';
import { describeMissingFields } from './describeMissingFields';

it.each([
  [[], undefined],
  [['photoUrls'], 'Needs a photo'],
  [['priceLevel', 'photoUrls'], 'Needs a photo and a price'],
  [['region', 'coordinates', 'cuisines'], 'Needs a cuisine, a region and a map point'],
])('describes missingFields %j as %j', (missingFields, expected) => {
  expect(describeMissingFields(missingFields, createI18n('en').t)).toBe(expected);
});
