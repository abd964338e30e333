import type { MenuItem } from '../schemas';
import type { CatalogText, Phrase, SearchField } from './catalogText';
import { listQueryVariants, type QueryVariant } from './queryVariants';
import { findEntries, matchesWholeText, type EntryMatch } from './textIndex';

/** The steps exceed the best match quality, so the field decides first. */
const FIELD_SCORES: Record<SearchField, number> = { name: 80, area: 60, region: 40, cuisine: 20, dish: 0 };

export interface TextMatches {
  /** An integer for each restaurant index: higher is more relevant, and 0 is no match. */
  scores: Uint16Array;
  /** For each restaurant index, the dish without which the restaurant would not match. */
  dishes: (MenuItem | undefined)[];
  phraseMatches: EntryMatch<Phrase>[];
}

/** Returns the best score of one word of the query in each restaurant's fields other than its menu. */
function scoreWord(matches: EntryMatch<Phrase>[], wordIndex: number, restaurantCount: number): Uint8Array {
  const scores = new Uint8Array(restaurantCount);
  for (const match of matches) {
    const quality = match.qualities[wordIndex];
    if (!quality || match.value.field === 'dish') continue;

    const score = FIELD_SCORES[match.value.field] + 2 * quality + (matchesWholeText(match) ? 1 : 0);
    for (const restaurantIndex of match.value.restaurantIndexes) {
      if (score > (scores[restaurantIndex] ?? 0)) scores[restaurantIndex] = score;
    }
  }
  return scores;
}

/** Returns 0 unless each word of the query is in a field of the restaurant or in the dish. */
function sumScores(scoresByWord: Uint8Array[], restaurantIndex: number, dishQualities: number[]): number {
  let sum = 0;
  for (let wordIndex = 0; wordIndex < scoresByWord.length; wordIndex += 1) {
    const score = scoresByWord[wordIndex]?.[restaurantIndex] || dishQualities[wordIndex];
    if (!score) return 0;
    sum += score;
  }
  return sum;
}

function matchVariant(catalogText: CatalogText, variant: QueryVariant): TextMatches | undefined {
  const phraseMatches = findEntries(catalogText.textIndex, variant);
  if (phraseMatches.length === 0) return undefined;

  const restaurantCount = catalogText.indexedRestaurantCount;
  const scoresByWord = variant.words.map((_, wordIndex) =>
    scoreWord(phraseMatches, wordIndex, restaurantCount),
  );
  const noDish: number[] = [];
  const scores = new Uint16Array(restaurantCount).map((_, restaurantIndex) =>
    sumScores(scoresByWord, restaurantIndex, noDish),
  );

  // One dish at a time, so that "grilled octopus" does not match grilled lamb beside an octopus salad.
  const dishes = new Array<MenuItem | undefined>(restaurantCount);
  for (const { value: phrase, qualities } of phraseMatches) {
    if (phrase.field !== 'dish') continue;
    phrase.restaurantIndexes.forEach((restaurantIndex, position) => {
      const score = sumScores(scoresByWord, restaurantIndex, qualities);
      if (score <= (scores[restaurantIndex] ?? 0)) return;
      scores[restaurantIndex] = score;
      dishes[restaurantIndex] = phrase.menuItems[position];
    });
  }
  return scores.some(score => score > 0) ? { scores, dishes, phraseMatches } : undefined;
}

export function findTextMatches(catalogText: CatalogText, text: string): TextMatches {
  for (const variant of listQueryVariants(text)) {
    const matches = matchVariant(catalogText, variant);
    if (matches) return matches;
  }
  return { scores: new Uint16Array(catalogText.indexedRestaurantCount), dishes: [], phraseMatches: [] };
}
