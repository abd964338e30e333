import { screen } from '@testing-library/react-native';
import { confirmPicker } from '../../../../test/confirmPicker';
import { buildDraft, renderForm } from '../../../../test/restaurantFormDriver';

const MONDAY_LUNCH = { weekday: 1, opens: '12:00', closes: '16:00' };

async function renderHoursTab(draft = buildDraft({ hours: [MONDAY_LUNCH] })) {
  const form = await renderForm(draft);
  await form.selectTab('Hours');
  return { ...form, getStored: () => form.server.getRestaurant(draft.id) };
}

it('stores a second span with its typed times normalised', async () => {
  const { press, fill, getStored } = await renderHoursTab();
  await press('Add hours: Monday');
  await fill('Monday, period 2, opens', '1900');
  await fill('Monday, period 2, closes', '1.30');

  await press('Save draft');

  expect(getStored().hours).toEqual([MONDAY_LUNCH, { weekday: 1, opens: '19:00', closes: '01:30' }]);
});

it('explains a time that cannot be read', async () => {
  const { press, fill } = await renderHoursTab();
  await fill('Monday, period 1, closes', '25:00');

  await press('Save draft');

  expect(screen.getByText('Enter a time like 19:30')).toBeOnTheScreen();
});

it('copies a day to the chosen days only', async () => {
  const { press, getStored } = await renderHoursTab();
  await press('Copy to other days: Monday');
  await press('Sunday', 'checkbox');
  await press('Copy to 5 days');

  await press('Save draft');

  expect(getStored().hours).toEqual([1, 2, 3, 4, 5, 6].map(weekday => ({ ...MONDAY_LUNCH, weekday })));
});

it('stores the chosen months', async () => {
  const { press, getStored } = await renderHoursTab();
  await press('Clear');
  await press('August', 'checkbox');
  await press('July', 'checkbox');

  await press('Save draft');

  expect(getStored().seasonMonths).toEqual([7, 8]);
});

it('moves the last day of a closure along with a later first day', async () => {
  const { press, getStored } = await renderHoursTab();
  await press('Add closed dates');
  await press(/^First day/);
  await confirmPicker('date', '2027-12-24');

  await press('Save draft');

  expect(getStored().closedDateRanges).toEqual([{ from: '2027-12-24', to: '2027-12-24' }]);
});
