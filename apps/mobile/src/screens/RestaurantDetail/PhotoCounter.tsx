import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { createThemedStyles, MAX_BAR_FONT_SCALE, RADII } from '../../theme';

export function PhotoCounter({ index, total }: { index: number; total: number }): ReactElement | null {
  const styles = useStyles();
  if (total < 2) return null;
  return (
    <View style={styles.counter}>
      <AppText variant="badge" color="white" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {`${index + 1} / ${total}`}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  counter: {
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.scrim,
  },
}));
