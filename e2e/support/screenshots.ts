import type { Page } from '@playwright/test';
import { applyNativeTextSizes } from './textLayout';

const OUTPUT_DIRECTORY = 'screenshots';
// Longer than the app's animations.
const SETTLE_TIME_MS = 300;

export const LONGEST_NOTE =
  'No garlic, onion or shallot in anything, the sauce on the side, and please bring it with the starters for the two girls.';

interface Device {
  name: string;
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  fontScale: number;
}

export const SMALL_PHONE: Device = {
  name: '360',
  viewport: { width: 360, height: 640 },
  insets: { top: 24, bottom: 0 },
  fontScale: 1,
};
export const LARGE_TEXT_PHONE: Device = { ...SMALL_PHONE, name: '360-large-text', fontScale: 1.3 };
const LARGE_PHONE: Device = {
  name: '390',
  viewport: { width: 390, height: 844 },
  insets: { top: 44, bottom: 20 },
  fontScale: 1,
};
export const PHONES = [SMALL_PHONE, LARGE_TEXT_PHONE, LARGE_PHONE];
export const TABLET: Device = {
  name: '820',
  viewport: { width: 820, height: 1180 },
  insets: { top: 24, bottom: 20 },
  fontScale: 1,
};

/** Saves the page as screenshots/NAME.DEVICE-SCHEME.png, for each device and color scheme. */
export async function captureScreen(page: Page, name: string, devices = PHONES): Promise<void> {
  for (const device of devices) {
    await emulateDevice(page, device);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_TIME_MS);
      await applyNativeTextSizes(page, device.fontScale);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}.${device.name}-${colorScheme}.png`,
      });
    }
  }
}

async function emulateDevice(page: Page, { viewport, insets, fontScale }: Device): Promise<void> {
  // The viewport comes first: the preview measures its safe-area frame when the insets change.
  await page.setViewportSize(viewport);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // The page of a PDF is not the app, and has no such function.
  await page.evaluate((scale) => globalThis.setDevFontScale?.(scale), fontScale);
  await applyNativeTextSizes(page, fontScale);
  await page.waitForTimeout(SETTLE_TIME_MS);
  await applyNativeTextSizes(page, fontScale);
}
