import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useQueueCounts } from '../screens/Editor/useQueueCounts';
import { useSignInOnExpiry } from '../screens/EditorSignIn/useSignInOnExpiry';
import { useAppSelector } from '../store/hooks';
import { selectIsEditor } from '../store/session.slice';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const isEditor = useAppSelector(selectIsEditor);
  const { suggestionCount, flaggedCount } = useQueueCounts();
  useSignInOnExpiry();

  return (
    <Tab.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="DiscoverTab">{() => <TabStack firstScreen="Discover" />}</Tab.Screen>
      <Tab.Screen name="SearchTab">{() => <TabStack firstScreen="Search" />}</Tab.Screen>
      <Tab.Screen name="FavouritesTab">{() => <TabStack firstScreen="Favourites" />}</Tab.Screen>
      {isEditor && (
        <Tab.Screen name="EditorTab" options={{ tabBarBadge: suggestionCount + flaggedCount }}>
          {() => <TabStack firstScreen="Editor" />}
        </Tab.Screen>
      )}
      <Tab.Screen name="MoreTab">{() => <TabStack firstScreen="More" />}</Tab.Screen>
    </Tab.Navigator>
  );
}
