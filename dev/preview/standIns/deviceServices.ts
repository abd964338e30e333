import { version } from '@kerasma/mobile/app.json';
import type { DeviceServices } from '@kerasma/mobile/src/device/DeviceServices';
import { reportDeviceEvent } from '../simulator';
import { Blur } from './Blur';
import { CachedImage } from './CachedImage';
import { DateTimePicker } from './DateTimePicker';
import { ImageViewer } from './ImageViewer';
import { IslandMap } from './map/IslandMap';
import { pickers } from './pickers';
import { accelerometer, location, network } from './sensors';
import { createFileStorage, createKeyValueStorage, downloadBlob } from './storage';
import './standIns.css';

export const deviceServices: DeviceServices = {
  location,
  accelerometer,
  network,
  pickers,
  share: {
    shareLink: async content => reportDeviceEvent({ kind: 'shareLink', ...content }),
    async shareDownload({ url, headers, fileName }) {
      const blob = await downloadBlob(url, { headers });
      Object.assign(document.createElement('a'), {
        href: URL.createObjectURL(blob),
        download: fileName,
      }).click();
      reportDeviceEvent({ kind: 'shareFile', fileName, sizeBytes: blob.size });
    },
  },
  links: {
    openUrl: async url => reportDeviceEvent({ kind: 'openUrl', url }),
    openDirections: async ({ lat, lng }, label) =>
      reportDeviceEvent({ kind: 'openDirections', destination: { lat, lng }, label }),
  },
  keyValueStorage: createKeyValueStorage('kerasma-values'),
  secureStorage: createKeyValueStorage('kerasma-keychain'),
  fileStorage: createFileStorage('kerasma-files'),
  haptics: { trigger: feedback => reportDeviceEvent({ kind: 'haptic', feedback }) },
  system: {
    appVersion: version,
    getPreferredLanguages: () => navigator.languages.map(tag => new Intl.Locale(tag).language),
    hideLaunchScreen: async () => void document.body.setAttribute('data-launched', ''),
    setAppearance(appearance) {
      document.documentElement.style.colorScheme = appearance === 'system' ? '' : appearance;
    },
  },
  components: { Map: IslandMap, CachedImage, ImageViewer, Blur, DateTimePicker },
};
