import { type Browser, type BrowserContext, expect, type Page } from '@playwright/test';

import { API_URL_STORAGE_KEY } from '../../dev/preview/preview-controls';
import type { Stack } from '../../dev/stack/temporary-stack';
import { SECURE_STORAGE_PREFIX } from '../../dev/stand-ins/storage';
import {
  type CaptureOptions,
  captureOverlay,
  captureScreen,
  type OverlayOptions,
  setLocale,
} from './capture';
import { NetworkProxy } from './network-proxy';
import {
  expectMediaFrom,
  expectNoAudio,
  getRtcStats,
  type RtcStats,
  type Senders,
} from './rtc-stats';
import type { Schema } from './schema';

const LOAD_TIMEOUT_MS = 90_000;

export interface ClientOptions {
  path?: string;
  locale?: Schema<'Locale'>;
  viewport?: { width: number; height: number };
  /** Required by the methods that cut, restore or measure the client's network. */
  hasNetworkProxy?: boolean;
  /** Runs before the app loads: for init scripts, routes and `context.clock`. */
  beforeLoad?: (context: BrowserContext) => Promise<unknown>;
}

export interface DeviceOptions {
  /** Off by default, because video encoding is the most expensive part of a test. */
  camera?: boolean;
  /** Left as the app sets it by default. */
  microphone?: boolean;
}

/** One phone: the app in a browser context of its own. */
export class Client {
  page!: Page;

  private constructor(
    readonly context: BrowserContext,
    private readonly name: string,
    private locale: Schema<'Locale'>,
    private readonly networkProxy?: NetworkProxy,
  ) {}

  static async open(
    browser: Browser,
    stack: Stack,
    session: Schema<'Session'> | null,
    options: ClientOptions = {},
  ): Promise<Client> {
    const { path = '/', locale = 'en', viewport = { width: 390, height: 844 } } = options;
    const proxy = options.hasNetworkProxy
      ? await NetworkProxy.start(stack.ports.mediaUdp)
      : undefined;
    const localStorage = [{ name: API_URL_STORAGE_KEY, value: stack.apiUrl }];
    if (session) {
      localStorage.push(
        { name: `${SECURE_STORAGE_PREFIX}session`, value: JSON.stringify(session) },
        { name: 'locale', value: locale },
      );
    }
    const context = await browser.newContext({
      baseURL: stack.webUrl,
      viewport,
      locale,
      timezoneId: 'Europe/Kyiv',
      proxy: proxy && { server: proxy.socksUrl },
      storageState: { cookies: [], origins: [{ origin: stack.webUrl, localStorage }] },
    });
    await proxy?.routeMedia(context);
    await options.beforeLoad?.(context);

    const client = new Client(context, session?.user.displayName ?? 'signed out', locale, proxy);
    await client.launch(path);
    return client;
  }

  async close(): Promise<void> {
    await this.context.close();
    this.networkProxy?.close();
  }

  /** Force-closes the app, so that it sends no leave, and opens it again with the same storage. */
  async relaunch(path = '/'): Promise<void> {
    const session = await this.context.newCDPSession(this.page);
    await session.send('Emulation.setScriptExecutionDisabled', { value: true });
    await this.page.close();
    await this.launch(path);
  }

  /** Opens a route without reloading the app. */
  async navigate(path: string): Promise<void> {
    await this.page.evaluate((value) => window.klasnoPreview.navigate(value), path);
  }

  async setLocale(locale: Schema<'Locale'>): Promise<void> {
    this.locale = locale;
    await setLocale(this.page, locale);
  }

  /** Writes screenshots of the current state and checks its accessibility. */
  capture(name: string, options?: CaptureOptions): Promise<void> {
    return captureScreen(this.page, name, this.locale, options);
  }

  /** Opens a confirmation dialog or a snackbar in each language and captures it. */
  captureOverlay(name: string, options: OverlayOptions): Promise<void> {
    return captureOverlay(this.page, name, this.locale, options);
  }

  async enterLobby(lesson: { id: string }, devices: DeviceOptions = {}): Promise<void> {
    const { camera = false, microphone } = devices;
    await this.navigate(`/call/${lesson.id}`);
    await this.setSwitch('lobby-camera', camera);
    if (microphone !== undefined) await this.setSwitch('lobby-microphone', microphone);
  }

  /** Joins through the Lobby. A teacher's client opens the lesson if it is scheduled. */
  async joinLesson(lesson: { id: string }, devices?: DeviceOptions): Promise<void> {
    await this.enterLobby(lesson, devices);
    await this.page.getByTestId('lobby-join').click();
    await this.waitForRoom();
  }

  async waitForRoom(): Promise<void> {
    await expect(this.page.getByTestId('room-screen')).toBeVisible();
  }

  getRtcStats(): Promise<RtcStats> {
    return getRtcStats(this.page);
  }

  expectAudioFrom(senders: Senders): Promise<void> {
    return expectMediaFrom(this.page, 'audio', senders);
  }

  expectNoAudio(): Promise<void> {
    return expectNoAudio(this.page);
  }

  expectVideoFrom(senders: Senders): Promise<void> {
    return expectMediaFrom(this.page, 'video', senders);
  }

  /** Closes every connection, drops all media packets, and reports the device as offline. */
  async cutNetwork(): Promise<void> {
    this.getNetworkProxy().cut();
    await this.context.setOffline(true);
  }

  async restoreNetwork(): Promise<void> {
    this.getNetworkProxy().restore();
    await this.context.setOffline(false);
  }

  blockUdp(): void {
    this.getNetworkProxy().cutUdp();
  }

  /** Returns the bytes that have crossed the client's network so far, in both directions. */
  getTransferredByteCount(): number {
    return this.getNetworkProxy().byteCount;
  }

  private getNetworkProxy(): NetworkProxy {
    if (!this.networkProxy) throw new Error('open the client with hasNetworkProxy: true');
    return this.networkProxy;
  }

  private async launch(path: string): Promise<void> {
    this.page = await this.context.newPage();
    this.page.on('pageerror', (error) => console.error(`[${this.name}] ${error.stack}`));
    await this.page.goto(path, { timeout: LOAD_TIMEOUT_MS });
    await this.page.locator('#root [dir="auto"]').first().waitFor({
      state: 'attached',
      timeout: LOAD_TIMEOUT_MS,
    });
  }

  private async setSwitch(testId: string, isOn: boolean): Promise<void> {
    const control = this.page.getByTestId(testId);
    await expect(control).toBeEnabled();
    if ((await control.getAttribute('aria-checked')) !== String(isOn)) await control.click();
    await expect(control).toHaveAttribute('aria-checked', String(isOn));
  }
}
