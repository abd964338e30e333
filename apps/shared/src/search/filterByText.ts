import { listQueryVariants } from './queryVariants';
import { addEntry, createTextIndex, findEntries, getMatchScore, matchesEveryWord } from './textIndex';

type GetTexts<T> = (item: T) => (string | undefined)[];

/**
 * Indexes `items` once. The returned function gives the items that match every word of `text`, best first and
 * otherwise in their original order. Blank text gives every item.
 */
export function createTextFilter<T>(items: readonly T[], getTexts: GetTexts<T>): (text: string) => T[] {
  const index = createTextIndex<{ item: T; itemIndex: number }>();
  items.forEach((item, itemIndex) => addEntry(index, { item, itemIndex }, getTexts(item)));

  return text => {
    if (!text.trim()) return [...items];

    for (const variant of listQueryVariants(text)) {
      const matches = findEntries(index, variant).filter(matchesEveryWord);
      if (matches.length === 0) continue;
      return matches
        .map(match => ({ ...match.value, score: getMatchScore(match) }))
        .sort((a, b) => b.score - a.score || a.itemIndex - b.itemIndex)
        .map(({ item }) => item);
    }
    return [];
  };
}

/** For one search. Use `createTextFilter` to search a long list repeatedly. */
export function filterByText<T>(items: readonly T[], text: string, getTexts: GetTexts<T>): T[] {
  return text.trim() ? createTextFilter(items, getTexts)(text) : [...items];
}
