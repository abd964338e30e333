import { Platform } from 'react-native';
import Config from 'react-native-config';

/** Returns API_BASE_URL without a trailing slash. */
export function getApiBaseUrl(): string {
  if (!Config.API_BASE_URL) {
    throw new Error('API_BASE_URL is not set. Copy apps/mobile/.env.example to .env and rebuild the app.');
  }
  return Config.API_BASE_URL.replace(/\/$/, '');
}

export function hasMapsApiKey(): boolean {
  return Boolean(Platform.OS === 'ios' ? Config.GOOGLE_MAPS_API_KEY_IOS : Config.GOOGLE_MAPS_API_KEY_ANDROID);
}
