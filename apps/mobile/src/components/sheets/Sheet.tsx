import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, RADII, SCREEN_MARGIN, SHADOWS, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../controls/IconButton';
import { ToastOutlet } from '../feedback/Toast';
import type { SheetController } from './useSheet';

const SLIDE_DURATION_MS = 240;

interface SheetProps {
  controller: SheetController;
  title: string;
  /** Leaves the title to screen readers, and the screen behind undimmed. For the map's preview. */
  isCompact?: boolean;
  /** Leaves scrolling and margins to the children. */
  hasOwnList?: boolean;
  /** Stays in view while the body scrolls. */
  footer?: ReactNode;
  /** Reports the sheet's resting frame, in window coordinates. */
  onLayout?: ViewProps['onLayout'];
  children: ReactNode;
}

export function Sheet({
  controller,
  title,
  isCompact = false,
  hasOwnList = false,
  footer,
  onLayout,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const slideDurationMs = useReducedMotion() ? 1 : SLIDE_DURATION_MS;

  return (
    <Modal
      aria-label={title}
      isVisible={controller.isVisible}
      onBackdropPress={controller.close}
      onBackButtonPress={controller.close}
      onSwipeComplete={controller.close}
      onModalHide={controller.handleHidden}
      swipeDirection="down"
      propagateSwipe
      statusBarTranslucent
      animationInTiming={slideDurationMs}
      animationOutTiming={slideDurationMs}
      backdropOpacity={isCompact ? 0 : 0.55}
      // Any other value makes the backdrop flicker on close in react-native-modal 14.
      backdropTransitionOutTiming={1}
      style={styles.modal}
    >
      {/* The modal's `avoidKeyboard` does nothing on Android, where an edge-to-edge window is not resized. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        onLayout={onLayout}
        onAccessibilityEscape={controller.close}
        style={[styles.sheet, { marginTop: insets.top }]}
      >
        <View style={styles.handle} />
        {!isCompact && (
          <View style={styles.header}>
            <AppText role="heading" variant="section" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              label={t('common.close')}
              variant="neutral"
              diameter={32}
              iconSize={15}
              onPress={controller.close}
            />
          </View>
        )}
        {hasOwnList ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false} style={styles.body}>
            {/* Claiming the touch keeps the modal's swipe from blocking the scroll. */}
            <View onStartShouldSetResponder={() => true} style={styles.content}>
              {children}
            </View>
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
        <View style={{ height: insets.bottom + SPACING.md }} />
      </KeyboardAvoidingView>
      <ToastOutlet />
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  modal: { justifyContent: 'flex-end', margin: 0 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.floating,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginTop: 10,
    marginBottom: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SCREEN_MARGIN, paddingRight: 10 },
  title: { flex: 1 },
  body: { flexGrow: 0 },
  content: { paddingTop: SPACING.xs, paddingHorizontal: SCREEN_MARGIN },
  footer: { gap: SPACING.sm, paddingTop: SPACING.lg, paddingHorizontal: SCREEN_MARGIN },
}));
