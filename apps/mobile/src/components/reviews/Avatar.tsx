import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII } from '../../theme';
import { AppText } from '../AppText';

export const AVATAR_SIZE = 40;

export function Avatar({ name }: { name: string }): ReactElement {
  const styles = useStyles();
  const [initial] = name;

  return (
    <View aria-hidden style={styles.circle}>
      <AppText variant="rowTitle" color="accent" allowFontScaling={false}>
        {initial}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentTint,
  },
}));
