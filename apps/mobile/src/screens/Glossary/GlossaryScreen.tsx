import { filterByText, GLOSSARY, GLOSSARY_CATEGORIES, type GlossaryEntry } from '@kerasma/shared';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SearchField } from '../../components/forms/SearchField';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useScrollReset } from '../../components/search/useScrollReset';
import { useBottomInset } from '../../hooks/useBottomInset';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { GlossaryGroup, type GlossaryGroupProps } from './GlossaryGroup';

function getSearchTexts(entry: GlossaryEntry): string[] {
  return [entry.name, entry.nameGreek, ...entry.aliases, entry.description, entry.descriptionGreek];
}

export function GlossaryScreen(): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const listRef = useScrollReset<GlossaryGroupProps>(deferredQuery);

  const groups = useMemo(() => {
    const matches = filterByText(GLOSSARY, deferredQuery, getSearchTexts);
    return GLOSSARY_CATEGORIES.map(category => ({
      category,
      entries: matches.filter(entry => entry.category === category),
    })).filter(group => group.entries.length > 0);
  }, [deferredQuery]);

  return (
    <Screen>
      <ScreenHeader title={t('glossary.title')} />
      <View style={styles.search}>
        <SearchField value={query} placeholder={t('glossary.searchPlaceholder')} onChangeText={setQuery} />
      </View>
      {groups.length > 0 ? (
        <List
          ref={listRef}
          data={groups}
          keyExtractor={group => group.category}
          renderItem={({ item }) => <GlossaryGroup {...item} />}
          contentContainerStyle={{ paddingBottom: bottomInset }}
        />
      ) : (
        <EmptyState icon="search" title={t('glossary.noMatch.title')} message={t('glossary.noMatch.message')}>
          <Button label={t('glossary.noMatch.showAll')} onPress={() => setQuery('')} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
