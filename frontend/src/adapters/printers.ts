import type { Restaurant, Schemas } from '../api/types';
import type { PairedPrinter, PaperWidthMm } from '../domain/printers';
import type { PrintableTicket } from '../domain/tickets';

export type PrintFailureCause = Schemas['PrintFailureCause'];

interface PrintErrorOptions extends ErrorOptions {
  mayHavePrinted?: boolean;
}

export class PrintError extends Error {
  readonly failureCause: PrintFailureCause;
  /** Bytes may have reached the printer, so the next copy must be marked REPRINT. */
  readonly mayHavePrinted: boolean;

  constructor(failureCause: PrintFailureCause, options: PrintErrorOptions = {}) {
    super(`printing failed with the cause ${failureCause}`, options);
    this.failureCause = failureCause;
    this.mayHavePrinted = options.mayHavePrinted ?? false;
  }
}

export interface PrintContext {
  printer: PairedPrinter;
  paperWidthMm: PaperWidthMm;
  restaurant: Restaurant;
}

/** Each method opens one connection to the printer, closes it, and rejects with a PrintError. */
export interface PrinterDriver {
  print(ticket: PrintableTicket, context: PrintContext): Promise<void>;
  printTestTicket(context: PrintContext): Promise<void>;
  /** Resolves if `printer` is reachable and supported. Uses no paper. */
  verifyPrinter(printer: PairedPrinter): Promise<void>;
}
