import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ReviewsPreview({ restaurantId }: { restaurantId: string }): ReactElement {
  return <View testID={restaurantId} />;
}
