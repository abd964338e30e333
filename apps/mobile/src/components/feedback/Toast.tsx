import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, RADII, SCREEN_MARGIN, SHADOWS, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { TextButton } from '../controls/TextButton';

const TOAST_DURATION_MS = 5000;
/** Clears the tab bar and a BottomBar. */
const TOAST_BOTTOM_OFFSET = 84;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const ShowToastContext = createContext<(toast: Toast) => void>(() => {});

/** Returns a function that shows a brief message, replacing the current one. An open sheet covers it. */
export function useShowToast(): (toast: Toast) => void {
  return use(ShowToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast>();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && <ToastView key={toast.message} toast={toast} onDismiss={() => setToast(undefined)} />}
    </ShowToastContext>
  );
}

function ToastView({
  toast: { message, action },
  onDismiss,
}: {
  toast: Toast;
  onDismiss: () => void;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.anchor, { bottom: insets.bottom + TOAST_BOTTOM_OFFSET }]}>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Animated.View role="alert" entering={FadeInDown.duration(180)} style={styles.toast}>
          <AppText color="white" style={styles.message}>
            {message}
          </AppText>
          {action && (
            <TextButton
              label={action.label}
              color="toastAction"
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
            />
          )}
        </Animated.View>
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  anchor: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.button,
    backgroundColor: colors.toast,
    boxShadow: SHADOWS.floating,
  },
  message: { flex: 1, paddingVertical: 14 },
}));
