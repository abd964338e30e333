import { screen } from '@testing-library/react-native';
import { buildDraft } from '../../../../test/editorSteps';
import { confirmPicker } from '../../../../test/confirmPicker';
import { renderForm } from '../../../../test/renderForm';

const MONDAY_LUNCH = { weekday: 1, opens: '12:00', closes: '16:00' };

async function renderHoursTab(draft = buildDraft({ hours: [MONDAY_LUNCH] })) {
  const form = await renderForm(draft);
  await form.selectTab('Hours');
  return { ...form, getStored: () => form.server.getRestaurant(draft.id) };
}

it('stores a second span with its typed times normalised', async () => {
  const { pressControl, fillInput, getStored } = await renderHoursTab();
  await pressControl('Add hours: Monday');
  await fillInput('Monday, period 2, opens', '1900');
  await fillInput('Monday, period 2, closes', '1.30');

  await pressControl('Save draft');

  expect(getStored().hours).toEqual([MONDAY_LUNCH, { weekday: 1, opens: '19:00', closes: '01:30' }]);
});

it('explains a time that cannot be read', async () => {
  const { pressControl, fillInput } = await renderHoursTab();
  await fillInput('Monday, period 1, closes', '25:00');

  await pressControl('Save draft');

  expect(screen.getByText('Enter a time like 19:30')).toBeOnTheScreen();
});

it('copies a day to the chosen days only', async () => {
  const { pressControl, getStored } = await renderHoursTab();
  await pressControl('Copy to other days: Monday');
  await pressControl('Sunday', 'checkbox');
  await pressControl('Copy to 5 days');

  await pressControl('Save draft');

  expect(getStored().hours).toEqual([1, 2, 3, 4, 5, 6].map(weekday => ({ ...MONDAY_LUNCH, weekday })));
});

it('leaves closed days out of a copy by default', async () => {
  const { pressControl } = await renderHoursTab(
    buildDraft({ hours: [MONDAY_LUNCH, { ...MONDAY_LUNCH, weekday: 2 }] }),
  );

  await pressControl('Copy to other days: Monday');

  expect(screen.getByRole('button', { name: 'Copy to 1 day' })).toBeOnTheScreen();
});

it('stores the chosen months', async () => {
  const { pressControl, getStored } = await renderHoursTab();
  await pressControl('Clear');
  await pressControl('August', 'checkbox');
  await pressControl('July', 'checkbox');

  await pressControl('Save draft');

  expect(getStored().seasonMonths).toEqual([7, 8]);
});

it('moves the last day of a closure along with a later first day', async () => {
  const { pressControl, getStored } = await renderHoursTab();
  await pressControl('Add closed dates');
  await pressControl(/^First day/);
  await confirmPicker('date', '2027-12-24');

  await pressControl('Save draft');

  expect(getStored().closedDateRanges).toEqual([{ from: '2027-12-24', to: '2027-12-24' }]);
});
