import type { ReactElement } from 'react';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Screen } from '../../components/layout/Screen';

export function ReviewsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Reviews" />
    </Screen>
  );
}
