import { SORT_ORDERS, type SortOrder } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../../theme';
import { AppText } from '../../AppText';
import { SegmentedControl } from '../../controls/SegmentedControl';
import { Touchable } from '../../controls/Touchable';
import { Icon } from '../../Icon';
import { OptionSheet } from '../../sheets/OptionSheet';
import { useSheet } from '../../sheets/useSheet';

const MIN_WIDTH_FOR_ICONS = 360;

const VIEW_MODES = ['list', 'map'] as const;
export type ViewMode = (typeof VIEW_MODES)[number];

interface ResultsToolbarProps {
  resultCount: number;
  sort: SortOrder;
  hasPosition: boolean;
  viewMode: ViewMode;
  onSortChange: (sort: SortOrder) => void;
  onViewModeChange: (viewMode: ViewMode) => void;
}

export function ResultsToolbar({
  resultCount,
  sort,
  hasPosition,
  viewMode,
  onSortChange,
  onViewModeChange,
}: ResultsToolbarProps): ReactElement {
  const { t } = useTranslation();
  const sortSheet = useSheet();
  const hasRoomForIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const sortOrders = SORT_ORDERS.filter(order => hasPosition || order !== 'distance');

  return (
    <View style={styles.toolbar}>
      <Touchable accessibilityHint={t('results.sortHint')} onPress={sortSheet.open} style={styles.summary}>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('restaurant.count', { count: resultCount })}
        </AppText>
        <View style={styles.sort}>
          <AppText variant="captionStrong" color="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t(`results.sorts.${sort}`)}
          </AppText>
          <Icon name="chevronDown" size={10} color="accent" />
        </View>
      </Touchable>
      <SegmentedControl
        segments={VIEW_MODES.map(mode => ({
          value: mode,
          label: t(`results.views.${mode}`),
          icon: hasRoomForIcons ? mode : undefined,
        }))}
        value={viewMode}
        onChange={onViewModeChange}
        style={styles.viewModes}
      />
      <OptionSheet
        controller={sortSheet}
        title={t('results.sortTitle')}
        options={sortOrders.map(order => ({ value: order, label: t(`results.sorts.${order}`) }))}
        selectedValue={sort}
        onSelect={onSortChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 6,
  },
  summary: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingRight: SPACING.sm },
  sort: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  viewModes: { minWidth: '40%' },
});
