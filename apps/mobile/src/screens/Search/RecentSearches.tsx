import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/controls/ListRow';
import { TextButton } from '../../components/controls/TextButton';
import { Banner } from '../../components/feedback/Banner';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { recentQueriesCleared, selectRecentQueries } from '../../store/search.slice';
import { RowSection } from './RowSection';

export function RecentSearches({ onSelect }: { onSelect: (query: string) => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const recentQueries = useAppSelector(selectRecentQueries);

  if (recentQueries.length === 0) {
    return (
      <Banner
        icon="language"
        tone="accent"
        title={t('search.spellingTip.title')}
        message={t('search.spellingTip.message')}
      />
    );
  }
  return (
    <RowSection
      title={t('search.recent.title')}
      action={
        <TextButton
          label={t('common.clear')}
          aria-label={t('search.recent.clear')}
          textVariant="captionStrong"
          onPress={() => dispatch(recentQueriesCleared())}
        />
      }
    >
      {recentQueries.map(query => (
        <ListRow key={query} icon="history" label={query} onPress={() => onSelect(query)} />
      ))}
    </RowSection>
  );
}
