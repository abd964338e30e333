import {
  type DeviceEvent,
  encodeSettings,
  parseSettingsCookie,
  SETTINGS_COOKIE_NAME,
  type SimulatedPosition,
  type SimulatorSettings,
} from '../../dev/preview/simulator';
import { expect, type Locator, type Page } from '@playwright/test';

/** A Friday evening in high season. */
export const DEFAULT_TIME = '2027-07-09T20:30:00+03:00';

const LAUNCH_POLL_INTERVAL_MS = 100;
const LAUNCH_TIMEOUT_MS = 60_000;

export interface LaunchOptions {
  /** `/r/<id>` opens a deep link. */
  path?: string;
  /** An ISO instant. The clock keeps running from it. */
  time?: string;
  colorScheme?: 'light' | 'dark';
  position?: SimulatedPosition;
  /** Starts as if the permission prompt had been answered, so the app has a position without asking. */
  hasRequestedPermission?: boolean;
  isOffline?: boolean;
}

interface PhoneEnvironment {
  previewUrl: string;
  apiUrl: string;
  fontScale: number;
}

/** One simulated phone: a browser context with its own storage, running the preview's app page. */
export class Phone {
  readonly pageErrors: string[] = [];
  private readonly events: DeviceEvent[] = [];
  private isOffline = false;

  private constructor(
    readonly page: Page,
    private readonly environment: PhoneEnvironment,
  ) {}

  static async create(page: Page, environment: PhoneEnvironment): Promise<Phone> {
    const phone = new Phone(page, environment);
    const context = page.context();
    const proxyUrl = new URL('/api', environment.previewUrl).href;

    page.on('pageerror', error => phone.pageErrors.push(error.stack ?? error.message));
    await context.route(`${proxyUrl}/**`, route =>
      phone.isOffline
        ? route.abort('internetdisconnected')
        : route.continue({ url: route.request().url().replace(proxyUrl, environment.apiUrl) }),
    );
    await context.exposeFunction('recordDeviceEvent', (event: DeviceEvent) => phone.events.push(event));
    await context.addInitScript("addEventListener('deviceevent', event => recordDeviceEvent(event.detail))");
    return phone;
  }

  async launch({ path, time = DEFAULT_TIME, colorScheme, ...settings }: LaunchOptions = {}): Promise<void> {
    await this.page.clock.install({ time });
    if (colorScheme) await this.page.emulateMedia({ colorScheme });
    await this.updateSettings({ fontScale: this.environment.fontScale, ...settings });
    await this.restart(path);
  }

  /** A cold start that keeps the phone's storage, clock and settings. */
  async restart(path = '/app'): Promise<void> {
    await this.page.goto(new URL(path, this.environment.previewUrl).href);
    const launchedBody = this.page.locator('body[data-launched]');
    await expect
      .poll(async () => this.pageErrors.length + (await launchedBody.count()), {
        message: 'The app launches or reports an error',
        intervals: [LAUNCH_POLL_INTERVAL_MS],
        timeout: LAUNCH_TIMEOUT_MS,
      })
      .toBeGreaterThan(0);
    expect(this.pageErrors, 'Page errors at launch').toEqual([]);
  }

  async shake(): Promise<void> {
    await this.page.evaluate(() => dispatchEvent(new Event('simulatorshake')));
  }

  async setPosition(position: SimulatedPosition): Promise<void> {
    await this.updateSettings({ position });
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.updateSettings({ isOffline });
  }

  /** Sends the app to the background and brings it back. */
  async returnToForeground(): Promise<void> {
    for (const visibilityState of ['hidden', 'visible']) {
      await this.page.evaluate(value => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, visibilityState);
    }
  }

  async swipeLeft(target: Locator, distancePixels = 140): Promise<void> {
    await target.hover();
    const box = await target.boundingBox();
    if (!box) throw new Error(`The swipe target ${target} has no bounding box`);
    await this.page.mouse.down();
    await this.page.mouse.move(box.x + box.width / 2 - distancePixels, box.y + box.height / 2, { steps: 12 });
    await this.page.mouse.up();
  }

  /** Requests of one kind that the app has made of the phone, oldest first. */
  getEvents<Kind extends DeviceEvent['kind']>(kind: Kind): Extract<DeviceEvent, { kind: Kind }>[] {
    return this.events.filter((event): event is Extract<DeviceEvent, { kind: Kind }> => event.kind === kind);
  }

  getOpenedUrls(): string[] {
    return this.getEvents('openUrl').map(event => event.url);
  }

  private async updateSettings(changes: Partial<SimulatorSettings>): Promise<void> {
    const context = this.page.context();
    const cookieHeader = (await context.cookies()).map(({ name, value }) => `${name}=${value}`).join('; ');
    const settings = { ...parseSettingsCookie(cookieHeader), ...changes };
    this.isOffline = settings.isOffline;
    await context.addCookies([
      { name: SETTINGS_COOKIE_NAME, value: encodeSettings(settings), url: this.environment.previewUrl },
    ]);
    await this.page.evaluate(() => dispatchEvent(new Event('simulatorchange')));
  }
}
