import type { ReactElement } from 'react';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Screen } from '../../components/layout/Screen';

export function WriteReviewScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="WriteReview" />
    </Screen>
  );
}
