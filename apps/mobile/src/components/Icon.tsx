import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ICONS, useTheme, type ColorName, type IconName } from '../theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or the text beside it carries the label. */
export const Icon = memo(function Icon({ name, size = 16, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={ICONS[name]} size={size} color={colors[color]} />
    </View>
  );
});
