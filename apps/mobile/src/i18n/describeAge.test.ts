import { createI18n } from './createI18n';
import { describeAge } from './describeAge';

it.each([
  ['2027-07-10T12:00:00Z', 'Today'],
  ['2027-07-08T21:00:00Z', 'Today'],
  ['2027-07-08T20:59:00Z', 'Yesterday'],
  ['2027-07-03T12:00:00Z', '6 days ago'],
  ['2027-07-02T12:00:00Z', 'Last week'],
  ['2027-06-18T12:00:00Z', '3 weeks ago'],
  ['2027-06-01T12:00:00Z', 'Last month'],
  ['2025-06-01T12:00:00Z', '2 years ago'],
])('describes %s on the island date 2027-07-09 as "%s"', (timestamp, expected) => {
  expect(describeAge(timestamp, '2027-07-09', createI18n('en').t)).toBe(expected);
});
