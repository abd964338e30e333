import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, type IconName } from '../../theme';
import { Icon } from '../Icon';

/** The tinted square at the start of a settings row. */
export function IconTile({
  icon,
  isDestructive = false,
}: {
  icon: IconName;
  isDestructive?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, isDestructive && styles.destructive]}>
      <Icon name={icon} size={15} color={isDestructive ? 'danger' : 'accent'} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
    backgroundColor: colors.accentTint,
  },
  destructive: { backgroundColor: colors.dangerTint },
}));
