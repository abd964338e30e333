import { buildDirectionsUrl } from '@kerasma/shared';
import { Linking, Platform } from 'react-native';
import type { LinkService } from '../DeviceServices';

export const links: LinkService = {
  openUrl: url => Linking.openURL(url),
  openDirections: (destination, label) =>
    Linking.openURL(buildDirectionsUrl(Platform.OS === 'ios' ? 'ios' : 'android', destination, label)),
};
