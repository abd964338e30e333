import { listAreas } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/controls/ListRow';
import { TextButton } from '../../components/controls/TextButton';
import { Banner } from '../../components/feedback/Banner';
import { selectCatalogIndex } from '../../store/catalog/catalog.selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { recentQueriesCleared, selectRecentQueries } from '../../store/search.slice';
import { AreaSection } from './AreaSection';
import { RowSection } from './RowSection';
import type { SearchActions } from './useSearchActions';

const LARGEST_AREA_COUNT = 4;

/** What Search offers before the diner types. */
export function SearchShortcuts({ actions }: { actions: SearchActions }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const recentQueries = useAppSelector(selectRecentQueries);
  const largestAreas = listAreas(useAppSelector(selectCatalogIndex), []).slice(0, LARGEST_AREA_COUNT);

  return (
    <>
      {recentQueries.length === 0 && (
        <Banner
          icon="language"
          tone="accent"
          title={t('search.spellingTip.title')}
          message={t('search.spellingTip.message')}
        />
      )}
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
          <ListRow key={query} icon="history" label={query} onPress={() => actions.searchText(query)} />
        ))}
      </RowSection>
      <AreaSection title={t('search.largestAreas')} areas={largestAreas} onSelect={actions.searchArea} />
    </>
  );
}
