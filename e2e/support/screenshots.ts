import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'screenshots';
// Longer than the app's animations.
const SETTLE_TIME_MS = 500;

export const SMALL_PHONE = {
  viewport: { width: 360, height: 640 },
  insets: { top: 24, bottom: 0 },
};
const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 44, bottom: 20 } };
export const TABLET = { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } };

/** Saves the page as screenshots/NAME.WIDTH-SCHEME.png, for each device and color scheme. */
export async function captureScreen(
  page: Page,
  name: string,
  devices = [SMALL_PHONE, LARGE_PHONE],
): Promise<void> {
  for (const { viewport, insets } of devices) {
    // The viewport comes first: the preview measures its safe-area frame when the insets change.
    await page.setViewportSize(viewport);
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_TIME_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}.${viewport.width}-${colorScheme}.png`,
      });
    }
  }
}

/**
 * Simulates the system's font scale on the text that is rendered now. The result is stricter than
 * a phone: a browser ignores `maxFontSizeMultiplier` and reports a `fontScale` of 1.
 */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.waitForTimeout(SETTLE_TIME_MS);
  await page.locator('[dir="auto"]:not([data-scaled])').evaluateAll((elements, scale) => {
    for (const element of elements) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      if (fontFamily.includes('ionicons')) continue;
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      element.dataset.scaled = 'true';
    }
  }, fontScale);
}
