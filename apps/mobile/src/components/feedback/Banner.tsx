import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SPACING, useTheme, type IconName } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { TONES, type Tone } from './tones';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
  /** Actions under the message. */
  children?: ReactNode;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'neutral',
  style,
  children,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  const isNeutral = tone === 'neutral';

  return (
    <View role="alert" aria-live="polite" style={[styles.banner, { backgroundColor: colors[fill] }, style]}>
      <Icon name={icon} size={17} color={isNeutral ? 'warning' : content} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={isNeutral ? 'text' : content}>
          {title}
        </AppText>
        {!!message && (
          <AppText variant="caption" color="textMuted">
            {message}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.button,
  },
  texts: { flex: 1 },
});
