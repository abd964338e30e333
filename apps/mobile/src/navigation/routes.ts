import type { SearchFilter, SortOrder } from '@kerasma/shared';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

interface RestaurantParams {
  restaurantId: string;
}

/** Screens that keep the tab bar. Any tab's stack can push them. */
export type TabStackParamList = {
  Discover: undefined;
  /** A new `focusRequestId` focuses the text field. */
  Search: { focusRequestId?: number } | undefined;
  Favourites: undefined;
  Editor: undefined;
  More: undefined;
  /** Without `filter`, Results shows and edits the Search tab's own filter. */
  Results: { filter?: SearchFilter; sort?: SortOrder; title?: string } | undefined;
  Nearby: undefined;
  Glossary: undefined;
  Dish: { entryId: string };
  MySuggestions: undefined;
  OfflineGuide: undefined;
  HiddenAuthors: undefined;
  About: undefined;
  Privacy: undefined;
  BlockedAuthors: undefined;
};

export type TabParamList = Record<
  'DiscoverTab' | 'SearchTab' | 'FavouritesTab' | 'EditorTab' | 'MoreTab',
  NavigatorScreenParams<TabStackParamList> | undefined
>;

/** Screens that cover the tab bar. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  RestaurantDetail: RestaurantParams;
  GreekAddress: RestaurantParams;
  Reviews: RestaurantParams;
  WriteReview: RestaurantParams;
  ReviewGuidelines: undefined;
  ReportMistake: RestaurantParams;
  SuggestPlace: { draftId: string } | undefined;
  EditorSignIn: undefined;
  /** Without `restaurantId`, the form creates a restaurant. `note` is a diner's report to act on. */
  RestaurantForm: { restaurantId?: string; note?: string } | undefined;
  RestaurantPreview: { draftKey: string };
  Spreadsheet: undefined;
};

type ScreenParamList = TabStackParamList & RootStackParamList;

export type ScreenProps<Name extends keyof ScreenParamList> = NativeStackScreenProps<ScreenParamList, Name>;

/** An action that a tab's stack cannot handle bubbles to the root stack, so one type covers both. */
export function useAppNavigation(): NativeStackNavigationProp<ScreenParamList> {
  return useNavigation<NativeStackNavigationProp<ScreenParamList>>();
}
