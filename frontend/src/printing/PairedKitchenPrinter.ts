import type { StoreApi } from 'zustand';
import { PrintError, type PrintContext, type PrinterDriver } from '../adapters/printers';
import type { Restaurant } from '../api/types';
import type { PairedPrinter } from '../domain/printers';
import type { PrintableTicket } from '../domain/tickets';
import type { PrinterSettings } from '../stores/printerSettingsStore';
import type { KitchenPrinter } from './KitchenPrinter';

/** Runs one job at a time, on the printer that is paired when the job starts. */
export class PairedKitchenPrinter implements KitchenPrinter {
  private lastJob = Promise.resolve();

  constructor(
    private readonly driver: PrinterDriver,
    private readonly settingsStore: StoreApi<PrinterSettings>,
    private readonly getRestaurant: () => Restaurant | null,
  ) {}

  print(ticket: PrintableTicket): Promise<void> {
    return this.enqueuePrintJob((context) => this.driver.print(ticket, context));
  }

  printTestTicket(): Promise<void> {
    return this.enqueuePrintJob((context) => this.driver.printTestTicket(context));
  }

  /** Keeps the current pairing if `printer` is unreachable or unsupported. */
  pairPrinter(printer: PairedPrinter): Promise<void> {
    return this.enqueueJob(async () => {
      await this.driver.verifyPrinter(printer);
      this.settingsStore.setState({ printer, lastPrintedAt: null });
    });
  }

  forgetPrinter(): void {
    this.settingsStore.setState({ printer: null, lastPrintedAt: null });
  }

  private enqueuePrintJob(printJob: (context: PrintContext) => Promise<void>): Promise<void> {
    // Read before the job waits: a sign-out clears the restaurant.
    const restaurant = this.getRestaurant();
    return this.enqueueJob(async () => {
      const { printer, paperWidthMm } = this.settingsStore.getState();
      if (!printer || !restaurant) throw new PrintError('noPrinter');
      await printJob({ printer, paperWidthMm, restaurant });
      this.settingsStore.setState({ lastPrintedAt: new Date().toISOString() });
    });
  }

  private enqueueJob(job: () => Promise<void>): Promise<void> {
    this.lastJob = this.lastJob.then(job, job);
    return this.lastJob;
  }
}
