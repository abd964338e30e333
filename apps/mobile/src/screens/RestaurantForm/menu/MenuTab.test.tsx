import type { MenuItem } from '@kerasma/shared';
import { screen } from '@testing-library/react-native';
import { buildDraft } from '../../../../test/editorSteps';
import { renderForm } from '../../../../test/renderForm';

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
      await form.pressControl('Save draft');
      return form.server.getRestaurant(draft.id).menu;
    },
  };
}

it('stores a new section and its dishes in both languages', async () => {
  const { pressControl, fillInput, saveMenu } = await renderMenuTab([]);
  await pressControl('Add section');
  await fillInput('Section name', 'Starters');
  await fillInput('Section name in Greek', 'Ορεκτικά');
  await pressControl('Done');

  await pressControl('Add dish: Starters');
  await fillInput('Dish name', 'Dakos');
  await fillInput('Dish name in Greek', 'Ντάκος');
  await fillInput('Price in euros', '12,50');
  await pressControl('Add another');
  await fillInput('Dish name', 'Fava');
  await pressControl('Done');

  const section = { section: 'Starters', sectionGreek: 'Ορεκτικά' };
  expect(await saveMenu()).toEqual([
    { ...section, name: 'Dakos', nameGreek: 'Ντάκος', priceEur: 12.5 },
    { ...section, name: 'Fava' },
  ]);
});

it('marks a dish whose price cannot be read', async () => {
  const { pressControl, fillInput } = await renderMenuTab([DAKOS]);
  await pressControl(/^Dakos/);
  await fillInput('Price in euros', '1.250');

  await pressControl('Done');

  expect(screen.getByRole('button', { name: 'Dakos' })).toHaveTextContent(/Enter a price like 12.50/);
});

it('drops a dish in which nothing was typed', async () => {
  const { pressControl } = await renderMenuTab([DAKOS]);
  await pressControl('Add dish: Starters');

  await pressControl('Done');

  expect(screen.getByText('1 dish')).toBeOnTheScreen();
});

it.each([
  ['Move up: Mains', [LAMB, DAKOS]],
  ['Move up: Lamb', [DAKOS, { ...LAMB, section: 'Starters' }]],
  ['Move down: Dakos', [{ ...DAKOS, section: 'Mains' }, LAMB]],
])('reorders with "%s"', async (buttonName, expectedMenu) => {
  const { pressControl, saveMenu } = await renderMenuTab([DAKOS, LAMB]);
  await pressControl('Reorder');

  await pressControl(buttonName);

  expect(await saveMenu()).toEqual(expectedMenu);
});

it('undoes the removal of the only dish of a section', async () => {
  const { pressControl, saveMenu } = await renderMenuTab([DAKOS, LAMB]);
  await pressControl(/^Dakos/);
  await pressControl('Remove dish');

  await pressControl('Undo');

  expect(await saveMenu()).toEqual([DAKOS, LAMB]);
});
