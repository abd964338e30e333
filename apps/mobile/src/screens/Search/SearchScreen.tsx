import { EMPTY_SEARCH_FILTER } from '@kerasma/shared';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { TextButton } from '../../components/controls/TextButton';
import { CatalogPlaceholder } from '../../components/feedback/CatalogPlaceholder';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { SearchField } from '../../components/forms/SearchField';
import { BottomBar } from '../../components/layout/BottomBar';
import { PageTitle } from '../../components/layout/PageTitle';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { FilterControls } from '../../components/search/filters/FilterControls';
import { useStoredFilter } from '../../components/search/useFilter';
import type { ScreenProps } from '../../navigation/routes';
import { selectRestaurants } from '../../store/catalog/catalog.selectors';
import { useAppSelector } from '../../store/hooks';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { Completions } from './Completions';
import { SearchShortcuts } from './SearchShortcuts';
import { SearchSkeleton } from './SearchSkeleton';
import { useIsTextIndexBuilt } from './useIsTextIndexBuilt';
import { useResultCount } from './useResultCount';
import { useSearchActions } from './useSearchActions';
import { useTypingMode } from './useTypingMode';

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const { filter, onFilterChange } = useStoredFilter();
  const { inputRef, isTyping, startTyping, stopTyping } = useTypingMode(route.params?.focusRequestId);
  const actions = useSearchActions(stopTyping);
  const hasCatalog = useAppSelector(state => selectRestaurants(state).length > 0);
  const isTextIndexBuilt = useIsTextIndexBuilt();
  // A keystroke renders the field first. The search follows in a render that the next keystroke can interrupt.
  const deferredFilter = useDeferredValue(filter);
  const resultCount = useResultCount(deferredFilter, isTextIndexBuilt);
  const submitSearch = (): void => actions.searchText(filter.query);

  function renderContent(): ReactElement {
    const text = deferredFilter.query.trim();
    if (!isTyping) return <FilterControls filter={filter} onFilterChange={onFilterChange} />;
    if (!text) return <SearchShortcuts actions={actions} />;
    if (!isTextIndexBuilt) return <ListSkeleton rowCount={3} thumbnailSize={44} />;
    return <Completions text={text} actions={actions} />;
  }

  return (
    <Screen>
      <PageTitle title={t('search.title')}>
        {isTyping ? (
          <TextButton icon="filters" label={t('search.filters')} onPress={stopTyping} />
        ) : (
          <TextButton label={t('common.reset')} onPress={() => onFilterChange(EMPTY_SEARCH_FILTER)} />
        )}
      </PageTitle>
      <View style={styles.field}>
        <SearchField
          ref={inputRef}
          value={filter.query}
          placeholder={t('search.placeholder')}
          onChangeText={query => onFilterChange({ ...filter, query })}
          onFocus={startTyping}
          onSubmitEditing={submitSearch}
        />
      </View>
      {hasCatalog ? (
        <>
          {/* Each mode starts at its top. */}
          <ScreenScrollView
            key={String(isTyping)}
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.content}
          >
            <OfflineBanner />
            {renderContent()}
          </ScreenScrollView>
          <BottomBar>
            <Button
              label={
                resultCount === undefined
                  ? t('search.showResults')
                  : t('search.showResultsWithCount', { resultCount })
              }
              onPress={submitSearch}
            />
          </BottomBar>
        </>
      ) : (
        <CatalogPlaceholder skeleton={<SearchSkeleton />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  content: { paddingBottom: SPACING.lg },
});
