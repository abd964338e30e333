import { randomUUID } from 'node:crypto';
import { MAX_PHOTO_BYTES } from '@kerasma/shared';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createEditorClient, getFailure } from '../../test/client';
import { buildFileForm, buildImage, createPhoto, createRestaurant } from '../../test/fixtures';
import { setUpTestSuite } from '../../test/suite';
import { updateRestaurants } from '../db/repositories/restaurant.repository';
import { deleteExpiredData } from '../services/cleanup.service';

const { app, pool } = await setUpTestSuite();
const editor = await createEditorClient(app);

function uploadFile(content: Buffer | string) {
  return editor.post('/editor/photos', buildFileForm(content));
}

async function uploadAndDownload(content: Buffer, queryString = '') {
  const { url } = (await uploadFile(content)).json();
  return sharp((await app.inject(`${url}?${queryString}`)).rawPayload);
}

describe('POST /editor/photos', () => {
  it('serves a rotated JPEG upright and without metadata', async () => {
    const upload = await buildImage(400, 300)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 30/1 58/1' } })
      .jpeg()
      .toBuffer();

    const { width, height, exif, orientation } = await (await uploadAndDownload(upload)).metadata();

    expect({ width, height, exif, orientation }).toEqual({ width: 300, height: 400 });
  });

  it('puts a transparent image on white', async () => {
    const upload = await buildImage().ensureAlpha(0).png().toBuffer();

    const { channels } = await (await uploadAndDownload(upload)).stats();

    expect(channels.map(channel => channel.min)).toEqual([255, 255, 255]);
  });

  it.each(['b-w', 'cmyk', 'rgb16'])('accepts the colour space %s', async colorSpace => {
    const upload = await buildImage().toColourspace(colorSpace).tiff({ compression: 'lzw' }).toBuffer();

    expect(await (await uploadAndDownload(upload)).metadata()).toMatchObject({ format: 'jpeg', width: 40 });
  });

  it.each([
    ['text', 'Dakos, 6.50'],
    ['an empty file', ''],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('refuses %s', async (_description, content) => {
    expect(getFailure(await uploadFile(content))).toBe('422 notAnImage');
  });

  it('refuses a truncated JPEG', async () => {
    const jpeg = await buildImage(1000, 1000).jpeg().toBuffer();

    expect(getFailure(await uploadFile(jpeg.subarray(0, jpeg.length / 2)))).toBe('422 notAnImage');
  });

  it('refuses more than 50 megapixels', async () => {
    const upload = await buildImage(7100, 7100).jpeg({ optimiseCoding: false }).toBuffer();

    expect(getFailure(await uploadFile(upload))).toBe('422 imageTooLarge');
  });

  it('refuses more than 20 MB', async () => {
    expect(getFailure(await uploadFile(Buffer.alloc(MAX_PHOTO_BYTES + 1)))).toBe('413 payloadTooLarge');
  });

  it('answers 400 to a body that is not multipart', async () => {
    expect(getFailure(await editor.post('/editor/photos', { file: 'photo.jpg' }))).toBe('400 badRequest');
  });
});

describe('GET /photos/:id', () => {
  it.each([
    ['width=96', 288, 288],
    ['width=289', 960, 480],
    ['width=961', 1920, 960],
    ['', 1920, 960],
  ])('serves "%s" at %i × %i', async (queryString, width, height) => {
    const image = await uploadAndDownload(await buildImage(2400, 1200).jpeg().toBuffer(), queryString);

    expect(await image.metadata()).toMatchObject({ width, height });
  });

  it('lets any origin display and cache the photo as immutable', async () => {
    const { headers } = await app.inject(await createPhoto(pool));

    expect(headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': expect.stringContaining('immutable'),
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  it('answers 404 to an unknown id', async () => {
    expect(getFailure(await app.inject(`/photos/${randomUUID()}`))).toBe('404 notFound');
  });
});

describe('photo clean-up', () => {
  async function backdatePhotos(dayCount: number) {
    await pool.query('UPDATE photos SET last_used_at = now() - make_interval(days => $1)', [dayCount]);
  }

  async function getStatusCodeAfterCleanup(photoUrl: string) {
    await deleteExpiredData(pool, new Date());
    return (await app.inject(photoUrl)).statusCode;
  }

  it.each([
    [29, 200],
    [31, 404],
  ])('answers for a photo unreferenced for %i days with %i', async (dayCount, statusCode) => {
    const photoUrl = await createPhoto(pool);
    await backdatePhotos(dayCount);

    expect(await getStatusCodeAfterCleanup(photoUrl)).toBe(statusCode);
  });

  it('keeps the old menu image of a draft', async () => {
    const photoUrl = await createPhoto(pool);
    await createRestaurant(pool, { status: 'draft', menuImageUrls: [photoUrl] });
    await backdatePhotos(400);

    expect(await getStatusCodeAfterCleanup(photoUrl)).toBe(200);
  });

  it('counts from the day that a restaurant dropped the photo', async () => {
    const draft = await createRestaurant(pool, { status: 'draft' });
    await backdatePhotos(400);

    await updateRestaurants(pool, [{ ...draft, photoUrls: [] }]);

    expect(await getStatusCodeAfterCleanup(draft.photoUrls[0])).toBe(200);
  });
});
