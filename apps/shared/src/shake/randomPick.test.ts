import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildRestaurant } from '../../test/builders';
import { addRecentRestaurantId, pickRandomRestaurant, type RandomPickOptions } from './randomPick';

const HERAKLION = { lat: 35.3391, lng: 25.1333 };

const open = buildRestaurant();
const closed = buildRestaurant({ hours: [] });
const distant = buildRestaurant({ region: 'chania', lat: 35.5161, lng: 24.0181 });

/** Picks the first candidate, unless `getRandom` is given. */
function pickRestaurant(options: Partial<RandomPickOptions>) {
  return pickRandomRestaurant({
    restaurants: [],
    islandTime: { date: '2027-07-09', time: '13:00' },
    recentRestaurantIds: [],
    lockedFilters: {},
    getRandom: () => 0,
    ...options,
  });
}

describe('the pool', () => {
  it('has only open restaurants', () => {
    expect(pickRestaurant({ restaurants: [closed, open] })).toEqual({ restaurant: open });
  });

  it('has only restaurants within 25 km of a known position', () => {
    expect(pickRestaurant({ restaurants: [distant, open], origin: HERAKLION })).toEqual({ restaurant: open });
  });

  it('covers the island without a position', () => {
    expect(pickRestaurant({ restaurants: [distant, open] })).toEqual({ restaurant: distant });
  });

  it('includes its last restaurant in the draw', () => {
    expect(pickRestaurant({ restaurants: [distant, open], getRandom: () => 0.999 })).toEqual({
      restaurant: open,
    });
  });
});

describe('the fallback', () => {
  it('says when nothing is open', () => {
    expect(pickRestaurant({ restaurants: [closed] })).toEqual({
      restaurant: closed,
      fallbackReason: 'nothingOpen',
    });
  });

  it('says when everything open was shown recently', () => {
    expect(pickRestaurant({ restaurants: [open, closed], recentRestaurantIds: [open.id] })).toEqual({
      restaurant: closed,
      fallbackReason: 'allSeen',
    });
  });

  it('repeats the least recently shown restaurant of a small guide', () => {
    expect(
      pickRestaurant({ restaurants: [open, distant], recentRestaurantIds: [distant.id, open.id] })
        ?.restaurant,
    ).toBe(distant);
  });

  it('gives nothing for an empty guide', () => {
    expect(pickRestaurant({})).toBeUndefined();
  });
});

describe('locked filters', () => {
  it('replace the 25 km limit with the region', () => {
    expect(
      pickRestaurant({
        restaurants: [open, distant],
        origin: HERAKLION,
        lockedFilters: { region: 'chania' },
      }),
    ).toEqual({ restaurant: distant });
  });

  it('narrow the pool by cuisine', () => {
    const seafood = buildRestaurant({ cuisines: ['cretan', 'seafood'] });

    expect(pickRestaurant({ restaurants: [open, seafood], lockedFilters: { cuisine: 'seafood' } })).toEqual({
      restaurant: seafood,
    });
  });

  it('narrow the fallback too', () => {
    const cheap = buildRestaurant({ priceLevel: 1, hours: [] });

    expect(pickRestaurant({ restaurants: [open, cheap], lockedFilters: { priceLevel: 1 } })).toEqual({
      restaurant: cheap,
      fallbackReason: 'nothingOpen',
    });
  });

  it('give nothing when no restaurant matches', () => {
    expect(pickRestaurant({ restaurants: [open], lockedFilters: { region: 'lasithi' } })).toBeUndefined();
  });
});

it('never repeats one of the last 5 in a guide of 6 or more', () => {
  const guide = fc.array(
    fc.boolean().map(isOpen => buildRestaurant(isOpen ? {} : { hours: [] })),
    { minLength: 6 },
  );
  const randomValues = fc.array(fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }), {
    minLength: 12,
  });

  fc.assert(
    fc.property(guide, randomValues, (restaurants, values) => {
      const shownIds: string[] = [];
      for (const value of values) {
        const recentRestaurantIds = shownIds.reduce(addRecentRestaurantId, []);
        const pick = pickRestaurant({ restaurants, recentRestaurantIds, getRandom: () => value });
        expect(shownIds.slice(-5)).not.toContain(pick?.restaurant.id);
        shownIds.push(pick?.restaurant.id ?? '');
      }
    }),
    { seed: 1 },
  );
});

it('moves a repeated restaurant to the end of the recent ones', () => {
  expect(addRecentRestaurantId(['a', 'b', 'c'], 'a')).toEqual(['b', 'c', 'a']);
});
