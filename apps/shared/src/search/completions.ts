import type { CatalogRestaurant, VoteCounts } from '../schemas';
import type { AreaSummary } from './areas';
import type { CatalogIndex } from './catalogIndex';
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

interface Candidate<T> {
  value: T;
  score: number;
}

/** Keeps a short sorted list, because one letter can match a thousand candidates. Ties keep their order. */
function takeBest<T>(candidates: Candidate<T>[], count: number): T[] {
  let best: Candidate<T>[] = [];
  for (const candidate of candidates) {
    if (candidate.score > (best[count - 1]?.score ?? -Infinity)) {
      best = [...best, candidate].sort((a, b) => b.score - a.score).slice(0, count);
    }
  }
  return best.map(({ value }) => value);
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
  const candidates = index
    .getAreas()
    .filter(({ area }) => scoresByArea.has(area))
    .map(summary => ({ value: summary, score: scoresByArea.get(summary.area) ?? 0 }));
  return takeBest(candidates, MAX_AREA_COUNT);
}

function completeDishes(index: CatalogIndex, textMatches: TextMatches): DishSummary[] {
  const matches = listCompleteMatches(textMatches, 'dish');
  // Among equal matches, the dish on most menus comes first.
  const candidates = matches.map(match => ({
    value: match.value.text,
    score: getMatchScore(match) + match.value.restaurantIndexes.length / (index.restaurants.length + 1),
  }));

  // Menus give one dish different Greek names, or none, so a name can occur several times.
  const names = [...new Set(takeBest(candidates, 3 * MAX_DISH_COUNT))].slice(0, MAX_DISH_COUNT);
  return names.map(name => {
    const phrases = matches.filter(match => match.value.text === name).map(match => match.value);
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

  const textMatches = index.getTextMatches(text.trim());
  return {
    restaurants: completeRestaurants(index, textMatches, voteCountsById),
    areas: completeAreas(index, textMatches),
    dishes: completeDishes(index, textMatches),
  };
}
