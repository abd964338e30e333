import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { EditorSignInScreen } from '../screens/EditorSignIn/EditorSignInScreen';
import { GreekAddressScreen } from '../screens/GreekAddress/GreekAddressScreen';
import { ReportMistakeScreen } from '../screens/ReportMistake/ReportMistakeScreen';
import { RestaurantDetailScreen } from '../screens/RestaurantDetail/RestaurantDetailScreen';
import { RestaurantFormScreen } from '../screens/RestaurantForm/RestaurantFormScreen';
import { RestaurantPreviewScreen } from '../screens/RestaurantPreview/RestaurantPreviewScreen';
import { ReviewGuidelinesScreen } from '../screens/ReviewGuidelines/ReviewGuidelinesScreen';
import { ReviewsScreen } from '../screens/Reviews/ReviewsScreen';
import { SpreadsheetScreen } from '../screens/Spreadsheet/SpreadsheetScreen';
import { SuggestPlaceScreen } from '../screens/SuggestPlace/SuggestPlaceScreen';
import { WriteReviewScreen } from '../screens/WriteReview/WriteReviewScreen';
import { useTheme } from '../theme';
import { LINKING } from './linking';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const { colorScheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const base = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.background } };
  }, [colorScheme, colors]);

  return (
    <NavigationContainer linking={LINKING} theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="RestaurantDetail"
          component={RestaurantDetailScreen}
          getId={({ params }) => params.restaurantId}
        />
        <Stack.Screen name="GreekAddress" component={GreekAddressScreen} />
        <Stack.Screen name="Reviews" component={ReviewsScreen} />
        <Stack.Screen name="WriteReview" component={WriteReviewScreen} />
        <Stack.Screen name="ReviewGuidelines" component={ReviewGuidelinesScreen} />
        <Stack.Screen name="ReportMistake" component={ReportMistakeScreen} />
        <Stack.Screen name="SuggestPlace" component={SuggestPlaceScreen} />
        <Stack.Screen name="EditorSignIn" component={EditorSignInScreen} />
        <Stack.Screen name="RestaurantForm" component={RestaurantFormScreen} />
        <Stack.Screen name="RestaurantPreview" component={RestaurantPreviewScreen} />
        <Stack.Screen name="Spreadsheet" component={SpreadsheetScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
