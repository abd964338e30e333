import { describe, expect, it } from 'vitest';
import { buildDailyHours, buildRestaurant } from '../../test/builders';
import type { Restaurant } from '../schemas';
import {
  buildTextIndexSlice,
  countCatalogMatches,
  createCatalogIndex,
  EMPTY_SEARCH_FILTER,
  findMostRestrictiveCriterion,
  queryCatalog,
  type CatalogQuery,
  type SearchFilter,
} from '.';

const HERAKLION = { lat: 35.3391, lng: 25.1333 };
const JULY_AFTERNOON = new Date('2027-07-09T10:00Z');
const OCTOPUS = { section: 'Mains', name: 'Grilled octopus', nameGreek: 'Χταπόδι σχάρας', priceEur: 14 };

function buildQuery(filter: Partial<SearchFilter>, overrides: Partial<CatalogQuery> = {}): CatalogQuery {
  return {
    filter: { ...EMPTY_SEARCH_FILTER, ...filter },
    sort: 'relevance',
    now: JULY_AFTERNOON,
    voteCountsById: {},
    ...overrides,
  };
}

function search(
  fields: Partial<Restaurant>[],
  filter: Partial<SearchFilter>,
  overrides: Partial<CatalogQuery> = {},
) {
  const restaurants = fields.map(buildRestaurant);
  const voteCountsById = Object.fromEntries(restaurants.map(restaurant => [restaurant.id, restaurant]));
  return queryCatalog(createCatalogIndex(restaurants), buildQuery(filter, { voteCountsById, ...overrides }));
}

const searchNames = (...args: Parameters<typeof search>) =>
  search(...args).map(result => result.restaurant.name);

describe('filters', () => {
  it('combine regions with OR', () => {
    const guide = [
      { name: 'A', region: 'chania' },
      { name: 'B', region: 'lasithi' },
      { name: 'C', region: 'rethymno' },
    ] as const;

    expect(searchNames([...guide], { regions: ['chania', 'lasithi'] })).toEqual(['A', 'B']);
  });

  it('combine cuisines with OR', () => {
    expect(
      searchNames(
        [{ name: 'A', cuisines: ['cafe', 'meze'] }, { name: 'B', cuisines: ['grill'] }, { name: 'C' }],
        { cuisines: ['meze', 'grill'] },
      ),
    ).toEqual(['A', 'B']);
  });

  it('combine features with AND', () => {
    expect(
      searchNames(
        [
          { name: 'A', features: ['parking'] },
          { name: 'B', features: ['seaView', 'parking'] },
        ],
        { features: ['parking', 'seaView'] },
      ),
    ).toEqual(['B']);
  });

  it('combine groups with AND', () => {
    expect(
      searchNames(
        [
          { name: 'A', region: 'chania', priceLevel: 3 },
          { name: 'B', region: 'chania', priceLevel: 1 },
          { name: 'C', priceLevel: 1 },
        ],
        { regions: ['chania'], priceLevels: [1, 2] },
      ),
    ).toEqual(['B']);
  });

  it('leave unlisted hours and closed seasons out of "open now"', () => {
    expect(
      searchNames([{ name: 'A', hours: [] }, { name: 'B', seasonMonths: [1] }, { name: 'C' }], {
        openNow: true,
      }),
    ).toEqual(['C']);
  });

  it('use the island\'s month for "open this month"', () => {
    expect(
      searchNames(
        [
          { name: 'June', seasonMonths: [6] },
          { name: 'July', seasonMonths: [7] },
        ],
        { openThisMonth: true },
        { now: new Date('2027-06-30T21:30Z') },
      ),
    ).toEqual(['July']);
  });

  it('evaluate the hours at a picked time', () => {
    expect(
      searchNames([{ name: 'A' }, { name: 'B', hours: buildDailyHours('20:00', '02:00') }], {
        openAt: '2028-05-01T22:00:00Z',
      }),
    ).toEqual(['B']);
  });
});

describe('an area', () => {
  const guide: Partial<Restaurant>[] = [
    { name: 'Chania old town', region: 'chania', area: 'Old Town' },
    { name: 'Vamos', region: 'chania', area: 'Vamos' },
    { name: 'Rethymno old town', region: 'rethymno', area: 'Old Town' },
    { name: 'Spili', region: 'rethymno', area: 'Spili' },
  ];

  it('narrows its own region and leaves other selected regions whole', () => {
    expect(searchNames(guide, { regions: ['chania', 'rethymno'], area: 'Vamos' })).toEqual([
      'Vamos',
      'Rethymno old town',
      'Spili',
    ]);
  });

  it('is selected by areaRegion when two regions have its name', () => {
    expect(
      searchNames(guide, { regions: ['chania', 'rethymno'], area: 'Old Town', areaRegion: 'chania' }),
    ).toEqual(['Chania old town', 'Rethymno old town', 'Spili']);
  });

  it('is the only match when no region is selected', () => {
    expect(searchNames(guide, { area: 'Spili' })).toEqual(['Spili']);
  });

  it('matches nothing when it does not exist', () => {
    expect(searchNames(guide, { regions: ['chania'], area: 'Atlantis' })).toEqual([]);
  });
});

describe('text', () => {
  it.each(['octopus', 'χταποδι', 'htapodi'])('"%s" names the dish that it finds', query => {
    expect(
      search([{ menu: [{ section: 'Mains', name: 'Dakos' }, OCTOPUS] }], { query })[0]?.matchedDish,
    ).toBe(OCTOPUS);
  });

  it('names no dish when the name matches', () => {
    expect(search([{ name: 'Octopus', menu: [OCTOPUS] }], { query: 'octopus' })[0]).toMatchObject({
      matchedDish: undefined,
    });
  });

  it('combines a dish with an area', () => {
    expect(
      searchNames(
        [
          { name: 'A', menu: [OCTOPUS] },
          { name: 'B', area: 'Spili', menu: [OCTOPUS] },
          { name: 'C', area: 'Spili' },
        ],
        { query: 'octopus in spili' },
      ),
    ).toEqual(['B']);
  });

  it('does not select a dish by one letter', () => {
    expect(
      searchNames([{ name: 'Taverna Gialos' }, { name: 'Taverna Avli', menu: [OCTOPUS] }], {
        query: 'taverna g',
      }),
    ).toEqual(['Taverna Gialos']);
  });

  it('does not combine the words of two dishes', () => {
    const menu = ['Grilled lamb', 'Octopus salad'].map(name => ({ section: 'Mains', name }));

    expect(searchNames([{ menu }], { query: 'grilled octopus' })).toEqual([]);
  });

  it.each(['seafood', 'θαλασσινά', 'thalassina', 'Lasithi', 'λασιθι'])(
    '"%s" matches a cuisine or region label',
    query => {
      expect(
        searchNames([{ name: 'A' }, { name: 'B', cuisines: ['seafood'], region: 'lasithi' }], { query }),
      ).toEqual(['B']);
    },
  );

  it.each(['fish', 'fish taverna', 'psarotaverna'])('"%s" matches a synonym of a cuisine', query => {
    const juice = { section: 'Drinks', name: 'Orange juice', nameGreek: 'Φυσικός χυμός' };

    expect(
      searchNames(
        [
          { name: 'A', menu: [juice] },
          { name: 'B', cuisines: ['seafood'] },
        ],
        { query },
      ),
    ).toEqual(['B']);
  });

  it('finds the same restaurants when part of the index was built ahead', () => {
    const index = createCatalogIndex(Array.from({ length: 60 }, () => buildRestaurant({ name: 'Mylos' })));

    expect(buildTextIndexSlice(index)).toBe(false);
    expect(countCatalogMatches(index, buildQuery({ query: 'milos' }))).toBe(60);
  });
});

describe('relevance', () => {
  it('ranks name, then area, cuisine and dish', () => {
    const guide: Partial<Restaurant>[] = [
      { name: 'Dish', menu: [{ section: 'Mains', name: 'Meze' }] },
      { name: 'Cuisine', cuisines: ['meze'] },
      { name: 'Area', area: 'Meze' },
      { name: 'Mezedopoleio' },
    ];

    expect(searchNames(guide, { query: 'meze' })).toEqual(['Mezedopoleio', 'Area', 'Cuisine', 'Dish']);
  });

  it('ranks an exact name above a better liked one that sounds the same', () => {
    expect(
      searchNames(
        [
          { name: 'Milos', likeCount: 90 },
          { name: 'Mylos', hours: [] },
        ],
        { query: 'mylos' },
      ),
    ).toEqual(['Mylos', 'Milos']);
  });

  it('breaks a tie by open first', () => {
    expect(searchNames([{ name: 'Closed', hours: [], likeCount: 90 }, { name: 'Open' }], {})).toEqual([
      'Open',
      'Closed',
    ]);
  });

  it('ranks 174 likes of 181 above 1 of 1', () => {
    expect(
      searchNames(
        [
          { name: 'New', likeCount: 1 },
          { name: 'Known', likeCount: 174, dislikeCount: 7 },
        ],
        {},
      ),
    ).toEqual(['Known', 'New']);
  });
});

describe('sorting', () => {
  const atKilometers = (kilometers: number) => ({
    name: `${kilometers} km`,
    lat: HERAKLION.lat - kilometers / 111.2,
  });

  it('by distance keeps only restaurants within the radius', () => {
    expect(
      searchNames(
        [12, 3, 1].map(atKilometers),
        {},
        { sort: 'distance', origin: HERAKLION, radiusMeters: 10_000 },
      ),
    ).toEqual(['1 km', '3 km']);
  });

  it('by likes ignores the hours', () => {
    expect(
      searchNames([{ name: 'Open' }, { name: 'Closed', hours: [], likeCount: 90 }], {}, { sort: 'likes' }),
    ).toEqual(['Closed', 'Open']);
  });

  it('by name ignores case and accents', () => {
    expect(
      searchNames([{ name: 'Zorbas' }, { name: 'Élia' }, { name: 'avli' }], {}, { sort: 'name' }),
    ).toEqual(['avli', 'Élia', 'Zorbas']);
  });

  it('by name uses Greek names and their order in Greek', () => {
    const guide = [
      { name: 'Chania', nameGreek: 'Χανιά' },
      { name: 'Zorbas', nameGreek: 'Ζορμπάς' },
      { name: 'Oneiro', nameGreek: 'Όνειρο' },
    ];

    expect(searchNames(guide, {}, { sort: 'name', language: 'el' })).toEqual(['Zorbas', 'Oneiro', 'Chania']);
  });
});

describe('findMostRestrictiveCriterion', () => {
  const index = createCatalogIndex([
    buildRestaurant({ features: ['parking'] }),
    buildRestaurant({ features: ['parking'] }),
    buildRestaurant({ features: ['seaView'] }),
  ]);

  it('gives the criterion whose removal finds most', () => {
    expect(findMostRestrictiveCriterion(index, buildQuery({ features: ['parking', 'seaView'] }))).toEqual({
      criterion: { kind: 'feature', feature: 'seaView' },
      resultCount: 2,
    });
  });

  it('gives nothing when no single removal helps', () => {
    expect(
      findMostRestrictiveCriterion(index, buildQuery({ regions: ['chania'], priceLevels: [4] })),
    ).toBeUndefined();
  });
});
