import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useBottomInset } from '../../hooks/useBottomInset';
import { SCREEN_MARGIN, SPACING } from '../../theme';

/** Leaves room for a BottomBar and a field's error message between the focused field and the keyboard. */
const KEYBOARD_CLEARANCE = 120;

/** The scrolling body of a screen. It keeps the focused field above the keyboard and ends clear of the tab bar. */
export function ScreenScrollView({
  contentContainerStyle,
  ...props
}: ComponentProps<typeof KeyboardAwareScrollView>): ReactElement {
  const paddingBottom = useBottomInset() + SPACING.lg;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
