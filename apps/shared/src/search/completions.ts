import type { CatalogRestaurant, VoteCounts } from '../schemas';
import { listAreas, type AreaSummary } from './areas';
import type { CatalogIndex } from './catalogIndex';
import { filterByText } from './filterByText';

export interface DishSummary {
  name: string;
  nameGreek?: string;
  restaurantCount: number;
}

export interface SearchCompletions {
  restaurants: CatalogRestaurant[];
  areas: AreaSummary[];
  dishes: DishSummary[];
}

export function getSearchCompletions(
  index: CatalogIndex,
  text: string,
  voteCountsById: Record<string, VoteCounts>,
): SearchCompletions {
  const dishes = filterByText(
    index.restaurants.flatMap(({ menu }) => menu),
    text,
    dish => [dish.name, dish.nameGreek],
  );
  return {
    restaurants: filterByText(index.restaurants, text, ({ name, nameGreek }) => [name, nameGreek])
      .sort((a, b) => (voteCountsById[b.id]?.likeCount ?? 0) - (voteCountsById[a.id]?.likeCount ?? 0))
      .slice(0, 5),
    areas: filterByText(listAreas(index, []), text, ({ area, areaGreek }) => [area, areaGreek]).slice(0, 3),
    dishes: dishes
      .slice(0, 1)
      .map(({ name, nameGreek }) => ({
        name,
        nameGreek,
        restaurantCount: dishes.filter(dish => dish.name === name).length,
      })),
  };
}
