import { FLAG_COUNT_TO_HIDE_REVIEW, type ReviewPage } from '@kerasma/shared';
import { randomUUID } from 'node:crypto';
import type { Scenario } from '../ContractClient';
import { createDiner, flagReview, postReview, publishRestaurant, REVIEW_INPUT, signInEditor } from './steps';

export const REVIEW_SCENARIOS: Record<string, Scenario> = {
  'posting, editing and deleting a review': async client => {
    const { id } = await publishRestaurant(client, await signInEditor(client));
    const diner = createDiner();
    const review = await postReview(client, diner, id, { authorName: '  Ingrid ' });
    await client.sendRequest('PATCH /reviews/:id', {
      ...diner,
      id: review.id,
      data: { ...REVIEW_INPUT, rating: 3 },
    });
    await client.sendRequest('GET /restaurants/:id/reviews', { ...diner, id });
    await client.sendRequest('GET /restaurants/:id', { ...diner, id });
    await client.sendRequest('DELETE /reviews/:id', { ...diner, id: review.id });
    await client.sendRequest('DELETE /reviews/:id', { ...diner, id: review.id });
    await postReview(client, diner, id);
  },

  'an invalid or second review': async client => {
    const { id } = await publishRestaurant(client, await signInEditor(client));
    const diner = createDiner();
    await postReview(client, diner, id, { authorName: 'I', rating: 6, text: 'Short' });
    const review = await postReview(client, diner, id);
    await postReview(client, diner, id);
    await client.sendRequest('PATCH /reviews/:id', {
      ...diner,
      id: review.id,
      data: { ...REVIEW_INPUT, text: '' },
    });
  },

  "changing another device's review": async client => {
    const restaurant = await publishRestaurant(client, await signInEditor(client));
    const { id } = await postReview(client, createDiner(), restaurant.id);
    await client.sendRequest('PATCH /reviews/:id', { ...createDiner(), id, data: REVIEW_INPUT });
    await client.sendRequest('DELETE /reviews/:id', { ...createDiner(), id });
  },

  'paging and summarizing reviews': async client => {
    const { id } = await publishRestaurant(client, await signInEditor(client));
    for (let index = 0; index < 22; index += 1)
      await postReview(client, createDiner(), id, { rating: (index % 5) + 1 });
    const firstPage = await client.sendRequest<ReviewPage>('GET /restaurants/:id/reviews', { id });
    await postReview(client, createDiner(), id);
    await client.sendRequest('GET /restaurants/:id/reviews', {
      id,
      params: { cursor: firstPage.nextCursor },
    });
    await client.sendRequest('GET /restaurants/:id', { id });
  },

  'flags that do not count': async client => {
    const restaurant = await publishRestaurant(client, await signInEditor(client));
    const [author, reader] = [createDiner(), createDiner()];
    const { id } = await postReview(client, author, restaurant.id);
    for (const diner of [author, reader, reader, reader])
      await client.sendRequest('POST /reviews/:id/flag', { ...diner, id });
    await client.sendRequest('POST /reviews/:id/flag', { ...reader, id: randomUUID() });
    await client.sendRequest('GET /restaurants/:id/reviews', { id: restaurant.id });
  },

  'hiding a review by flags and restoring it': async client => {
    const editor = await signInEditor(client);
    const { id } = await publishRestaurant(client, editor);
    const diner = createDiner();
    const review = await postReview(client, diner, id);
    await flagReview(client, review.id, FLAG_COUNT_TO_HIDE_REVIEW + 1);
    await client.sendRequest('GET /restaurants/:id', { ...diner, id });
    await client.sendRequest('GET /editor/reviews', editor);
    await client.sendRequest('POST /editor/reviews/:id/restore', { ...editor, id: review.id });
    await flagReview(client, review.id, FLAG_COUNT_TO_HIDE_REVIEW - 1);
    await client.sendRequest('GET /restaurants/:id/reviews', { id });
  },

  'flagging a restored review again from the same devices': async client => {
    const editor = await signInEditor(client);
    const restaurant = await publishRestaurant(client, editor);
    const { id } = await postReview(client, createDiner(), restaurant.id);
    const readers = Array.from({ length: FLAG_COUNT_TO_HIDE_REVIEW }, createDiner);
    for (const reader of readers) await client.sendRequest('POST /reviews/:id/flag', { ...reader, id });
    await client.sendRequest('POST /editor/reviews/:id/restore', { ...editor, id });
    for (const reader of readers) await client.sendRequest('POST /reviews/:id/flag', { ...reader, id });
    await client.sendRequest('GET /editor/reviews', editor);
  },

  'holding a review with a link and removing it': async client => {
    const editor = await signInEditor(client);
    const { id } = await publishRestaurant(client, editor);
    const diner = createDiner();
    const review = await postReview(client, diner, id, { text: 'Book at https://example.com today' });
    await client.sendRequest('PATCH /reviews/:id', { ...diner, id: review.id, data: REVIEW_INPUT });
    await client.sendRequest('GET /editor/reviews', editor);
    await client.sendRequest('POST /editor/reviews/:id/remove', { ...editor, id: review.id });
    await client.sendRequest('GET /restaurants/:id', { ...diner, id });
    await client.sendRequest('GET /editor/reviews', editor);
  },

  'editing, deleting and reposting a removed review': async client => {
    const editor = await signInEditor(client);
    const { id } = await publishRestaurant(client, editor);
    const diner = createDiner();
    const review = await postReview(client, diner, id);
    await client.sendRequest('POST /editor/reviews/:id/remove', { ...editor, id: review.id });
    await client.sendRequest('PATCH /reviews/:id', { ...diner, id: review.id, data: REVIEW_INPUT });
    await client.sendRequest('DELETE /reviews/:id', { ...diner, id: review.id });
    await client.sendRequest('GET /restaurants/:id', { ...diner, id });
    await postReview(client, diner, id);
  },

  'deleting and reposting a hidden review': async client => {
    const { id } = await publishRestaurant(client, await signInEditor(client));
    const diner = createDiner();
    const review = await postReview(client, diner, id);
    await flagReview(client, review.id, FLAG_COUNT_TO_HIDE_REVIEW);
    await client.sendRequest('DELETE /reviews/:id', { ...diner, id: review.id });
    await postReview(client, diner, id);
  },

  'blocking and unblocking an author': async client => {
    const editor = await signInEditor(client);
    const { id } = await publishRestaurant(client, editor);
    const diner = createDiner();
    const review = await postReview(client, diner, id);
    await client.sendRequest('PUT /editor/blocked-authors/:authorId', { ...editor, id: review.authorId });
    await client.sendRequest('GET /editor/blocked-authors', editor);
    await client.sendRequest('PATCH /reviews/:id', { ...diner, id: review.id, data: REVIEW_INPUT });
    await client.sendRequest('DELETE /devices/me', diner);
    await client.sendRequest('GET /editor/blocked-authors', editor);
    await postReview(client, diner, id);
    await client.sendRequest('DELETE /editor/blocked-authors/:authorId', { ...editor, id: review.authorId });
    await postReview(client, diner, id);
  },
};
