import { createI18n } from './createI18n';
import { createFormatters } from './formatters';

const english = createFormatters('en', createI18n('en').t);
const greek = createFormatters('el', createI18n('el').t);

it.each([
  [847, '850\u00a0m'],
  [996, '1.0\u00a0km'],
  [4240, '4.2\u00a0km'],
  [142_300, '142\u00a0km'],
])('formats %d metres as %s', (meters, expected) => {
  expect(english.formatDistance(meters)).toBe(expected);
});

it('formats a Greek distance with a decimal comma', () => {
  expect(greek.formatDistance(4240)).toBe('4,2\u00a0χλμ');
});

it('puts the euro sign after a Greek price', () => {
  expect(greek.formatPrice(12.5)).toBe('12,50\u00a0€');
});

it('names a season that spans New Year', () => {
  expect(english.formatSeason([1, 2, 3, 11, 12])).toBe('November to March');
});

it('uses the accusative for a Greek season', () => {
  expect(greek.formatSeason([5, 6, 7, 8, 9, 10])).toBe('Μάιο έως Οκτώβριο');
});

it('uses the genitive for a Greek date', () => {
  expect(greek.formatDate('2027-05-08')).toBe('8 Μαΐου');
});

it('falls back to the Latin name when the Greek one is missing', () => {
  expect(greek.formatName({ name: 'Mikri Varka' })).toBe('Mikri Varka');
});

it('does not repeat an area that has the name of its region', () => {
  expect(english.formatLocality({ area: 'Chania', region: 'chania' })).toBe('Chania');
});
