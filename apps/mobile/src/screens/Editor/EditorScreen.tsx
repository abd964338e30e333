import type { ReactElement } from 'react';
import { PageTitle } from '../../components/layout/PageTitle';
import { Screen } from '../../components/layout/Screen';

export function EditorScreen(): ReactElement {
  return (
    <Screen>
      <PageTitle title="Editor" />
    </Screen>
  );
}
