import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { RootStackParamList } from './routes';

export const LINKING: LinkingOptions<RootStackParamList> = {
  // The system delivers only links of the host that the build claims, so any host is accepted here.
  prefixes: ['kerasma://', 'https://*', 'http://*'],
  // The default times out after 150 ms, so a slow cold start would lose the link.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    initialRouteName: 'Tabs',
    screens: { RestaurantDetail: 'r/:restaurantId' },
  },
};
