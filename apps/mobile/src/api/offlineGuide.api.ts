import type { OfflineSizeList } from '@kerasma/shared';
import { api } from './api';

export const { useListOfflineSizesQuery } = api.injectEndpoints({
  endpoints: build => ({
    listOfflineSizes: build.query<OfflineSizeList, void>({
      query: () => ({ url: '/catalog/offline-sizes' }),
    }),
  }),
});
