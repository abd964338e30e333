import { createTextFilter, listAreas, type AreaSummary, type SearchFilter } from '@kerasma/shared';
import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { selectCatalogIndex } from '../../../store/catalog/catalog.selectors';
import { useAppSelector } from '../../../store/hooks';
import { SCREEN_MARGIN, SPACING } from '../../../theme';
import { AppText } from '../../AppText';
import { ListRow } from '../../controls/ListRow';
import { SearchField } from '../../forms/SearchField';
import { Icon } from '../../Icon';
import { Divider } from '../../layout/Divider';
import { List } from '../../layout/List';
import { useScrollReset } from '../useScrollReset';
import { useSearchLabels } from '../useSearchLabels';

// A fixed height keeps the field from moving as the matches change.
const WINDOW_HEIGHT_FRACTION = 0.75;

interface AreaPickerProps {
  filter: SearchFilter;
  allAreasLabel: string;
  onSelect: (summary: AreaSummary | undefined) => void;
}

/** Lists the areas of the selected regions, those with most restaurants first. */
export function AreaPicker(props: AreaPickerProps): ReactElement {
  const { t } = useTranslation();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());

  return (
    <View style={[styles.picker, { height }]}>
      <View style={styles.margins}>
        <SearchField value={text} placeholder={t('search.area.placeholder')} onChangeText={setText} />
      </View>
      <AreaList query={query} {...props} />
    </View>
  );
}

const AreaList = memo(function AreaList({
  query,
  filter,
  allAreasLabel,
  onSelect,
}: AreaPickerProps & { query: string }): ReactElement {
  const { t } = useTranslation();
  const { formatArea, formatAreaDetails } = useSearchLabels();
  const listRef = useScrollReset<AreaSummary>(query);
  const catalogIndex = useAppSelector(selectCatalogIndex);
  const allAreas = useMemo(() => listAreas(catalogIndex, filter.regions), [catalogIndex, filter.regions]);
  // Indexing waits for the first keystroke, because it would delay the sheet's opening.
  const hasQuery = query !== '';
  const findAreas = useMemo(
    () => (hasQuery ? createTextFilter(allAreas, ({ area, areaGreek }) => [area, areaGreek]) : undefined),
    [allAreas, hasQuery],
  );
  const areas = useMemo(() => findAreas?.(query) ?? allAreas, [findAreas, query, allAreas]);

  return (
    <List
      ref={listRef}
      data={areas}
      keyExtractor={({ region, area }) => `${region}/${area}`}
      contentContainerStyle={styles.margins}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        query ? null : (
          <>
            <AreaRow label={allAreasLabel} isSelected={!filter.area} onPress={() => onSelect(undefined)} />
            <Divider />
          </>
        )
      }
      ListEmptyComponent={
        <AppText color="textMuted" style={styles.noMatch}>
          {t('search.area.noMatch')}
        </AppText>
      }
      renderItem={({ item: summary }) => (
        <AreaRow
          label={formatArea(summary)}
          description={formatAreaDetails(summary)}
          isSelected={summary.area === filter.area && summary.region === filter.areaRegion}
          onPress={() => onSelect(summary)}
        />
      )}
    />
  );
});

interface AreaRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

function AreaRow({ isSelected, ...props }: AreaRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      accessory={isSelected ? <Icon name="check" color="accent" /> : null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  picker: { flexShrink: 1, gap: SPACING.xs, paddingTop: SPACING.xs },
  margins: { paddingHorizontal: SCREEN_MARGIN },
  noMatch: { padding: SPACING.xl, textAlign: 'center' },
});
