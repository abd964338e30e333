import {
  createContext,
  use,
  useCallback,
  useEffect,
  useId,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, RADII, SCREEN_MARGIN, SHADOWS, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { TextButton } from '../controls/TextButton';

const TOAST_DURATION_MS = 5000;
/** Clears the tab bar, a BottomBar and a sheet's footer. */
const TOAST_BOTTOM_OFFSET = 84;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface OutletState {
  toast?: Toast;
  /** The outlet that was mounted last, which is the one in front. */
  activeOutletId?: string;
  /** Returns a function that unregisters the outlet. */
  registerOutlet?: (outletId: string) => () => void;
}

const OutletContext = createContext<OutletState>({});
const ShowToastContext = createContext<(toast: Toast | undefined) => void>(() => {});

/** Returns a function that shows a brief message, replacing the current one. */
export function useShowToast(): (toast: Toast) => void {
  return use(ShowToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast>();
  const [outletIds, setOutletIds] = useState<string[]>([]);

  const registerOutlet = useCallback((outletId: string) => {
    setOutletIds(ids => [...ids, outletId]);
    return () => setOutletIds(ids => ids.filter(id => id !== outletId));
  }, []);
  const outletState = useMemo(
    () => ({ toast, activeOutletId: outletIds.at(-1), registerOutlet }),
    [toast, outletIds, registerOutlet],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <OutletContext value={outletState}>
        {children}
        <ToastOutlet />
      </OutletContext>
    </ShowToastContext>
  );
}

/** Draws the current toast. A modal covers the provider's outlet, so it renders one of its own. */
export function ToastOutlet(): ReactElement | null {
  const outletId = useId();
  const { toast, activeOutletId, registerOutlet } = use(OutletContext);

  useEffect(() => registerOutlet?.(outletId), [registerOutlet, outletId]);

  return toast && outletId === activeOutletId ? <ToastView key={toast.message} {...toast} /> : null;
}

function ToastView({ message, action }: Toast): ReactElement {
  const setToast = use(ShowToastContext);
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
                setToast(undefined);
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
