import type { Coordinates } from '@kerasma/shared';
import type {
  HapticsService,
  LinkService,
  PickedFile,
  PickerService,
  ShareService,
  SystemService,
} from '../../src/device/DeviceServices';
import type { FakeDownloads } from './storage';

type SharedLink = Parameters<ShareService['shareLink']>[0];
type SharedDownload = Parameters<ShareService['shareDownload']>[0];
type HapticFeedback = Parameters<HapticsService['trigger']>[0];

export class FakeShare implements ShareService {
  readonly sharedLinks: SharedLink[] = [];
  readonly sharedDownloads: SharedDownload[] = [];

  constructor(private readonly downloads: FakeDownloads) {}

  shareLink = async (content: SharedLink) => {
    this.sharedLinks.push(content);
  };

  shareDownload = async (request: SharedDownload) => {
    await this.downloads.downloadUrl(request.url);
    this.sharedDownloads.push(request);
  };
}

export class FakeLinks implements LinkService {
  hasHandler = true;
  readonly openedUrls: string[] = [];
  readonly openedDirections: { destination: Coordinates; label: string }[] = [];

  openUrl = async (url: string) => {
    if (!this.hasHandler) throw new Error(`No app handles url ${url}`);
    this.openedUrls.push(url);
  };

  openDirections = async ({ lat, lng }: Coordinates, label: string) => {
    if (!this.hasHandler) throw new Error(`No app handles directions to ${lat},${lng}`);
    this.openedDirections.push({ destination: { lat, lng }, label });
  };
}

export function buildPickedFile(name: string, sizeBytes = 1000): PickedFile {
  return { name, uri: `file:///picked/${name}`, sizeBytes, formDataPart: new File([], name) };
}

/** A pick consumes `nextFiles`. With no files, the user cancels. */
export class FakePickers implements PickerService {
  nextFiles: PickedFile[] = [];

  pickPhotos = async (maxCount: number) => {
    const files = this.nextFiles.slice(0, maxCount);
    this.nextFiles = [];
    return files;
  };

  pickSpreadsheet = async () => (await this.pickPhotos(1))[0] ?? null;
}

export class FakeHaptics implements HapticsService {
  readonly triggered: HapticFeedback[] = [];

  trigger = (feedback: HapticFeedback) => {
    this.triggered.push(feedback);
  };
}

export class FakeSystem implements SystemService {
  appVersion = '1.0.0';
  preferredLanguages = ['en'];
  isLaunchScreenVisible = true;
  appearance = 'system';

  setAppearance = (appearance: string) => {
    this.appearance = appearance;
  };

  getPreferredLanguages = () => this.preferredLanguages;

  hideLaunchScreen = async () => {
    this.isLaunchScreenVisible = false;
  };
}
