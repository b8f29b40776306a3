import {
  PrintError,
  type PrintContext,
  type PrinterDriver,
} from '../../../frontend/src/adapters/printers';
import type { KeyValueStorage } from '../../../frontend/src/adapters/storage';
import { waitForDelay } from '../../../frontend/src/adapters/timers';
import type { PairedPrinter } from '../../../frontend/src/domain/printers';
import type { PrintableTicket } from '../../../frontend/src/domain/tickets';
import { buildTestTicketRows, buildTicketRows } from '../../../frontend/src/printing/ticketLayout';
import type { TicketRow } from '../../../frontend/src/printing/ticketRows';
import { UNSUPPORTED_DEVICE_ID } from './devPrinterScanner';
import { createDevPrinterStore, type DevPrinterStore } from './devPrinterStore';

const MAX_PRINTOUT_COUNT = 30;

/** The stand-in for a printer, which neither Expo Go nor a browser can reach. */
export class DevPrinter implements PrinterDriver {
  readonly store: DevPrinterStore;

  constructor(storage: KeyValueStorage) {
    this.store = createDevPrinterStore(storage);
  }

  print(ticket: PrintableTicket, context: PrintContext): Promise<void> {
    return this.printRows(buildTicketRows(ticket, context.restaurant), context.printer);
  }

  printTestTicket(context: PrintContext): Promise<void> {
    return this.printRows(buildTestTicketRows(context, Date.now()), context.printer);
  }

  async verifyPrinter({ connectionType, printerId }: PairedPrinter): Promise<void> {
    const { isOn, isBluetoothOn, hasPermission, connectionDurationMs } = this.store.getState();
    if (connectionDurationMs) await waitForDelay(connectionDurationMs);
    if (connectionType === 'bluetooth' && !hasPermission) throw new PrintError('permissionDenied');
    if (connectionType === 'bluetooth' && !isBluetoothOn) throw new PrintError('bluetoothOff');
    if (!isOn) throw new PrintError('unreachable');
    if (printerId === UNSUPPORTED_DEVICE_ID) throw new PrintError('unsupported');
  }

  private async printRows(rows: TicketRow[], printer: PairedPrinter): Promise<void> {
    await this.verifyPrinter(printer);
    const { hasPaper, printouts, printDurationMs } = this.store.getState();
    if (!hasPaper) throw new PrintError('paperOut');
    this.store.setState({ printouts: [...printouts, rows].slice(-MAX_PRINTOUT_COUNT) });
    await waitForDelay(printDurationMs);
  }
}
