import { test as base, expect, type BrowserContext } from '@playwright/test';
import type { Credentials } from '@ride/core/accounts/account';
import { TEST_INSTANT } from '@ride/core/test/FakeClock';
import { createRider, type TestRider } from '@ride/server/test/factories';
import { startTestServer, type TestServer } from '@ride/server/test/startTestServer';
import { Phone, PHONE_MODEL } from './Phone';

// The browser's own output: failed requests, its software renderer's speed, and a test's init script in a sandboxed frame.
const BROWSER_MESSAGE_PATTERN =
  /Failed to load resource|GL Driver Message|GPU stall|Blocked script execution in 'about:srcdoc'/;

interface PhoneOptions {
  /** Without credentials the phone is signed out. */
  credentials?: Credentials;
  /** en-US selects imperial units. */
  locale?: string;
}

interface TestFixtures {
  /** A new account, with a headless phone for arranging its data. */
  rider: TestRider;
  /** Starts the app on a new phone, at the server's time in London: `await openPhone(rider)`. */
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
}

export const test = base.extend<TestFixtures, { server: TestServer }>({
  server: [
    async ({ browserName: _browserName }, use) => {
      const server = await startTestServer();
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  async rider({ server }, use) {
    await use(await createRider(server));
  },

  async openPhone({ browser, server }, use) {
    const contexts: BrowserContext[] = [];
    const consoleMessages: string[] = [];
    await use(async ({ credentials, locale = 'en-GB' } = {}) => {
      const url = new URL(process.env.PREVIEW_URL ?? '');
      url.search = new URLSearchParams({
        server: server.baseUrl,
        model: PHONE_MODEL,
      }).toString();
      const localStorage = [{ name: 'clockOffsetMs', value: String(server.clock.getNowMs() - Date.now()) }];
      if (credentials) localStorage.push({ name: 'credentials', value: JSON.stringify(credentials) });
      const context = await browser.newContext({
        locale,
        timezoneId: 'Europe/London',
        viewport: { width: 1280, height: 1000 },
        deviceScaleFactor: Number(process.env.SCREEN_SCALE ?? 1),
        storageState: { cookies: [], origins: [{ origin: url.origin, localStorage }] },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleMessages.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()) && !BROWSER_MESSAGE_PATTERN.test(message.text()))
          consoleMessages.push(message.text());
      });
      await page.goto(url.href);
      return new Phone(page);
    });
    await Promise.all(contexts.map((context) => context.close()));
    server.clock.setInstant(TEST_INSTANT);
    expect(consoleMessages, 'console errors and warnings').toEqual([]);
  },
});

export { expect };
