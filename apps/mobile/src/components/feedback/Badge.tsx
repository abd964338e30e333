import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { TONES, type Tone } from './tones';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <AppText variant="badge" color={content}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 3, borderRadius: RADII.input },
});
