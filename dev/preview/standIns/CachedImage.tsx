import type { CachedImageProps } from '@kerasma/mobile/src/device/DeviceComponents';
import type { ReactElement } from 'react';

export function CachedImage({ uri, onLoad, onError }: CachedImageProps): ReactElement {
  return (
    <img
      key={uri}
      className="fill cached-image"
      src={uri}
      alt=""
      draggable={false}
      onLoad={() => onLoad()}
      onError={() => onError()}
    />
  );
}
