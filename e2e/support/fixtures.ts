import { randomUUID } from 'node:crypto';
import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import { TOKEN_KEY } from '../../dev/frontend/browser/storage';
import { ApiSession, postDevRoute } from './ApiSession';
import { GuestPage } from './GuestPage';
import { Phone } from './Phone';
import { PREVIEW_URL } from './environment';
import { createRestaurant } from './restaurants';

interface PhoneOptions extends BrowserContextOptions {
  /** Omit it for a phone that is signed out. */
  session?: ApiSession;
  hasDevPanel?: boolean;
}

/** Each test has its own copy of the demo restaurant in dev/backend. */
interface Fixtures {
  emailDomain: string;
  /** Ana, the manager. */
  managerApi: ApiSession;
  managerPhone: Phone;
  /** Leo, a waiter. */
  waiterApi: ApiSession;
  waiterPhone: Phone;
  /** The manager of a separate restaurant, which has no tables and no menu. */
  emptyRestaurantPhone: Phone;
  launchPhone(options?: PhoneOptions): Promise<Phone>;
  /** Opens the link of a table's QR code in `page`, which no phone shares a context with. */
  scanTable(label: string): Promise<GuestPage>;
}

export const test = baseTest.extend<Fixtures>({
  async emailDomain({}, provide) {
    const { emailDomain } = await postDevRoute<{ emailDomain: string }>('/demo-restaurants');
    await provide(emailDomain);
  },
  managerApi: async ({ emailDomain }, provide) =>
    provide(await ApiSession.signIn(`ana@${emailDomain}`)),
  waiterApi: async ({ emailDomain }, provide) =>
    provide(await ApiSession.signIn(`leo@${emailDomain}`)),
  managerPhone: async ({ launchPhone, managerApi }, provide) =>
    provide(await launchPhone({ session: managerApi })),
  waiterPhone: async ({ launchPhone, waiterApi }, provide) =>
    provide(await launchPhone({ session: waiterApi })),
  emptyRestaurantPhone: async ({ launchPhone }, provide) =>
    provide(await launchPhone({ session: await createRestaurant('Test Bistro', []) })),

  async launchPhone({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async ({ session, hasDevPanel, ...contextOptions } = {}) => {
      const localStorage = [{ name: 'deviceId', value: String(randomUUID()) }];
      if (session) localStorage.push({ name: TOKEN_KEY, value: session.token });
      const storageState = { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
      // Reduced motion stops the pulse of a calling table, which would occupy a CPU core.
      const context = await browser.newContext({
        reducedMotion: 'reduce',
        storageState,
        ...contextOptions,
      });
      contexts.push(context);

      const phone = new Phone(await context.newPage());
      phone.page.on('pageerror', (error) => uncaughtErrors.push(error));
      await phone.launchApp({ hasDevPanel });
      return phone;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
  async scanTable({ page, managerApi }, provide) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(async (label) => {
      await page.goto(await managerApi.fetchCallUrl(label));
      return new GuestPage(page);
    });
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
