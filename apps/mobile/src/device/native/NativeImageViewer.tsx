import { createContext, use } from 'react';
import type { ReactElement } from 'react';
import { Platform, StatusBar } from 'react-native';
import ImageViewing from 'react-native-image-viewing';
import type { ImageViewerProps } from '../DeviceComponents';

const RenderHeaderContext = createContext<ImageViewerProps['renderHeader'] | null>(null);

// The library takes a component type, and would remount an inline one on every render.
function Header({ imageIndex }: { imageIndex: number }): ReactElement | undefined {
  return use(RenderHeaderContext)?.(imageIndex);
}

export function NativeImageViewer({
  isVisible,
  uris,
  initialIndex,
  renderHeader,
  onClose,
}: ImageViewerProps): ReactElement | null {
  // Unmounting resets the library's current index, which it keeps between openings.
  if (!isVisible) return null;

  return (
    <RenderHeaderContext value={renderHeader}>
      <StatusBar barStyle="light-content" />
      <ImageViewing
        visible
        images={uris.map(uri => ({ uri }))}
        imageIndex={initialIndex}
        keyExtractor={(_, index) => String(index)}
        HeaderComponent={Header}
        // On Android the gesture conflicts with paging and zooming.
        swipeToCloseEnabled={Platform.OS === 'ios'}
        onRequestClose={onClose}
      />
    </RenderHeaderContext>
  );
}
