import {
  PrintError,
  type PrinterDriver,
  type PrintFailureCause,
} from '../../src/adapters/printers';
import type { KeyValueStorage } from '../../src/adapters/storage';
import { waitForDelay } from '../../src/adapters/timers';
import type { PairedPrinter } from '../../src/domain/printers';
import type { PrintableTicket } from '../../src/domain/tickets';
import type { KitchenPrinter } from '../../src/printing/KitchenPrinter';
import { createPrinterSettingsStore } from '../../src/stores/printerSettingsStore';

export const FAKE_PRINTER: PairedPrinter = {
  connectionType: 'bluetooth',
  printerId: 'printer-1',
  printerName: 'Kitchen printer',
};

/** Stores a pairing in a phone's storage. Call it before the phone's app starts. */
export function pairFakePrinter(storage: KeyValueStorage): void {
  createPrinterSettingsStore(storage).setState({ printer: FAKE_PRINTER });
}

/** Pass it as `Adapters.printerDriver`. Several phones can share one instance. */
export class FakeKitchenPrinter implements KitchenPrinter, PrinterDriver {
  readonly printedTickets: PrintableTicket[] = [];
  /** Counts the calls of `print`, failed ones included. */
  attemptCount = 0;
  testTicketCount = 0;
  /** The delay between a ticket's arrival in `printedTickets` and the resolution of `print`. */
  printDurationMs = 0;
  private failure: PrintError | null = null;

  /** Makes every later job fail with `failureCause`, or succeed if it is null. */
  setFailure(failureCause: PrintFailureCause | null, { mayHavePrinted = false } = {}): void {
    this.failure = failureCause && new PrintError(failureCause, { mayHavePrinted });
  }

  async print(ticket: PrintableTicket): Promise<void> {
    this.attemptCount += 1;
    if (this.failure) throw this.failure;
    this.printedTickets.push(ticket);
    if (this.printDurationMs > 0) await waitForDelay(this.printDurationMs);
  }

  async printTestTicket(): Promise<void> {
    if (this.failure) throw this.failure;
    this.testTicketCount += 1;
  }

  async verifyPrinter(): Promise<void> {
    if (this.failure) throw this.failure;
  }
}
