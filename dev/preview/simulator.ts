import type { PositionResult } from '@kerasma/mobile/src/device/DeviceServices';
import type { Coordinates } from '@kerasma/shared';
import { TOWNS } from './towns';

/** With `locating`, the position never arrives. */
export type SimulatedPosition =
  keyof typeof TOWNS | 'offIsland' | 'denied' | 'servicesOff' | 'timedOut' | 'locating' | Coordinates;

/** Kept in a cookie, which the side panel, the app page, the Vite server and the browser tests can all read. */
export interface SimulatorSettings {
  position: SimulatedPosition;
  hasRequestedPermission: boolean;
  isOffline: boolean;
  fontScale: number;
}

/** A request that the app made of the phone. */
export type DeviceEvent =
  | { kind: 'openUrl'; url: string }
  | { kind: 'openDirections'; destination: Coordinates; label: string }
  | { kind: 'openSettings'; target: 'permission' | 'services' }
  | { kind: 'requestPermission' }
  | { kind: 'shareLink'; title: string; message: string; url: string }
  | { kind: 'shareFile'; fileName: string; sizeBytes: number }
  | { kind: 'haptic'; feedback: string };

declare global {
  interface WindowEventMap {
    simulatorchange: Event;
    simulatorshake: Event;
    deviceevent: CustomEvent<DeviceEvent>;
  }
}

export const SETTINGS_COOKIE_NAME = 'kerasmaSimulator';

const ATHENS: Coordinates = { lat: 37.9838, lng: 23.7275 };
const DEFAULT_SETTINGS: SimulatorSettings = {
  position: 'Chania',
  hasRequestedPermission: false,
  isOffline: false,
  fontScale: 1,
};

export function parseSettingsCookie(cookieHeader = ''): SimulatorSettings {
  const value = new URLSearchParams(cookieHeader.replaceAll('; ', '&')).get(SETTINGS_COOKIE_NAME);
  return { ...DEFAULT_SETTINGS, ...JSON.parse(value ?? '{}') };
}

export function encodeSettings(settings: Partial<SimulatorSettings>): string {
  return encodeURIComponent(JSON.stringify(settings));
}

export function readSettings(): SimulatorSettings {
  return parseSettingsCookie(document.cookie);
}

export function updateSettings(changes: Partial<SimulatorSettings>): void {
  document.cookie = `${SETTINGS_COOKIE_NAME}=${encodeSettings({ ...readSettings(), ...changes })}; path=/`;
}

export function getPositionResult(position: Exclude<SimulatedPosition, 'locating'>): PositionResult {
  if (typeof position === 'object') return { kind: 'located', coordinates: position };
  if (position === 'denied' || position === 'servicesOff' || position === 'timedOut')
    return { kind: position };
  return { kind: 'located', coordinates: position === 'offIsland' ? ATHENS : TOWNS[position] };
}

export function reportDeviceEvent(event: DeviceEvent): void {
  window.parent.dispatchEvent(new CustomEvent('deviceevent', { detail: event }));
}
