import { api } from './api';

const deviceApi = api.injectEndpoints({
  endpoints: build => ({
    deleteDinerData: build.mutation<null, void>({
      query: () => ({ url: '/devices/me', method: 'DELETE' }),
      invalidatesTags: [
        'RestaurantDetail',
        'Reviews',
        'OwnSuggestions',
        'EditorSuggestions',
        'FlaggedReviews',
      ],
    }),
  }),
});

export const { useDeleteDinerDataMutation } = deviceApi;
