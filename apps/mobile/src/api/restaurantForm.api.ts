import type { EditorRestaurant, RestaurantContent, RestaurantUpdate, UploadedPhoto } from '@kerasma/shared';
import type { PickedFile } from '../device/DeviceServices';
import { api } from './api';
import { createUploadBody } from './createUploadBody';

export const restaurantFormApi = api.injectEndpoints({
  endpoints: build => ({
    getEditorRestaurant: build.query<EditorRestaurant, string>({
      query: id => ({ url: `/editor/restaurants/${id}` }),
    }),
    createRestaurant: build.mutation<EditorRestaurant, RestaurantContent & { id: string }>({
      query: body => ({ url: '/editor/restaurants', method: 'POST', body }),
      invalidatesTags: ['EditorRestaurants'],
    }),
    updateRestaurant: build.mutation<EditorRestaurant, RestaurantUpdate & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/editor/restaurants/${id}`, method: 'PUT', body }),
      invalidatesTags: ['EditorRestaurants'],
    }),
    deleteRestaurant: build.mutation<null, string>({
      query: id => ({ url: `/editor/restaurants/${id}`, method: 'DELETE' }),
      invalidatesTags: ['EditorRestaurants'],
    }),
    publishRestaurant: build.mutation<EditorRestaurant, string>({
      query: id => ({ url: `/editor/restaurants/${id}/publish`, method: 'POST' }),
      invalidatesTags: ['EditorRestaurants'],
    }),
    unpublishRestaurant: build.mutation<EditorRestaurant, string>({
      query: id => ({ url: `/editor/restaurants/${id}/unpublish`, method: 'POST' }),
      invalidatesTags: ['EditorRestaurants'],
    }),
    uploadPhoto: build.mutation<UploadedPhoto, { file: PickedFile; onProgress: (fraction: number) => void }>({
      query({ file, onProgress }) {
        const body = createUploadBody(file);
        return { url: '/editor/photos', method: 'POST', body, onUploadProgress: onProgress };
      },
    }),
  }),
});

export const { useUploadPhotoMutation } = restaurantFormApi;
