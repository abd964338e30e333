import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HEADER_HEIGHT, MAX_BAR_FONT_SCALE, SCREEN_MARGIN, SPACING } from '../../theme';
import { AppText } from '../AppText';

/** The large title of a tab's first screen, with its actions as children. */
export function PageTitle({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.bar}>
      <AppText
        role="heading"
        variant="pageTitle"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
  },
  title: { flexGrow: 1 },
});
