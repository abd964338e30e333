import type { ImageViewerProps } from '@kerasma/mobile/src/device/DeviceComponents';
import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { Modal } from 'react-native';

function ImagePager({ uris, initialIndex, renderHeader }: ImageViewerProps): ReactElement {
  const pagerRef = useRef<HTMLDivElement>(null);
  const [imageIndex, setImageIndex] = useState(initialIndex);

  function scrollToImage(index: number, behavior: ScrollBehavior): void {
    pagerRef.current?.scrollTo({ left: index * innerWidth, behavior });
  }
  useLayoutEffect(() => scrollToImage(initialIndex, 'instant'), [initialIndex]);

  return (
    <div className="fill image-viewer">
      <div
        ref={pagerRef}
        className="fill image-pager"
        tabIndex={0}
        onScroll={event => setImageIndex(Math.round(event.currentTarget.scrollLeft / innerWidth))}
      >
        {uris.map((uri, index) => (
          <img
            key={index}
            src={uri}
            alt=""
            draggable={false}
            onError={event => (event.currentTarget.style.visibility = 'hidden')}
          />
        ))}
      </div>
      {imageIndex > 0 && (
        <button
          className="previous"
          aria-label="Previous image"
          onClick={() => scrollToImage(imageIndex - 1, 'smooth')}
        />
      )}
      {imageIndex < uris.length - 1 && (
        <button
          className="next"
          aria-label="Next image"
          onClick={() => scrollToImage(imageIndex + 1, 'smooth')}
        />
      )}
      <div className="image-viewer-header">{renderHeader(imageIndex)}</div>
    </div>
  );
}

export function ImageViewer(props: ImageViewerProps): ReactElement | null {
  if (!props.isVisible) return null;
  return (
    <Modal transparent aria-label="Image viewer" onRequestClose={props.onClose}>
      <ImagePager {...props} />
    </Modal>
  );
}
