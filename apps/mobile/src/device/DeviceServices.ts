import type { AccelerationSample, Coordinates } from '@kerasma/shared';
import type { ColorScheme, DeviceComponents } from './DeviceComponents';

export type Unsubscribe = () => void;

/** `undetermined` means that a request can still show the system prompt. */
export type LocationPermission = 'granted' | 'undetermined' | 'denied';

export type PositionResult =
  | { kind: 'located'; coordinates: Coordinates }
  | { kind: 'denied' }
  | { kind: 'servicesOff' }
  | { kind: 'timedOut' };

export interface LocationService {
  /** Never shows a prompt. */
  checkPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  getPosition(): Promise<PositionResult>;
  /** Opens the app's permission settings, or the system's location switch. */
  openSettings(target: 'permission' | 'services'): Promise<void>;
}

export interface AccelerometerService {
  /** Reports samples in g, gravity included. Reports nothing on a phone without the sensor. */
  subscribe(listener: (sample: AccelerationSample) => void): Unsubscribe;
}

/** Both methods resolve when the user cancels the sheet. */
export interface ShareService {
  shareLink(content: { title: string; message: string; url: string }): Promise<void>;
  /** Downloads `url` to a temporary file and shares it. Rejects with a DownloadError. */
  shareDownload(request: { url: string; headers: Record<string, string>; fileName: string }): Promise<void>;
}

export interface LinkService {
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens the phone's map app with `destination` as the end of a route. */
  openDirections(destination: Coordinates, label: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  /** Displayable by an image component. */
  uri: string;
  sizeBytes?: number;
  /** The value to append to a FormData. */
  formDataPart: unknown;
}

export interface PickerService {
  /** Resolves to an empty array when the user cancels. */
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
  /** Resolves to null when the user cancels. */
  pickSpreadsheet(): Promise<PickedFile | null>;
}

export interface NetworkService {
  /** Calls `listener` with the current status, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface StoredFile {
  fileName: string;
  /** Displayable by an image component. Valid until the app exits. */
  uri: string;
  sizeBytes: number;
}

/** A directory of images that the system neither evicts nor backs up. */
export interface FileStorage {
  listFiles(): Promise<StoredFile[]>;
  /** Stores a complete image or nothing. Rejects with a DownloadError. */
  downloadImage(url: string, fileName: string, signal?: AbortSignal): Promise<StoredFile>;
  removeFile(fileName: string): Promise<void>;
}

export type SecureStorage = Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>;

export interface HapticsService {
  trigger(feedback: 'selection' | 'impact' | 'success' | 'error'): void;
}

export interface SystemService {
  appVersion: string;
  /** ISO 639-1 codes, most preferred first. */
  getPreferredLanguages(): string[];
  hideLaunchScreen(): Promise<void>;
  /** Applies the theme to system views, such as dialogs and the navigation bar. */
  setAppearance(appearance: ColorScheme | 'system'): void;
}

/** Everything that only a phone has. The entry point passes an implementation to App. */
export interface DeviceServices {
  location: LocationService;
  accelerometer: AccelerometerService;
  share: ShareService;
  links: LinkService;
  pickers: PickerService;
  network: NetworkService;
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  secureStorage: SecureStorage;
  haptics: HapticsService;
  system: SystemService;
  components: DeviceComponents;
}
