import { buildRestaurant } from '@kerasma/shared/test';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';

async function openGlossary() {
  const app = await renderApp({
    restaurants: [
      buildRestaurant({ name: 'With Dakos', menu: [{ section: 'Starters', name: 'Cretan dakos' }] }),
      buildRestaurant({ name: 'Without' }),
    ],
  });
  await app.user.press(screen.getByRole('button', { name: /The Cretan table/ }));
  return app;
}

it('leads from a dish to the restaurants that serve it', async () => {
  const { user } = await openGlossary();

  await user.press(await screen.findByRole('button', { name: /^Dakos/ }));

  expect(await screen.findByText('With Dakos')).toBeOnTheScreen();
  expect(screen.queryByText('Without')).toBeNull();
});

it('says so when no restaurant serves a dish', async () => {
  const { user } = await openGlossary();

  await user.press(await screen.findByRole('button', { name: /^Paximadi/ }));

  expect(await screen.findByText('Not on any menu in the guide yet')).toBeOnTheScreen();
});

it('finds a dish by another spelling', async () => {
  const { user } = await openGlossary();

  await user.paste(screen.getByRole('searchbox'), 'hohlioi');

  expect(await screen.findByRole('button', { name: /^Chochlioi/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Dakos/ })).toBeNull();
});
