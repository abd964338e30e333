import type { LinkingOptions } from '@react-navigation/native';
import type { RootStackParamList } from './routes';

export const LINKING: LinkingOptions<RootStackParamList> = {
  // The system delivers only links of the host that the build claims, so any host is accepted here.
  prefixes: ['kerasma://', 'https://*', 'http://*'],
  config: {
    initialRouteName: 'Tabs',
    screens: { RestaurantDetail: 'r/:restaurantId' },
  },
};
