import { randomUUID } from 'node:crypto';
import type { Credentials, EditorRestaurant } from '@kerasma/shared';
import { buildRestaurant } from '@kerasma/shared/test';
import type { FastifyInstance } from 'fastify';
import sharp, { type Sharp } from 'sharp';
import type { Database } from '../src/db/pool';
import { insertPhoto } from '../src/db/repositories/photo.repository';
import { insertRestaurant, type NewRestaurant } from '../src/db/repositories/restaurant.repository';
import { createEditor } from '../src/services/editor.service';

export function buildImage(width = 40, height = 30): Sharp {
  return sharp({ create: { width, height, channels: 3, background: '#0064dc' } });
}

/** Stores a small photo and returns its URL. */
export async function createPhoto(db: Database): Promise<string> {
  const jpeg = await buildImage().jpeg().toBuffer();
  return `/photos/${await insertPhoto(db, { thumbnail: jpeg, card: jpeg, full: jpeg })}`;
}

/** Stores the restaurant of `buildRestaurant` with a photo. It is published unless `status` says otherwise. */
export async function createRestaurant(
  db: Database,
  overrides: Partial<NewRestaurant> = {},
): Promise<EditorRestaurant> {
  const photoUrls = overrides.photoUrls ?? [await createPhoto(db)];
  return insertRestaurant(db, { ...buildRestaurant(), id: randomUUID(), photoUrls, ...overrides });
}

export function buildDeviceHeaders(): { 'x-device-id': string } {
  return { 'x-device-id': randomUUID() };
}

/** Creates an editor with random credentials. */
export async function createTestEditor(app: FastifyInstance): Promise<Credentials> {
  const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  await createEditor(app.pool, credentials, app.config.bcryptCost);
  return credentials;
}

/** Signs in as a new editor, and returns the headers for editor routes. */
export async function createEditorHeaders(app: FastifyInstance): Promise<{ authorization: string }> {
  const response = await app.inject({
    method: 'POST',
    url: '/editor/sessions',
    payload: await createTestEditor(app),
  });
  return { authorization: `Bearer ${response.json().token}` };
}

/** Builds a multipart payload for `app.inject`. */
export function buildFileForm(content: Buffer | string, fileName = 'upload'): FormData {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(content)]), fileName);
  return form;
}
