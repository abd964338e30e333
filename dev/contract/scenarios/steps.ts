import type {
  EditorRestaurant,
  EditorSession,
  RestaurantInput,
  Review,
  ReviewInput,
  UploadedPhoto,
} from '@kerasma/shared';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { ContractClient } from '../ContractClient';

const PHOTO_FILE = new URL('../../../apps/mobile/assets/images/fishing-cove.jpg', import.meta.url);

export const REVIEW_INPUT: ReviewInput = {
  authorName: 'Ingrid',
  rating: 5,
  text: 'The best octopus of our trip.',
};

/** The headers that identify a diner or an editor. Spread it into the options of a request. */
export interface Caller {
  headers: Record<string, string>;
}

export function createDiner(): Caller {
  return { headers: { 'X-Device-Id': randomUUID() } };
}

export async function signInEditor(client: ContractClient): Promise<Caller> {
  const { token } = await client.sendRequest<EditorSession>('POST /editor/sessions', {
    data: client.editorCredentials,
  });
  return { headers: { Authorization: `Bearer ${token}` } };
}

export function buildUpload(fileName: string, content: Uint8Array<ArrayBuffer> | string): FormData {
  const form = new FormData();
  form.append('file', new File([content], fileName));
  return form;
}

export async function buildPublishableInput(
  client: ContractClient,
  editor: Caller,
): Promise<RestaurantInput> {
  const data = buildUpload('cove.jpg', await readFile(PHOTO_FILE));
  const photo = await client.sendRequest<UploadedPhoto>('POST /editor/photos', { ...editor, data });
  return {
    name: 'O Mylos',
    nameGreek: 'Ο Μύλος',
    region: 'chania',
    area: 'Platanias',
    lat: 35.5161,
    lng: 23.9081,
    cuisines: ['cretan', 'grill'],
    priceLevel: 2,
    hours: [{ weekday: 5, opens: '19:00', closes: '1.00' }],
    closedDateRanges: [{ from: '2027-12-24', to: '2027-12-31' }],
    phone: '28210 12345',
    menu: [{ section: 'Starters', name: 'Dakos', priceEur: 6.5 }],
    photoUrls: [photo.url],
    menuImageUrls: [photo.url],
  };
}

export function createDraft(
  client: ContractClient,
  editor: Caller,
  data: RestaurantInput,
): Promise<EditorRestaurant> {
  return client.sendRequest('POST /editor/restaurants', { ...editor, data });
}

export async function publishRestaurant(client: ContractClient, editor: Caller): Promise<EditorRestaurant> {
  const { id } = await createDraft(client, editor, await buildPublishableInput(client, editor));
  return client.sendRequest('POST /editor/restaurants/:id/publish', { ...editor, id });
}

export function postReview(
  client: ContractClient,
  diner: Caller,
  restaurantId: string,
  overrides?: Partial<ReviewInput>,
): Promise<Review> {
  const data = { ...REVIEW_INPUT, ...overrides };
  return client.sendRequest('POST /restaurants/:id/reviews', { ...diner, id: restaurantId, data });
}

export async function flagReview(client: ContractClient, id: string, flagCount: number): Promise<void> {
  for (let index = 0; index < flagCount; index += 1) {
    await client.sendRequest('POST /reviews/:id/flag', { ...createDiner(), id });
  }
}
