import type { DeviceServices } from '../DeviceServices';
import { accelerometer } from './accelerometer';
import { createFileStorage } from './fileStorage';
import { haptics } from './haptics';
import { keyValueStorage } from './keyValueStorage';
import { links } from './links';
import { location } from './location';
import { NativeMap } from './map/NativeMap';
import { NativeBlur } from './NativeBlur';
import { NativeCachedImage } from './NativeCachedImage';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeImageViewer } from './NativeImageViewer';
import { createNetworkService } from './network';
import { pickPhotos } from './photoPicker';
import { secureStorage } from './secureStorage';
import { share } from './share';
import { pickSpreadsheet } from './spreadsheetPicker';
import { system } from './system';

export function createNativeDeviceServices(apiBaseUrl: string): DeviceServices {
  return {
    location,
    accelerometer,
    share,
    links,
    pickers: { pickPhotos, pickSpreadsheet },
    network: createNetworkService(apiBaseUrl),
    keyValueStorage,
    fileStorage: createFileStorage(),
    secureStorage,
    haptics,
    system,
    components: {
      Map: NativeMap,
      CachedImage: NativeCachedImage,
      ImageViewer: NativeImageViewer,
      Blur: NativeBlur,
      DateTimePicker: NativeDateTimePicker,
    },
  };
}
