import type { CatalogRestaurant, MenuItem } from '../schemas';
import type { GlossaryEntry } from './glossary';
import { findTerms, type GlossaryTerm } from './terms';

/** Between equally specific terms the first wins, because a menu names the dish before its garnish. */
function selectEntry(terms: GlossaryTerm[]): GlossaryEntry | undefined {
  let bestTerm: GlossaryTerm | undefined;
  for (const term of terms) {
    if (!bestTerm || term.specificity > bestTerm.specificity) bestTerm = term;
  }
  return bestTerm?.entry;
}

/** Returns the most specific entry that the item's English or Greek name mentions. */
export function findGlossaryEntry({
  name,
  nameGreek = '',
}: Pick<MenuItem, 'name' | 'nameGreek'>): GlossaryEntry | undefined {
  return selectEntry([...findTerms(name), ...findTerms(nameGreek)]);
}

// A sync replaces only the menus that changed, so the others are matched once.
const entryIdsByMenu = new WeakMap<MenuItem[], Set<string>>();

/** Maps an entry's id to the restaurants that serve it, in the given order. An entry that none serves is absent. */
export function groupRestaurantsByGlossaryEntry(
  restaurants: readonly CatalogRestaurant[],
): Map<string, CatalogRestaurant[]> {
  // Most dish names recur across menus.
  const entriesByItemNames = new Map<string, GlossaryEntry | undefined>();

  function findEntryIds(menu: MenuItem[]): Set<string> {
    const entryIds = new Set<string>();
    for (const item of menu) {
      const itemNames = `${item.name}\n${item.nameGreek ?? ''}`;
      if (!entriesByItemNames.has(itemNames)) entriesByItemNames.set(itemNames, findGlossaryEntry(item));
      const entry = entriesByItemNames.get(itemNames);
      if (entry) entryIds.add(entry.id);
    }
    entryIdsByMenu.set(menu, entryIds);
    return entryIds;
  }

  const restaurantsByEntryId = new Map<string, CatalogRestaurant[]>();
  for (const restaurant of restaurants) {
    for (const entryId of entryIdsByMenu.get(restaurant.menu) ?? findEntryIds(restaurant.menu)) {
      const group = restaurantsByEntryId.get(entryId);
      if (group) group.push(restaurant);
      else restaurantsByEntryId.set(entryId, [restaurant]);
    }
  }
  return restaurantsByEntryId;
}
