import type { ReactElement } from 'react';
import { PageTitle } from '../../components/layout/PageTitle';
import { Screen } from '../../components/layout/Screen';

export function MoreScreen(): ReactElement {
  return (
    <Screen>
      <PageTitle title="More" />
    </Screen>
  );
}
