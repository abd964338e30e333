import type { ReactElement } from 'react';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Screen } from '../../components/layout/Screen';

export function ReviewGuidelinesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="ReviewGuidelines" />
    </Screen>
  );
}
