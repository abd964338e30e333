import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { RADII, SCREEN_MARGIN, SPACING } from '../../theme';
import { FORM_TABS } from './formTabs';

const FIELD_HEIGHTS = [48, 48, 80, 36, 136, 136];

export function FormSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.form}>
      <View style={styles.tabs}>
        {FORM_TABS.map(tab => (
          <SkeletonBlock key={tab} width="15%" />
        ))}
      </View>
      {FIELD_HEIGHTS.map((height, index) => (
        <View key={index} style={styles.field}>
          <SkeletonBlock width="30%" />
          <SkeletonBlock height={height} radius={RADII.input} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1, gap: SPACING.lg, overflow: 'hidden', paddingHorizontal: SCREEN_MARGIN },
  tabs: { flexDirection: 'row', justifyContent: 'space-around', paddingVertical: SPACING.lg },
  field: { gap: 10 },
});
