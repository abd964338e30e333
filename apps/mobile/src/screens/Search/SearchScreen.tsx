import type { ReactElement } from 'react';
import { PageTitle } from '../../components/layout/PageTitle';
import { Screen } from '../../components/layout/Screen';

export function SearchScreen(): ReactElement {
  return (
    <Screen>
      <PageTitle title="Search" />
    </Screen>
  );
}
