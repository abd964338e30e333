import type { ReactElement } from 'react';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Screen } from '../../components/layout/Screen';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Privacy" />
    </Screen>
  );
}
