import type { DevPrinterState } from '../../dev/frontend/printer/devPrinterStore';
import type { TicketRow } from '../../frontend/src/printing/ticketRows';
import type { PrinterSettings } from '../../frontend/src/stores/printerSettingsStore';
import type { Phone } from './Phone';
import { openMoreRow } from './settings';

// Each phone has its own stand-in printer, whose state survives a restart of the app.

const PAIRED_SETTINGS: PrinterSettings = {
  printer: { connectionType: 'bluetooth', printerId: 'kitchen', printerName: 'Kitchen printer' },
  paperWidthMm: 80,
  lastPrintedAt: null,
};

/** Pairs the stand-in printer without taps. The app restarts on the Table Map. */
export async function pairPrinter(phone: Phone): Promise<void> {
  await phone.page.evaluate(
    (state) => localStorage.setItem('printerSettings', JSON.stringify({ state, version: 1 })),
    PAIRED_SETTINGS,
  );
  await phone.restartApp();
}

/** For example `{ isOn: false }`, `{ hasPaper: false }` or `{ hasPermission: false }`. */
export async function setPrinterState(
  phone: Phone,
  state: Partial<DevPrinterState>,
): Promise<void> {
  await phone.page.evaluate((changes) => devPrinterStore.setState(changes), state);
}

/** Returns the text of each printed ticket, oldest first, with one line per row. */
export async function readPrintedTickets(phone: Phone): Promise<string[]> {
  const printouts = await phone.page.evaluate(() => devPrinterStore.getState().printouts);
  return printouts.map((rows) => rows.map(formatRow).join('\n'));
}

function formatRow(row: TicketRow): string {
  switch (row.type) {
    case 'text':
      return `${row.prefix ?? ''}${row.text}`;
    case 'columns':
      return `${row.label} ${row.value}`;
    case 'rule':
      return '---';
  }
}

/** Starts on a screen with the tab bar. */
export async function openPrinterScreen(phone: Phone): Promise<void> {
  await openMoreRow(phone, 'Printer');
}
