import type { MenuItem } from '@kerasma/shared';
import { screen } from '@testing-library/react-native';
import { buildDraft, renderForm } from '../../../../test/restaurantFormDriver';

const DAKOS = { section: 'Starters', name: 'Dakos' };
const LAMB = { section: 'Mains', name: 'Lamb' };

async function renderMenuTab(menu: MenuItem[]) {
  const draft = buildDraft({ menu });
  const form = await renderForm(draft);
  await form.selectTab('Menu');
  await form.waitUntilIdle();
  return {
    ...form,
    async saveMenu() {
      await form.press('Save draft');
      return form.server.getRestaurant(draft.id).menu;
    },
  };
}

it('stores a new section and its dishes in both languages', async () => {
  const { press, fill, saveMenu } = await renderMenuTab([]);
  await press('Add section');
  await fill('Section name', 'Starters');
  await fill('Section name in Greek', 'Ορεκτικά');
  await press('Done');

  await press('Add dish: Starters');
  await fill('Dish name', 'Dakos');
  await fill('Dish name in Greek', 'Ντάκος');
  await fill('Price in euros', '12,50');
  await press('Add another');
  await fill('Dish name', 'Fava');
  await press('Done');

  const section = { section: 'Starters', sectionGreek: 'Ορεκτικά' };
  expect(await saveMenu()).toEqual([
    { ...section, name: 'Dakos', nameGreek: 'Ντάκος', priceEur: 12.5 },
    { ...section, name: 'Fava' },
  ]);
});

it('marks a dish whose price cannot be read', async () => {
  const { press, fill } = await renderMenuTab([DAKOS]);
  await press(/^Dakos/);
  await fill('Price in euros', '1.250');

  await press('Done');

  expect(screen.getByRole('button', { name: 'Dakos' })).toHaveTextContent(/Enter a price like 12.50/);
});

it('drops a dish in which nothing was typed', async () => {
  const { press } = await renderMenuTab([DAKOS]);
  await press('Add dish: Starters');

  await press('Done');

  expect(screen.getByText('1 dish')).toBeOnTheScreen();
});

it.each([
  ['Move up: Mains', [LAMB, DAKOS]],
  ['Move up: Lamb', [DAKOS, { ...LAMB, section: 'Starters' }]],
  ['Move down: Dakos', [{ ...DAKOS, section: 'Mains' }, LAMB]],
])('reorders with "%s"', async (buttonName, expectedMenu) => {
  const { press, saveMenu } = await renderMenuTab([DAKOS, LAMB]);
  await press('Reorder');

  await press(buttonName);

  expect(await saveMenu()).toEqual(expectedMenu);
});

it('undoes the removal of the only dish of a section', async () => {
  const { press, saveMenu } = await renderMenuTab([DAKOS, LAMB]);
  await press(/^Dakos/);
  await press('Remove dish');

  await press('Undo');

  expect(await saveMenu()).toEqual([DAKOS, LAMB]);
});
