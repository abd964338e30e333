import { FEATURE_LABELS, type Feature } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useLanguage } from '../../../i18n/useLanguage';
import { FEATURE_ICONS, SPACING } from '../../../theme';

/** In points at the default text size. */
const MIN_TWO_COLUMN_WIDTH = 350;

export function FeatureList({ features }: { features: Feature[] }): ReactElement {
  const labels = FEATURE_LABELS[useLanguage()];
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = width / fontScale >= MIN_TWO_COLUMN_WIDTH ? '50%' : '100%';

  return (
    <View role="list" style={styles.list}>
      {features.map(feature => (
        <View key={feature} role="listitem" style={[styles.feature, { width: columnWidth }]}>
          <Icon name={FEATURE_ICONS[feature]} color="accent" />
          <AppText style={styles.label}>{labels[feature]}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 },
  feature: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingRight: SPACING.xs },
  label: { flexShrink: 1 },
});
