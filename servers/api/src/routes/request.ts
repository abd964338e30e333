import { IdSchema } from '@kerasma/shared/schemas';
import type { FastifyRequest } from 'fastify';
import { Type } from 'typebox';
import { ApiError } from '../apiError';
import { hashIdentifier } from '../hash';

export const DEFAULT_PAGE_SIZE = 50;

export const OffsetSchema = Type.Integer({ minimum: 0, maximum: Number.MAX_SAFE_INTEGER, default: 0 });
export const IdParamsSchema = Type.Object({ id: IdSchema });
export const DeviceHeadersSchema = Type.Object({ 'x-device-id': IdSchema });
export const OptionalDeviceHeadersSchema = Type.Partial(DeviceHeadersSchema);
export const BinarySchema = Type.Unsafe<Buffer>({ type: 'string', format: 'binary' });
export const NoContentSchema = Type.Null({ description: 'No content' });

/** The hash is all that the server stores of a device id. It is also the `authorId` of reviews. */
export function getDeviceHash(headers: { 'x-device-id': string }): string {
  return hashIdentifier(headers['x-device-id'].toLowerCase());
}

export function findDeviceHash({ 'x-device-id': deviceId }: { 'x-device-id'?: string }): string | undefined {
  return deviceId && getDeviceHash({ 'x-device-id': deviceId });
}

/** Reads the multipart field `file` into memory. */
export async function readUploadedFile(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  try {
    const part = await request.file({ limits: { fileSize: maxBytes } });
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ApiError('payloadTooLarge', `file must have at most ${maxBytes} bytes`);
    }
    throw new ApiError('badRequest', 'body must be complete multipart/form-data');
  }
  throw new ApiError('badRequest', 'body must have the multipart field "file"');
}
