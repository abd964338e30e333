import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, SCREEN_MARGIN } from '../../theme';

export function Divider(): ReactElement {
  return <View style={useStyles().line} />;
}

/** Separates the rows of a list that spans the screen. */
export function ListDivider(): ReactElement {
  const styles = useStyles();
  return <View style={[styles.line, styles.inset]} />;
}

const useStyles = createThemedStyles(colors => ({
  line: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
  inset: { marginHorizontal: SCREEN_MARGIN },
}));
