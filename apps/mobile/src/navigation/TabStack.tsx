import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AboutScreen } from '../screens/About/AboutScreen';
import { BlockedAuthorsScreen } from '../screens/BlockedAuthors/BlockedAuthorsScreen';
import { DiscoverScreen } from '../screens/Discover/DiscoverScreen';
import { DishScreen } from '../screens/Dish/DishScreen';
import { EditorScreen } from '../screens/Editor/EditorScreen';
import { FavouritesScreen } from '../screens/Favourites/FavouritesScreen';
import { GlossaryScreen } from '../screens/Glossary/GlossaryScreen';
import { HiddenAuthorsScreen } from '../screens/HiddenAuthors/HiddenAuthorsScreen';
import { MoreScreen } from '../screens/More/MoreScreen';
import { MySuggestionsScreen } from '../screens/MySuggestions/MySuggestionsScreen';
import { NearbyScreen } from '../screens/Nearby/NearbyScreen';
import { OfflineGuideScreen } from '../screens/OfflineGuide/OfflineGuideScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { ResultsScreen } from '../screens/Results/ResultsScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import type { TabStackParamList } from './routes';

const Stack = createNativeStackNavigator<TabStackParamList>();

export function TabStack({ firstScreen }: { firstScreen: keyof TabStackParamList }): ReactElement {
  return (
    <Stack.Navigator initialRouteName={firstScreen} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Discover" component={DiscoverScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Favourites" component={FavouritesScreen} />
      <Stack.Screen name="Editor" component={EditorScreen} />
      <Stack.Screen name="More" component={MoreScreen} />
      <Stack.Screen name="Results" component={ResultsScreen} />
      <Stack.Screen name="Nearby" component={NearbyScreen} />
      <Stack.Screen name="Glossary" component={GlossaryScreen} />
      <Stack.Screen name="Dish" component={DishScreen} />
      <Stack.Screen name="MySuggestions" component={MySuggestionsScreen} />
      <Stack.Screen name="OfflineGuide" component={OfflineGuideScreen} />
      <Stack.Screen name="HiddenAuthors" component={HiddenAuthorsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="BlockedAuthors" component={BlockedAuthorsScreen} />
    </Stack.Navigator>
  );
}
