import type { CatalogRestaurant, VoteCounts } from '../schemas';
import { getTextMatches, listAreas, type AreaSummary, type CatalogIndex } from './catalogIndex';
import type { Phrase, SearchField } from './catalogText';
import { getLikeScore, NO_VOTES } from './likes';
import { getMatchScore, matchesEveryWord, type EntryMatch } from './textIndex';
import type { TextMatches } from './textMatches';

const MAX_RESTAURANT_COUNT = 5;
const MAX_AREA_COUNT = 3;
const MAX_DISH_COUNT = 3;

export interface DishSummary {
  name: string;
  nameGreek?: string;
  /** The restaurants whose menu has a dish of this name. */
  restaurantCount: number;
}

export interface SearchCompletions {
  restaurants: CatalogRestaurant[];
  areas: AreaSummary[];
  dishes: DishSummary[];
}

function takeBest<T>(candidates: { value: T; score: number }[], count: number): T[] {
  return candidates
    .sort((a, b) => b.score - a.score)
    .slice(0, count)
    .map(({ value }) => value);
}

function listCompleteMatches({ phraseMatches }: TextMatches, field: SearchField): EntryMatch<Phrase>[] {
  return phraseMatches.filter(match => match.value.field === field && matchesEveryWord(match));
}

/** Offers the matching restaurants that have a word of the query in their name. */
function completeRestaurants(
  index: CatalogIndex,
  { phraseMatches, scores, dishes }: TextMatches,
  voteCountsById: Record<string, VoteCounts>,
): CatalogRestaurant[] {
  const candidates = [];
  for (const { value: phrase } of phraseMatches) {
    if (phrase.field !== 'name') continue;
    for (const restaurantIndex of phrase.restaurantIndexes) {
      const restaurant = index.restaurants[restaurantIndex];
      const textScore = scores[restaurantIndex];
      if (!restaurant || !textScore || dishes[restaurantIndex]) continue;
      candidates.push({
        value: restaurant,
        score: textScore + getLikeScore(voteCountsById[restaurant.id] ?? NO_VOTES),
      });
    }
  }
  return takeBest(candidates, MAX_RESTAURANT_COUNT);
}

function completeAreas(index: CatalogIndex, textMatches: TextMatches): AreaSummary[] {
  const scoresByArea = new Map(
    listCompleteMatches(textMatches, 'area').map(match => [match.value.text, getMatchScore(match)]),
  );
  const candidates = listAreas(index, [])
    .filter(({ area }) => scoresByArea.has(area))
    .map(summary => ({ value: summary, score: scoresByArea.get(summary.area) ?? 0 }));
  return takeBest(candidates, MAX_AREA_COUNT);
}

function completeDishes(textMatches: TextMatches): DishSummary[] {
  const rankedPhrases = listCompleteMatches(textMatches, 'dish')
    .map(match => ({ phrase: match.value, score: getMatchScore(match) }))
    .sort(
      (a, b) => b.score - a.score || b.phrase.restaurantIndexes.length - a.phrase.restaurantIndexes.length,
    )
    .map(({ phrase }) => phrase);

  // Menus give one dish different Greek names, or none.
  const names = [...new Set(rankedPhrases.map(phrase => phrase.text))].slice(0, MAX_DISH_COUNT);
  return names.map(name => {
    const phrases = rankedPhrases.filter(phrase => phrase.text === name);
    return {
      name,
      nameGreek: phrases.find(phrase => phrase.textGreek)?.textGreek,
      restaurantCount: new Set(phrases.flatMap(phrase => phrase.restaurantIndexes)).size,
    };
  });
}

/** Returns a few restaurants, areas and dishes for the text typed so far, best first. */
export function getSearchCompletions(
  index: CatalogIndex,
  text: string,
  voteCountsById: Record<string, VoteCounts>,
): SearchCompletions {
  if (!text.trim()) return { restaurants: [], areas: [], dishes: [] };

  const textMatches = getTextMatches(index, text.trim());
  return {
    restaurants: completeRestaurants(index, textMatches, voteCountsById),
    areas: completeAreas(index, textMatches),
    dishes: completeDishes(textMatches),
  };
}
