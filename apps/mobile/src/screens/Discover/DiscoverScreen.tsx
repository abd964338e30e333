import type { ReactElement } from 'react';
import { PageTitle } from '../../components/layout/PageTitle';
import { Screen } from '../../components/layout/Screen';

export function DiscoverScreen(): ReactElement {
  return (
    <Screen>
      <PageTitle title="Discover" />
    </Screen>
  );
}
