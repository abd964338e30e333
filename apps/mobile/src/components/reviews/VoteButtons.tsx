import type { ReactElement } from 'react';
import { View } from 'react-native';

export function VoteButtons({ restaurantId }: { restaurantId: string }): ReactElement {
  return <View testID={restaurantId} />;
}
