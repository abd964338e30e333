import type { Suggestion, SuggestionInput, SuggestionList } from '@kerasma/shared';
import { api } from './api';

export const suggestionsApi = api.injectEndpoints({
  endpoints: build => ({
    listOwnSuggestions: build.query<SuggestionList, void>({
      query: () => ({ url: '/suggestions/mine' }),
      providesTags: ['OwnSuggestions'],
    }),
    sendSuggestion: build.mutation<Suggestion, SuggestionInput>({
      query: body => ({ url: '/suggestions', method: 'POST', body }),
      invalidatesTags: suggestion => (suggestion ? ['OwnSuggestions', 'EditorSuggestions'] : []),
    }),
  }),
});

export const { useListOwnSuggestionsQuery, useSendSuggestionMutation } = suggestionsApi;
