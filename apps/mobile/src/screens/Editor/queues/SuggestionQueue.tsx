import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListNewSuggestionsQuery } from '../../../api/moderation.api';
import { Queue } from './Queue';
import { SuggestionCard } from './SuggestionCard';

export function SuggestionQueue(): ReactElement {
  const { t } = useTranslation();
  const query = useListNewSuggestionsQuery(undefined, { refetchOnMountOrArgChange: true });

  return (
    <Queue
      query={query}
      emptyState={{
        icon: 'inbox',
        title: t('editor.suggestions.empty.title'),
        message: t('editor.suggestions.empty.message'),
      }}
      renderCard={suggestion => <SuggestionCard suggestion={suggestion} />}
    />
  );
}
