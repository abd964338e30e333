import type { EditorRestaurantPage, RestaurantStatus } from '@kerasma/shared';
import { api } from './api';

const PAGE_SIZE = 100;

/** Tags a list whose refetch drops no page, and therefore keeps the scroll position. */
export const SINGLE_PAGE_LIST_TAG = { type: 'EditorRestaurants', id: 'singlePage' } as const;

export interface EditorRestaurantFilter {
  status: RestaurantStatus | undefined;
  query: string;
}

export const { useListEditorRestaurantsInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    listEditorRestaurants: build.infiniteQuery<EditorRestaurantPage, EditorRestaurantFilter, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        refetchCachedPages: false,
        getNextPageParam: (lastPage, _pages, lastOffset) =>
          lastOffset + PAGE_SIZE < lastPage.total ? lastOffset + PAGE_SIZE : undefined,
      },
      query: ({ queryArg, pageParam }) => ({
        url: '/editor/restaurants',
        params: { ...queryArg, limit: PAGE_SIZE, offset: pageParam },
      }),
      providesTags: list => [list && list.pages.length > 1 ? 'EditorRestaurants' : SINGLE_PAGE_LIST_TAG],
    }),
  }),
});
