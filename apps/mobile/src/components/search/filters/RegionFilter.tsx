import { REGIONS } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '../../../theme';
import { ListRow } from '../../controls/ListRow';
import { Sheet } from '../../sheets/Sheet';
import { useSheet } from '../../sheets/useSheet';
import { CriterionChip } from '../CriterionChip';
import { setFilterArea, toggleFilterCriterion, type FilterProps } from '../filterEdits';
import { useSearchLabels } from '../useSearchLabels';
import { AreaPicker } from './AreaPicker';
import { RegionMap } from './RegionMap';

// The chips wrap in pairs, so that a narrow screen never leaves one alone on a line.
const REGION_PAIRS = [REGIONS.slice(0, 2), REGIONS.slice(2)];

export function RegionFilter({ filter, onFilterChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatCriterion } = useSearchLabels();
  const areaSheet = useSheet();

  function formatAllAreas(): string {
    const [region, secondRegion] = filter.regions;
    if (!region) return t('search.area.wholeIsland');
    return secondRegion
      ? t('search.area.all')
      : t('search.area.wholeRegion', { region: t(`regions.${region}`) });
  }

  return (
    <View style={styles.card}>
      <RegionMap
        selectedRegions={filter.regions}
        onRegionPress={region => onFilterChange(toggleFilterCriterion(filter, { kind: 'region', region }))}
      />
      <View style={styles.chips}>
        {REGION_PAIRS.map(pair => (
          <View key={pair.join()} style={styles.pair}>
            {pair.map(region => (
              <CriterionChip
                key={region}
                criterion={{ kind: 'region', region }}
                filter={filter}
                onFilterChange={onFilterChange}
                style={styles.chip}
              />
            ))}
          </View>
        ))}
      </View>
      <ListRow
        label={t('search.area.label')}
        value={filter.area ? formatCriterion({ kind: 'area', area: filter.area }) : formatAllAreas()}
        onPress={areaSheet.open}
      />
      <Sheet controller={areaSheet} title={t('search.area.title')} hasOwnList>
        <AreaPicker
          filter={filter}
          allAreasLabel={formatAllAreas()}
          onSelect={summary => {
            onFilterChange(setFilterArea(filter, summary));
            areaSheet.close();
          }}
        />
      </Sheet>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.control,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: SPACING.sm },
  pair: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { flexGrow: 1, paddingHorizontal: SPACING.xs },
}));
