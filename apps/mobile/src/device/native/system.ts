import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getLocales } from 'react-native-localize';
import appJson from '../../../app.json';
import type { SystemService } from '../DeviceServices';

export const system: SystemService = {
  appVersion: appJson.version,
  getPreferredLanguages: () => getLocales().map(locale => locale.languageCode),
  hideLaunchScreen: () => BootSplash.hide({ fade: true }),
  setAppearance: appearance =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
