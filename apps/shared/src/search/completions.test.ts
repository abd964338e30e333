import { expect, it } from 'vitest';
import { buildRestaurant } from '../../test/builders';
import type { Restaurant } from '../schemas';
import { createCatalogIndex, getSearchCompletions, listAreas } from '.';

const buildIndex = (fields: Partial<Restaurant>[]) => createCatalogIndex(fields.map(buildRestaurant));

it('offers restaurants by name, not by area', () => {
  const index = buildIndex([{ name: 'Spilia' }, { name: 'Avli', area: 'Spili' }]);

  expect(getSearchCompletions(index, 'spil', {}).restaurants).toMatchObject([{ name: 'Spilia' }]);
});

it('narrows restaurants of one name by their area', () => {
  const index = buildIndex([{ name: 'Avli' }, { name: 'Avli', area: 'Spili' }]);

  expect(getSearchCompletions(index, 'avli spili', {}).restaurants).toMatchObject([{ area: 'Spili' }]);
});

it('offers the best liked five of many equal matches', () => {
  const restaurants = Array.from({ length: 8 }, (_, likeCount) =>
    buildRestaurant({ name: 'Avli', likeCount }),
  );
  const voteCountsById = Object.fromEntries(restaurants.map(restaurant => [restaurant.id, restaurant]));

  const completions = getSearchCompletions(createCatalogIndex(restaurants), 'av', voteCountsById);

  expect(completions.restaurants).toEqual(restaurants.slice(3).reverse());
});

it('offers an area with its restaurant count', () => {
  const index = buildIndex([{ area: 'Spili', areaGreek: 'Σπήλι' }, { area: 'Spili' }, { area: 'Vamos' }]);

  expect(getSearchCompletions(index, 'σπη', {}).areas).toEqual([
    { region: 'heraklion', area: 'Spili', areaGreek: 'Σπήλι', restaurantCount: 2 },
  ]);
});

it('offers a dish once, however many menus have it', () => {
  const dakos = { section: 'Starters', name: 'Dakos' };
  const index = buildIndex([{ menu: [dakos] }, { menu: [dakos, { ...dakos, nameGreek: 'Ντάκος' }] }]);

  expect(getSearchCompletions(index, 'dak', {}).dishes).toEqual([
    { name: 'Dakos', nameGreek: 'Ντάκος', restaurantCount: 2 },
  ]);
});

it('offers nothing for blank text', () => {
  expect(getSearchCompletions(buildIndex([{}]), ' ', {})).toEqual({ restaurants: [], areas: [], dishes: [] });
});

it('lists the areas of the selected regions, the largest first', () => {
  const index = buildIndex([
    { area: 'Archanes' },
    { area: 'Zaros' },
    { area: 'Zaros' },
    { area: 'Vamos', region: 'chania' },
  ]);

  expect(listAreas(index, ['heraklion']).map(({ area }) => area)).toEqual(['Zaros', 'Archanes']);
});
