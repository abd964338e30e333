import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { editorRestaurantRoutes } from './editorRestaurant.routes';
import { moderationRoutes } from './moderation.routes';
import { editorPhotoRoutes } from './photo.routes';
import { requireEditorSession, signOutRoutes } from './session.routes';
import { spreadsheetRoutes } from './spreadsheet.routes';
import { editorSuggestionRoutes } from './suggestion.routes';

/** Every route registered here needs an editor session, which is checked before the body is read. */
export const editorRoutes: FastifyPluginAsyncTypebox = async app => {
  app.addHook('onRequest', requireEditorSession);
  app.addHook('onRoute', route => {
    route.schema = { ...route.schema, tags: ['Editor'], security: [{ editorSession: [] }] };
  });

  await app.register(signOutRoutes);
  await app.register(editorRestaurantRoutes);
  await app.register(editorPhotoRoutes);
  await app.register(editorSuggestionRoutes);
  await app.register(moderationRoutes);
  await app.register(spreadsheetRoutes);
};
