import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'screenshots';
// Longer than the app's animations.
const SETTLE_TIME_MS = 500;

const SMALL_PHONE = { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } };
const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 44, bottom: 20 } };

/** Saves the page as screenshots/NAME.WIDTH-SCHEME.png, at both sizes and in both color schemes. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const { viewport, insets } of [SMALL_PHONE, LARGE_PHONE]) {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_TIME_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}.${viewport.width}-${colorScheme}.png`,
      });
    }
  }
}
