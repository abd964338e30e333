import { FEATURE_LABELS, type Feature } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useLanguage } from '../../../i18n/useLanguage';
import { FEATURE_ICONS, SPACING } from '../../../theme';

export function FeatureList({ features }: { features: Feature[] }): ReactElement {
  const labels = FEATURE_LABELS[useLanguage()];

  return (
    <View role="list" style={styles.list}>
      {features.map(feature => (
        <View key={feature} role="listitem" style={styles.feature}>
          <Icon name={FEATURE_ICONS[feature]} color="accent" />
          <AppText style={styles.label}>{labels[feature]}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 },
  // Two columns. A label that is too long for one takes the whole line.
  feature: {
    minWidth: '50%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingRight: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
