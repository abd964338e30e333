import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme';

interface ScreenProps {
  children: ReactNode;
  /** Lets a photo run under the status bar. The screen then applies the top inset itself. */
  isEdgeToEdge?: boolean;
}

export function Screen({ children, isEdgeToEdge = false }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.screen, !isEdgeToEdge && { paddingTop: insets.top }]}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
