import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { deleteDeviceData } from '../services/device.service';
import { DeviceHeadersSchema, getDeviceHash, NoContentSchema } from './request';

export const deviceRoutes: FastifyPluginAsyncTypebox = async app => {
  app.delete(
    '/devices/me',
    {
      schema: {
        tags: ['Diner'],
        summary: "Delete the device's votes, reviews, flags and suggestions",
        headers: DeviceHeadersSchema,
        response: { 204: NoContentSchema },
      },
    },
    async (request, reply) => {
      await deleteDeviceData(app.pool, getDeviceHash(request.headers), app.getNow());
      return reply.code(204).send(null);
    },
  );
};
