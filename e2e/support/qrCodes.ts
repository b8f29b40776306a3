import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import type { Phone } from './Phone';
import { openMoreRow } from './settings';

export async function openQrCodes(phone: Phone): Promise<void> {
  await openMoreRow(phone, 'Table QR codes');
}

/** Taps Print and returns the browser tab in which the dev entry opens the sheet. */
export async function printQrSheet(phone: Phone): Promise<Page> {
  const [sheet] = await Promise.all([phone.page.waitForEvent('popup'), phone.tapControl('Print')]);
  // The size of an A4 page in CSS pixels.
  await sheet.setViewportSize({ width: 794, height: 1123 });
  await sheet.emulateMedia({ media: 'print' });
  await sheet.getByRole('article').first().waitFor();
  return sheet;
}

export function decodeQrCode(pngBytes: Buffer): string {
  const { data, width, height } = PNG.sync.read(pngBytes);
  const qrCode = jsQR(new Uint8ClampedArray(data), width, height);
  if (!qrCode) throw new Error('pngBytes contains no readable QR code');
  return qrCode.data;
}
