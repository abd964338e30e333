import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { VoteInputSchema, VoteResultSchema } from '@kerasma/shared/schemas';
import { getVoteResult, setVote } from '../db/repositories/vote.repository';
import { assertRestaurantPublished } from '../services/restaurant.service';
import { DeviceHeadersSchema, getDeviceHash, IdParamsSchema } from './request';

export const voteRoutes: FastifyPluginAsyncTypebox = async app => {
  app.put(
    '/restaurants/:id/vote',
    {
      schema: {
        tags: ['Diner'],
        summary: "Set or clear the device's vote",
        params: IdParamsSchema,
        headers: DeviceHeadersSchema,
        body: VoteInputSchema,
        response: { 200: VoteResultSchema },
      },
    },
    async request => {
      const { id } = request.params;
      const deviceHash = getDeviceHash(request.headers);
      await assertRestaurantPublished(app.pool, id);
      await setVote(app.pool, id, deviceHash, request.body.value);
      return getVoteResult(app.pool, id, deviceHash);
    },
  );
};
