import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildRestaurant } from '../../test/builders';
import { GLOSSARY } from './entries';
import { findGlossaryEntry, groupRestaurantsByGlossaryEntry } from './matchMenu';

function findEntryId(name: string) {
  return findGlossaryEntry({ name })?.id;
}

function buildRestaurantServing(...names: string[]) {
  return buildRestaurant({ menu: names.map(name => ({ section: 'Mains', name })) });
}

describe('findGlossaryEntry', () => {
  it('finds every entry by each of its names', () => {
    const missedNames = GLOSSARY.flatMap(({ id, name, nameGreek, aliases }) =>
      [name, nameGreek, ...aliases].filter(text => findEntryId(text) !== id),
    );

    expect(missedNames).toEqual([]);
  });

  it('reads the Greek name when the English name has no term', () => {
    expect(findGlossaryEntry({ name: 'Smoked pork', nameGreek: 'Απάκι' })?.id).toBe('apaki');
  });

  it.each([
    ['ΝΤΑΚΟΣ', 'dakos'],
    ['Ντάκος'.normalize('NFD'), 'dakos'],
    ['Μιζήθρα', 'mizithra'],
    ['Αντικρυστό', 'antikristo'],
    ['Xoxlioi', 'chochlioi'],
    ['Hohlii', 'chochlioi'],
    ['Mpougatsa', 'bougatsa'],
    ['Mousaka', 'moussaka'],
    ['Stamnagkathi', 'stamnagathi'],
    ['Ksinomyzithra', 'xinomizithra'],
  ])('accepts the spelling %s', (name, expectedId) => {
    expect(findEntryId(name)).toBe(expectedId);
  });

  it.each([
    ['Σαλάτα με ντάκο', 'dakos'],
    ['Κουνέλι με χοχλιούς', 'chochlioi'],
    ['Κρέμα γραβιέρας', 'graviera'],
    ['Καλιτσούνι', 'kalitsounia'],
    ['Σφακιανές πίτες', 'sfakiani-pita'],
    ['Λουκουμάς', 'loukoumades'],
    ['Fried snails', 'chochlioi'],
  ])('accepts the inflection in %s', (name, expectedId) => {
    expect(findEntryId(name)).toBe(expectedId);
  });

  it('prefers a term of more words', () => {
    expect(findEntryId('Fava beans with artichokes')).toBe('koukia');
  });

  it('prefers a dish to an ingredient', () => {
    expect(findEntryId('Graviera saganaki')).toBe('saganaki');
  });

  it('prefers the first of two dishes', () => {
    expect(findEntryId('Kontosouvli with tzatziki')).toBe('kontosouvli');
  });

  it.each([
    '',
    'Chicken teriyaki',
    'Fish tacos',
    'Rib-eye steak',
    'Rack of lamb',
    'Chef’s favourite',
    'Γαλακτομπούρεκο',
    'Λουκούμι',
    'Λουκάνικο χωριάτικο',
    'Μανιτάρια γεμιστά',
    'Καλαμάρι γεμιστό',
    'Μπιφτέκι στη σκάρα',
    'Χταπόδι σχάρας',
    'Ποικιλία σχάρας για δύο',
    'Μανιτάρια τσιγαριαστά',
    'Mixed grill',
  ])('finds no entry in "%s"', name => {
    expect(findEntryId(name)).toBeUndefined();
  });

  it('finds a term between any punctuation and numbers', () => {
    const padding = fc.stringMatching(/^[-,.()/&*0-9 ]{0,8}$/);

    fc.assert(
      fc.property(padding, padding, (prefix, suffix) => findEntryId(`${prefix} Dakos ${suffix}`) === 'dakos'),
      { seed: 1 },
    );
  });
});

describe('groupRestaurantsByGlossaryEntry', () => {
  it('lists the restaurants that serve an entry, in the given order', () => {
    const restaurants = [
      buildRestaurantServing('Dakos'),
      buildRestaurantServing('Fava'),
      buildRestaurantServing('Ντάκος'),
    ];

    expect(groupRestaurantsByGlossaryEntry(restaurants).get('dakos')).toEqual([
      restaurants[0],
      restaurants[2],
    ]);
  });

  it('lists a restaurant once when two of its dishes match', () => {
    const restaurant = buildRestaurantServing('Apaki', 'Pizza with apaki');

    expect(groupRestaurantsByGlossaryEntry([restaurant]).get('apaki')).toEqual([restaurant]);
  });

  it('omits entries that no restaurant serves', () => {
    expect(groupRestaurantsByGlossaryEntry([buildRestaurantServing('Club sandwich')]).size).toBe(0);
  });

  it('follows a replaced menu', () => {
    const restaurant = buildRestaurantServing('Dakos');
    groupRestaurantsByGlossaryEntry([restaurant]);

    const groups = groupRestaurantsByGlossaryEntry([
      { ...restaurant, menu: [{ section: 'Mains', name: 'Fava' }] },
    ]);

    expect([...groups.keys()]).toEqual(['fava']);
  });
});
