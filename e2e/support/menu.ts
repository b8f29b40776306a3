import path from 'node:path';
import type { Phone } from './Phone';
import { openMoreRow } from './settings';

export function getMenuCasePath(fileName: string): string {
  return path.join(__dirname, '../../cases/menu-import', fileName);
}

export async function openMenuEditor(phone: Phone): Promise<void> {
  await openMoreRow(phone, 'Menu');
}

/** Starts on the menu editor, and ends on the preview of the import. */
export async function previewMenuFile(phone: Phone, filePath: string): Promise<void> {
  await phone.tapControl('Import menu');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapControl('Choose a file');
  await (await fileChooser).setFiles(filePath);
}

/** Starts and ends on the menu editor. */
export async function importMenuFile(phone: Phone, filePath: string): Promise<void> {
  await previewMenuFile(phone, filePath);
  await phone.tapControl(/^Import \d+ items?$/);
  await phone.getControl('Add category').waitFor();
}
