import type { Review, ReviewInput } from '@kerasma/shared';
import type { FastifyInstance } from 'fastify';
import { createDinerClient, sendConcurrently, type TestClient } from './client';

export const REVIEW_INPUT: ReviewInput = {
  authorName: 'Ingrid',
  rating: 5,
  text: 'The best octopus of our trip.',
};

export async function postReview(
  diner: TestClient,
  restaurantId: string,
  overrides: Partial<ReviewInput> = {},
): Promise<Review> {
  const response = await diner.post(`/restaurants/${restaurantId}/reviews`, {
    ...REVIEW_INPUT,
    ...overrides,
  });
  if (response.statusCode !== 201) throw new Error(`Expected 201, received ${response.body}`);
  return response.json();
}

export async function flagFromNewDevices(
  app: FastifyInstance,
  reviewId: string,
  deviceCount: number,
): Promise<void> {
  await sendConcurrently(deviceCount, () => createDinerClient(app).post(`/reviews/${reviewId}/flag`));
}

export async function listVisibleReviews(app: FastifyInstance, restaurantId: string): Promise<Review[]> {
  return (await app.inject(`/restaurants/${restaurantId}/reviews`)).json().items;
}
