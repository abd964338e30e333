import type { ReactElement } from 'react';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Screen } from '../../components/layout/Screen';

export function GreekAddressScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="GreekAddress" />
    </Screen>
  );
}
