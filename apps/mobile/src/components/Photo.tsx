import type { PhotoSize } from '@kerasma/shared';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useDeviceServices } from '../device/DeviceServicesContext';
import { usePhotoUri } from '../hooks/usePhotoUri';
import { selectIsOffline } from '../store/catalog/catalog.selectors';
import { useAppSelector } from '../store/hooks';
import { createThemedStyles } from '../theme';
import { Icon } from './Icon';

const FADE_DURATION_MS = 180;

interface PhotoProps {
  /** A path from the API, `/photos/:id`. */
  url: string | undefined;
  size: PhotoSize;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the photo. */
  children?: ReactNode;
}

export function Photo({ url, size, style, children }: PhotoProps): ReactElement {
  const styles = useStyles();
  const uri = usePhotoUri(url, size);
  const isOffline = useAppSelector(selectIsOffline);

  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <FadingImage key={url} uri={uri} size={size} isOffline={isOffline} />
      ) : (
        <Icon name="camera" size={18} color="textMuted" />
      )}
      {children}
    </View>
  );
}

function FadingImage({
  uri,
  size,
  isOffline,
}: {
  uri: string;
  size: PhotoSize;
  isOffline: boolean;
}): ReactElement {
  const styles = useStyles();
  const { CachedImage } = useDeviceServices().components;
  const [failure, setFailure] = useState<{ uri: string; wasOffline: boolean }>();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // A change of the network status loads a failed image again.
  if (failure?.uri === uri && failure.wasOffline === isOffline) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.frame, styles.unavailable]}>
        <Icon name="restaurant" size={size === 'thumbnail' ? 20 : 36} color="accent" />
      </View>
    );
  }
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <CachedImage
        uri={uri}
        onLoad={() => opacity.set(withTiming(1, { duration: FADE_DURATION_MS }))}
        onError={() => setFailure({ uri, wasOffline: isOffline })}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.control,
  },
  unavailable: { backgroundColor: colors.accentTint },
}));
