import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type ImageSourcePropType } from 'react-native';

/** Covers its parent with a decorative picture that ships with the app. */
export function BackgroundImage({ source }: { source: ImageSourcePropType }): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Image source={source} resizeMethod="resize" style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
});
