import {
  addDaysToDate,
  getIslandTime,
  MONTHS,
  WEEKDAYS_FROM_MONDAY,
  type MenuItem,
  type RestaurantContent,
  type RestaurantInput,
  type RestaurantStatus,
} from '@kerasma/shared';
import baseMenus from './data/baseMenus.json' with { type: 'json' };
import chania from './data/chania.json' with { type: 'json' };
import dishSections from './data/dishes.json' with { type: 'json' };
import heraklion from './data/heraklion.json' with { type: 'json' };
import lasithi from './data/lasithi.json' with { type: 'json' };
import rethymno from './data/rethymno.json' with { type: 'json' };
import unlisted from './data/unlisted.json' with { type: 'json' };
import { buildReviews, type ReviewSettings, type SampleReview } from './sampleReviews';

/** An entry of a restaurant file in data/. */
interface RestaurantRecord extends RestaurantInput, ReviewSettings {
  id: string;
  status: RestaurantStatus;
  /** A span without `weekdays` applies to every day. */
  schedule?: { weekdays?: number[]; opens: string; closes: string }[];
  /** A dated closure, in days from the seeding date. */
  closureDayOffsets?: { from: number; to: number };
  /** Files in images/, without the extension. The first is the cover. */
  imageNames?: string[];
  baseMenu?: keyof typeof baseMenus;
  /** Ids in dishes.json, served in addition to `baseMenu`. */
  dishIds?: string[];
  menuFormats?: ('list' | 'images')[];
}

export interface SampleRestaurant {
  id: string;
  status: RestaurantStatus;
  content: Omit<RestaurantContent, 'photoUrls' | 'menuImageUrls'>;
  imageNames: string[];
  /** Empty when the restaurant has no menu images. */
  menuImageItems: MenuItem[];
  likeCount: number;
  dislikeCount: number;
  reviews: SampleReview[];
}

const RECORDS = [...chania, ...rethymno, ...heraklion, ...lasithi, ...unlisted] as RestaurantRecord[];

/** dishes.json lists the prices of price level 3. */
const PRICE_FACTORS = { 1: 0.7, 2: 0.85, 3: 1, 4: 1.3 };
const PRICE_STEP_EUR = 0.5;

function buildMenu({ baseMenu, dishIds = [], priceLevel = 3 }: RestaurantRecord): MenuItem[] {
  const servedDishIds = new Set([...(baseMenu ? baseMenus[baseMenu] : []), ...dishIds]);
  const scalePrice = (priceEur: number): number =>
    Math.round((priceEur * PRICE_FACTORS[priceLevel]) / PRICE_STEP_EUR) * PRICE_STEP_EUR;

  return dishSections.flatMap(({ section, sectionGreek, dishes }) =>
    dishes
      .filter(dish => servedDishIds.has(dish.id))
      .map(({ name, nameGreek, priceEur }) => ({
        section,
        sectionGreek,
        name,
        nameGreek,
        priceEur: priceEur && scalePrice(priceEur),
      })),
  );
}

function buildSampleRestaurant(record: RestaurantRecord, now: Date): SampleRestaurant {
  const {
    id,
    status,
    schedule = [],
    closureDayOffsets,
    imageNames = [],
    baseMenu,
    dishIds,
    menuFormats = ['list'],
    likeCount = 0,
    dislikeCount = 0,
    recentReviews,
    pooledReviewCount,
    ...fields
  } = record;
  const today = getIslandTime(now).date;
  const menu = buildMenu(record);

  const content: SampleRestaurant['content'] = {
    area: '',
    address: '',
    cuisines: [],
    features: [],
    seasonMonths: [...MONTHS],
    ...fields,
    hours: schedule.flatMap(({ weekdays = WEEKDAYS_FROM_MONDAY, opens, closes }) =>
      weekdays.map(weekday => ({ weekday, opens, closes })),
    ),
    closedDateRanges: closureDayOffsets
      ? [
          {
            from: addDaysToDate(today, closureDayOffsets.from),
            to: addDaysToDate(today, closureDayOffsets.to),
          },
        ]
      : [],
    menu: menuFormats.includes('list') ? menu : [],
  };

  return {
    id,
    status,
    content,
    imageNames,
    menuImageItems: menuFormats.includes('images') ? menu : [],
    likeCount,
    dislikeCount,
    reviews: buildReviews(record, content, now),
  };
}

/** Lists every sample restaurant, with its closures and reviews dated relative to `now`. */
export function listSampleRestaurants(now: Date): SampleRestaurant[] {
  return RECORDS.map(record => buildSampleRestaurant(record, now));
}
