import { ApiError } from '../apiError';
import type { ReviewPosition } from '../db/repositories/review.repository';

const CURSOR_PATTERN = /^(\d{1,13})-(\d{1,9})$/;

export function encodeReviewCursor({ createdAt, sequenceNumber }: ReviewPosition): string {
  return `${Date.parse(createdAt)}-${sequenceNumber}`;
}

export function decodeReviewCursor(cursor: string): ReviewPosition {
  const match = CURSOR_PATTERN.exec(cursor);
  if (!match)
    throw new ApiError('badRequest', 'querystring/cursor must be the nextCursor of a previous page');
  return { createdAt: new Date(Number(match[1])).toISOString(), sequenceNumber: Number(match[2]) };
}
