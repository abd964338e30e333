import { getNextDinnerTime, listQuickTimes } from './quickTimes';

it.each([
  ['09:00', ['lunchToday', 'tonight', 'lunchTomorrow']],
  ['14:00', ['tonight', 'lunchTomorrow', 'tomorrowNight']],
  ['23:30', ['lunchTomorrow', 'tomorrowNight']],
])('offers only later meals at %s', (time, expectedNames) => {
  expect(listQuickTimes({ date: '2027-07-09', time }).map(({ name }) => name)).toEqual(expectedNames);
});

it('moves the next dinner to the following day once dinner time has passed', () => {
  expect(getNextDinnerTime({ date: '2027-12-31', time: '22:00' })).toEqual({
    date: '2028-01-01',
    time: '21:00',
  });
});
