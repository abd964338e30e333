import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createThemedStyles, RADII, SPACING, type IconName } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills the rest of a screen with a centred message. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + SPACING.xxl;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <View style={styles.circle}>
        <Icon name={icon} size={38} color="accent" />
      </View>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {!!message && (
        <AppText color="textMuted" style={styles.message}>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  circle: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentTint,
  },
  title: { marginTop: 20, fontSize: 20, lineHeight: 26, textAlign: 'center' },
  message: { maxWidth: 320, marginTop: SPACING.sm, lineHeight: 22, textAlign: 'center' },
  actions: { minWidth: 240, maxWidth: '100%', gap: 10, marginTop: SPACING.xl },
}));
