import type {
  BlockedAuthor,
  Credentials,
  EditorRestaurant,
  GuideInfo,
  ImportReport,
  Restaurant,
  Review,
  Suggestion,
  VoteValue,
} from '@kerasma/shared';
import { v4 as createUuid } from 'uuid';

export const FAKE_PHOTO_BYTES = 100_000;

/** The author id of the first device that calls the server, which is the phone under test. */
const OWN_AUTHOR_ID = 'own-author';

export interface StoredReview extends Omit<Review, 'isOwn'> {
  flags: { authorId: string; isDismissed: boolean }[];
}

export interface StoredSuggestion extends Suggestion {
  authorId: string;
  acceptedRestaurantId?: string;
}

export interface FakeServerState {
  restaurants: EditorRestaurant[];
  reviews: StoredReview[];
  /** Reviews that were hidden when their authors deleted them. */
  reviewTombstones: StoredReview[];
  suggestions: StoredSuggestion[];
  /** Suggestions that their authors deleted. They still count towards the daily limit. */
  suggestionTombstones: StoredSuggestion[];
  votes: { restaurantId: string; authorId: string; value: VoteValue }[];
  blockedAuthors: BlockedAuthor[];
  /** Maps a device id to its author id. */
  authorIds: Map<string, string>;
  photoUrls: Set<string>;
  editorCredentials: Credentials;
  editorTokens: Set<string>;
  guide: GuideInfo;
  importReport?: Omit<ImportReport, 'dryRun'>;
}

export interface FakeServerFixtures {
  restaurants?: (Restaurant | EditorRestaurant)[];
  /** A review with `isOwn` belongs to the phone under test. */
  reviews?: (Review & { flagCount?: number })[];
  /** Every suggestion belongs to the phone under test. */
  suggestions?: Suggestion[];
  /** Votes of the phone under test by restaurant id. The restaurant's counts already include them. */
  ownVotes?: Record<string, VoteValue>;
  blockedAuthors?: BlockedAuthor[];
  guide?: Partial<GuideInfo>;
  /** The response of the import route, which reads no file and changes no restaurant. */
  importReport?: Omit<ImportReport, 'dryRun'>;
}

export function getTimestamp(): string {
  return new Date().toISOString();
}

export function createState(fixtures: FakeServerFixtures): FakeServerState {
  const { restaurants = [], reviews = [], suggestions = [], ownVotes = {}, blockedAuthors = [] } = fixtures;
  return {
    restaurants: restaurants.map(restaurant => ({ rowVersion: 1, ...restaurant })),
    reviews: reviews.map(({ isOwn, flagCount, ...review }) => ({
      ...review,
      authorId: isOwn ? OWN_AUTHOR_ID : review.authorId,
      flags: Array.from({ length: flagCount ?? 0 }, () => ({ authorId: createUuid(), isDismissed: false })),
    })),
    reviewTombstones: [],
    suggestionTombstones: [],
    suggestions: suggestions.map(suggestion => ({ ...suggestion, authorId: OWN_AUTHOR_ID })),
    votes: Object.entries(ownVotes).map(([restaurantId, value]) => ({
      restaurantId,
      authorId: OWN_AUTHOR_ID,
      value,
    })),
    blockedAuthors: [...blockedAuthors],
    authorIds: new Map(),
    photoUrls: new Set(
      restaurants.flatMap(({ photoUrls, menuImageUrls }) => [...photoUrls, ...menuImageUrls]),
    ),
    editorCredentials: { email: `${createUuid().slice(0, 8)}@example.com`, password: createUuid() },
    editorTokens: new Set(),
    guide: { publicUrl: 'https://guide.example', ...fixtures.guide },
    importReport: fixtures.importReport,
  };
}

export function getAuthorId({ authorIds }: FakeServerState, deviceId: string): string {
  const authorId = authorIds.get(deviceId) ?? (authorIds.size === 0 ? OWN_AUTHOR_ID : createUuid());
  authorIds.set(deviceId, authorId);
  return authorId;
}

export function createEditorToken(state: FakeServerState): string {
  const token = createUuid();
  state.editorTokens.add(token);
  return token;
}

/** Is later than every stored `updatedAt`, even within one millisecond or while a fake clock stands still. */
export function getNextUpdatedAt(state: FakeServerState): string {
  const laterTimesMs = state.restaurants.map(restaurant => Date.parse(restaurant.updatedAt) + 1);
  return new Date(Math.max(Date.now(), ...laterTimesMs)).toISOString();
}

export function reviseRestaurant(
  state: FakeServerState,
  restaurant: EditorRestaurant,
  changes: Partial<EditorRestaurant>,
): void {
  const updatedAt = getNextUpdatedAt(state);
  Object.assign(restaurant, changes, { updatedAt, rowVersion: restaurant.rowVersion + 1 });
}

export function deleteReviews(state: FakeServerState, reviews: StoredReview[]): void {
  state.reviews = state.reviews.filter(review => !reviews.includes(review));
  state.reviewTombstones.push(...reviews.filter(review => review.status !== 'visible'));
}

/** Of two records with equal timestamps, the one stored later is first. */
export function sortNewestFirst<Item>(items: Item[], getItemTimestamp: (item: Item) => string): Item[] {
  return [...items].reverse().sort((a, b) => getItemTimestamp(b).localeCompare(getItemTimestamp(a)));
}
