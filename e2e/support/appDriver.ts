import type { Locator, Page, Request } from '@playwright/test';

import { formatMessage, type MessageKey, type MessageValues } from '@/i18n/formatMessage';
import type { Settings } from '@/storage/settings';

interface OpenOptions {
  settings?: Partial<Settings>;
  /** Data by storage key, such as `history/<id>`. */
  storage?: Record<string, unknown>;
}

/** Headless Chromium has no voices. This installs those of a typical Android phone: no Kazakh. */
function installSilentVoices() {
  const voices = [
    ['zh-CN', 'Xiaoxiao'],
    ['zh-CN', 'Yunxi'],
    ['en-US', 'Ava'],
    ['ru-RU', 'Milena'],
  ].map(([lang, name]) => ({ lang, name, voiceURI: `voice.${name}` }));
  const speechSynthesis = {
    getVoices: () => voices,
    cancel: () => undefined,
    speak: (utterance: { onstart: () => void; onend: () => void }) => {
      utterance.onstart();
      setTimeout(() => utterance.onend(), 50);
    },
  };
  Object.defineProperty(window, 'speechSynthesis', { value: speechSynthesis });
  Object.defineProperty(window, 'SpeechSynthesisUtterance', { value: Object });
}

/** Drives the browser preview by message keys, so that a scenario runs in any interface language. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly settings: Partial<Settings>,
    private readonly variantName: string,
  ) {}

  get language() {
    return this.settings.uiLang ?? 'en';
  }

  get kazakhScript() {
    return this.language === 'kk-Arab' ? 'kk-Arab' : 'kk-Cyrl';
  }

  t(key: MessageKey, values?: MessageValues) {
    return formatMessage(this.language, key, values);
  }

  async openRoute(url: string, options: OpenOptions = {}) {
    const storage = { settings: { ...this.settings, ...options.settings }, ...options.storage };
    // A development server would reload the page whenever a file is saved.
    await this.page.routeWebSocket(/./, () => undefined);
    await this.page.addInitScript(installSilentVoices);
    await this.page.addInitScript((entries) => {
      if (localStorage.length > 0) return;
      for (const [key, data] of entries)
        localStorage.setItem(key, JSON.stringify({ version: 1, data }));
    }, Object.entries(storage));
    await this.page.goto(url);
    await this.page.getByRole('button').first().waitFor();
  }

  getControl(name: string, scope: Page | Locator = this.page) {
    return (['button', 'radio', 'switch'] as const)
      .map((role) => scope.getByRole(role, { name, exact: true }))
      .reduce((anyRole, locator) => anyRole.or(locator))
      .last();
  }

  async pressControl(key: MessageKey, values?: MessageValues) {
    await this.getControl(this.t(key, values)).click();
  }

  /** Drags a list row toward its leading edge with a finger, which Playwright has no call for. */
  async swipeRow(row: Locator) {
    await row.waitFor();
    const { y } = (await row.boundingBox())!;
    const stepX = this.language === 'kk-Arab' ? 20 : -20;
    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step < 8; step++) {
      const touchPoints = [{ x: 180 + step * stepX, y: y + 8 }];
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints,
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  /** Answers a server path with this JSON, or with what the function returns for the request. */
  async stubEndpoint(path: string, body: object | ((request: Request) => unknown), status = 200) {
    await this.page.route(`**${path}`, async (route, request) => {
      if (request.isNavigationRequest()) return route.fallback();
      const json = typeof body === 'function' ? await body(request) : body;
      await route.fulfill({ status, json, headers: { 'Access-Control-Allow-Origin': '*' } });
    });
  }

  /** Leaves requests to a server path unanswered, to show a loading state. */
  async stallEndpoint(path: string) {
    await this.stubEndpoint(path, () => new Promise(() => undefined));
  }

  async denyMicrophone() {
    await this.page.evaluate(() => {
      navigator.permissions.query = async () => ({ state: 'denied' }) as PermissionStatus;
      navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Permission denied'));
    });
  }

  async denyCamera() {
    await this.page.evaluate(() => {
      navigator.permissions.query = async () => ({ state: 'denied' }) as PermissionStatus;
    });
  }

  /** Writes screenshots/<variant>/<name>.png. */
  async captureScreen(name: string) {
    await this.page.waitForTimeout(400);
    await this.page.screenshot({ path: `screenshots/${this.variantName}/${name}.png` });
  }
}
