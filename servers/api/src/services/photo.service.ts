import { MAX_PHOTO_PIXELS, PHOTO_WIDTHS, type PhotoSize, type UploadedPhoto } from '@kerasma/shared';
import sharp, { type ResizeOptions } from 'sharp';
import { ApiError } from '../apiError';
import type { Database } from '../db/pool';
import { insertPhoto } from '../db/repositories/photo.repository';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif'];
/** Leaves room for a tall menu, and bounds the memory that one photo needs. */
const MAX_HEIGHT_TO_WIDTH_RATIO = 3;

// Each upload is decoded once, so the operation cache would only hold memory.
sharp.cache(false);

function throwNotAnImage(): never {
  throw new ApiError('notAnImage', 'file must be a complete JPEG, PNG, WebP, AVIF, GIF or TIFF image');
}

/** Reads only the header, so an oversized image is refused before it is decoded. */
async function assertAcceptedImage(upload: Buffer): Promise<void> {
  if (upload.length === 0) throwNotAnImage();
  const { format, width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(throwNotAnImage);
  if (!ACCEPTED_FORMATS.includes(format)) throwNotAnImage();
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError(
      'imageTooLarge',
      `file must have at most ${MAX_PHOTO_PIXELS} pixels, received ${width} × ${height}`,
    );
  }
}

function getResizeOptions(width: number): ResizeOptions {
  return { width, height: width * MAX_HEIGHT_TO_WIDTH_RATIO, fit: 'inside', withoutEnlargement: true };
}

async function encodeSizes(upload: Buffer): Promise<Record<PhotoSize, Buffer>> {
  // Cameras write files with harmless warnings, which sharp refuses by default.
  const { data, info } = await sharp(upload, { autoOrient: true, failOn: 'error' })
    .resize(getResizeOptions(PHOTO_WIDTHS.full))
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const image = sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });

  const [thumbnail, card, full] = await Promise.all([
    image
      .clone()
      .resize(PHOTO_WIDTHS.thumbnail, PHOTO_WIDTHS.thumbnail)
      .jpeg({ quality: 76, mozjpeg: true })
      .toBuffer(),
    image.clone().resize(getResizeOptions(PHOTO_WIDTHS.card)).jpeg({ quality: 78, mozjpeg: true }).toBuffer(),
    image.clone().jpeg({ quality: 82, progressive: true }).toBuffer(),
  ]);
  return { thumbnail, card, full };
}

/** Re-encodes an image upright and without metadata, and stores it in every size. */
export async function storePhoto(db: Database, upload: Buffer): Promise<UploadedPhoto> {
  await assertAcceptedImage(upload);
  const files = await encodeSizes(upload).catch(throwNotAnImage);
  return { url: `/photos/${await insertPhoto(db, files)}` };
}

/** Returns the smallest stored size that covers `width`. */
export function selectPhotoSize(width: number): PhotoSize {
  if (width <= PHOTO_WIDTHS.thumbnail) return 'thumbnail';
  return width <= PHOTO_WIDTHS.card ? 'card' : 'full';
}
