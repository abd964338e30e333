import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createThemedStyles, SCREEN_MARGIN, SPACING } from '../../theme';

/** Holds a screen's main action above the tab bar or the home bar, and above the keyboard while it is open. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View style={[styles.bar, { paddingBottom: bottomInset + SPACING.md }]}>{children}</View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
