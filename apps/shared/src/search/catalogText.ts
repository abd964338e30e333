import type { Cuisine } from '../constants';
import { CUISINE_LABELS, REGION_LABELS } from '../labels';
import type { CatalogRestaurant, MenuItem } from '../schemas';
import { addEntry, createTextIndex, type TextIndex } from './textIndex';

export type SearchField = 'name' | 'area' | 'region' | 'cuisine' | 'dish';

/** Other words for a whole cuisine. A word for one of its dishes, such as "sushi", would match too much. */
const CUISINE_SYNONYMS: Partial<Record<Cuisine, string[]>> = {
  seafood: ['Fish', 'Ψαροταβέρνα'],
  grill: ['Barbecue', 'Ψησταριά'],
  meze: ['Μεζεδοπωλείο'],
  cafe: ['Coffee'],
};

/** A name in both languages, indexed once for all the restaurants that have it. */
export interface Phrase {
  field: SearchField;
  text: string;
  textGreek?: string;
  restaurantIndexes: number[];
  /** For a dish, the menu item of the restaurant at the same position in `restaurantIndexes`. */
  menuItems: MenuItem[];
}

type PhraseTexts = [text: string, textGreek: string | undefined, ...synonyms: string[]];

export interface CatalogText {
  textIndex: TextIndex<Phrase>;
  phrasesByText: Map<string, Phrase[]>;
  indexedRestaurantCount: number;
}

export function createCatalogText(): CatalogText {
  return { textIndex: createTextIndex(), phrasesByText: new Map(), indexedRestaurantCount: 0 };
}

function getPhrase(catalogText: CatalogText, field: SearchField, texts: PhraseTexts): Phrase {
  const [text, textGreek] = texts;
  const phrases = catalogText.phrasesByText.get(text) ?? [];
  for (const phrase of phrases) {
    if (phrase.field === field && phrase.textGreek === textGreek) return phrase;
  }

  const phrase = { field, text, textGreek, restaurantIndexes: [], menuItems: [] };
  phrases.push(phrase);
  catalogText.phrasesByText.set(text, phrases);
  addEntry(catalogText.textIndex, phrase, texts);
  return phrase;
}

export function indexRestaurant(catalogText: CatalogText, restaurant: CatalogRestaurant): void {
  const restaurantIndex = catalogText.indexedRestaurantCount;
  const addPhrase = (field: SearchField, ...texts: PhraseTexts): Phrase => {
    const phrase = getPhrase(catalogText, field, texts);
    phrase.restaurantIndexes.push(restaurantIndex);
    return phrase;
  };

  addPhrase('name', restaurant.name, restaurant.nameGreek);
  addPhrase('area', restaurant.area, restaurant.areaGreek);
  addPhrase('region', REGION_LABELS.en[restaurant.region], REGION_LABELS.el[restaurant.region]);
  for (const cuisine of restaurant.cuisines) {
    const synonyms = CUISINE_SYNONYMS[cuisine] ?? [];
    addPhrase('cuisine', CUISINE_LABELS.en[cuisine], CUISINE_LABELS.el[cuisine], ...synonyms);
  }
  for (const menuItem of restaurant.menu) {
    addPhrase('dish', menuItem.name, menuItem.nameGreek).menuItems.push(menuItem);
  }
  catalogText.indexedRestaurantCount += 1;
}
