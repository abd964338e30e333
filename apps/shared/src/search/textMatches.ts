import type { MenuItem } from '../schemas';
import type { CatalogText, Phrase, SearchField } from './catalogText';
import { listQueryVariants, type QueryVariant } from './queryVariants';
import { sortByKey } from './sortByKey';
import { findEntries, matchesWholeText, sumQualities, type EntryMatch } from './textIndex';

/** The steps exceed the best match quality, so the field decides first. */
const FIELD_SCORES: Record<SearchField, number> = { name: 80, area: 60, region: 40, cuisine: 20, dish: 0 };

export interface TextMatches {
  /** An integer for each restaurant index: higher is more relevant, and 0 is no match. */
  scores: Uint16Array;
  /** For each restaurant index, the dish without which the restaurant would not match. */
  dishes: (MenuItem | undefined)[];
  phraseMatches: EntryMatch<Phrase>[];
}

/** The state of each restaurant index while one query is matched. */
interface PartialMatches {
  scores: Uint16Array;
  /** Bit n is set while word n of the query has not been found. */
  missingWordMasks: Uint16Array;
  dishes: (MenuItem | undefined)[];
}

/** Adds the best score of one word of the query in each restaurant's name, area, region and cuisines. */
function matchWord(
  { scores, missingWordMasks }: PartialMatches,
  matches: EntryMatch<Phrase>[],
  wordIndex: number,
): void {
  const wordScores = new Uint8Array(scores.length);
  const otherWordsMask = ~(1 << wordIndex);
  for (const match of matches) {
    const quality = match.qualities[wordIndex];
    if (!quality) continue;

    const score = FIELD_SCORES[match.value.field] + 2 * quality + (matchesWholeText(match) ? 1 : 0);
    for (const restaurantIndex of match.value.restaurantIndexes) {
      const gain = score - (wordScores[restaurantIndex] ?? 0);
      if (gain <= 0) continue;
      wordScores[restaurantIndex] = score;
      scores[restaurantIndex] = (scores[restaurantIndex] ?? 0) + gain;
      missingWordMasks[restaurantIndex] = (missingWordMasks[restaurantIndex] ?? 0) & otherWordsMask;
    }
  }
}

/** One dish must have all the missing words, so "grilled octopus" is not grilled lamb and an octopus salad. */
function matchDish({ scores, missingWordMasks, dishes }: PartialMatches, match: EntryMatch<Phrase>): void {
  const { value: dish, qualities } = match;
  const dishWordMask = qualities.reduce(
    (mask, quality, wordIndex) => (quality ? mask | (1 << wordIndex) : mask),
    0,
  );
  const dishScore = sumQualities(match);

  const { restaurantIndexes } = dish;
  for (let position = 0; position < restaurantIndexes.length; position += 1) {
    const restaurantIndex = restaurantIndexes[position] ?? 0;
    const missingWordMask = missingWordMasks[restaurantIndex];
    if (!missingWordMask || (missingWordMask & dishWordMask) !== missingWordMask) continue;
    missingWordMasks[restaurantIndex] = 0;
    scores[restaurantIndex] = (scores[restaurantIndex] ?? 0) + dishScore;
    dishes[restaurantIndex] = dish.menuItems[position];
  }
}

function matchVariant(catalogText: CatalogText, variant: QueryVariant): TextMatches | undefined {
  const phraseMatches = findEntries(catalogText.textIndex, variant);
  if (phraseMatches.length === 0) return undefined;

  const restaurantCount = catalogText.indexedRestaurantCount;
  const partialMatches: PartialMatches = {
    scores: new Uint16Array(restaurantCount),
    missingWordMasks: new Uint16Array(restaurantCount).fill(2 ** variant.words.length - 1),
    dishes: new Array(restaurantCount),
  };

  // One letter starts a word on nearly every menu, so it can narrow a dish but not select one.
  const longWordIndexes = variant.words.flatMap((word, wordIndex) =>
    word.spelling.length > 1 ? [wordIndex] : [],
  );
  const dishMatches = phraseMatches.filter(
    ({ value, qualities }) =>
      value.field === 'dish' && longWordIndexes.some(wordIndex => qualities[wordIndex]),
  );
  const otherMatches = phraseMatches.filter(match => match.value.field !== 'dish');
  variant.words.forEach((_, wordIndex) => matchWord(partialMatches, otherMatches, wordIndex));
  for (const match of sortByKey(dishMatches, dishMatch => -sumQualities(dishMatch)))
    matchDish(partialMatches, match);

  const { scores, missingWordMasks, dishes } = partialMatches;
  if (!missingWordMasks.includes(0)) return undefined;
  // With one word, a restaurant that lacks it has no score.
  const completeScores =
    variant.words.length === 1
      ? scores
      : scores.map((score, restaurantIndex) => (missingWordMasks[restaurantIndex] ? 0 : score));
  return { scores: completeScores, dishes, phraseMatches };
}

export function findTextMatches(catalogText: CatalogText, text: string): TextMatches {
  for (const variant of listQueryVariants(text)) {
    const matches = matchVariant(catalogText, variant);
    if (matches) return matches;
  }
  return { scores: new Uint16Array(catalogText.indexedRestaurantCount), dishes: [], phraseMatches: [] };
}
