import { BlurView } from '@react-native-community/blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { BlurProps } from '../DeviceComponents';

const NEAR_OPAQUE_COLORS = { light: '#FFFFFFF7', dark: '#121212F7' };

export function NativeBlur({ colorScheme }: BlurProps): ReactElement {
  const color = NEAR_OPAQUE_COLORS[colorScheme];

  // react-native.config.js leaves the library unlinked on Android.
  if (Platform.OS === 'android')
    return <View style={[StyleSheet.absoluteFill, { backgroundColor: color }]} />;

  return (
    <BlurView
      blurType={colorScheme === 'dark' ? 'chromeMaterialDark' : 'chromeMaterialLight'}
      blurAmount={24}
      reducedTransparencyFallbackColor={color}
      style={StyleSheet.absoluteFill}
    />
  );
}
