import type { ReactElement } from 'react';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Screen } from '../../components/layout/Screen';

export function RestaurantDetailScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="RestaurantDetail" />
    </Screen>
  );
}
