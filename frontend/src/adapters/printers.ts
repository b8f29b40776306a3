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

export function getFailureCause(error: unknown): PrintFailureCause {
  return error instanceof PrintError ? error.failureCause : 'unreachable';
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

export interface PrinterConnection {
  /** Rejects with a PrintError. */
  write(bytes: Uint8Array): Promise<void>;
  /** Never rejects. */
  close(): Promise<void>;
}

/** A byte stream to a printer. */
export interface PrinterTransport {
  /** `onData` receives the bytes that the printer sends. Rejects with a PrintError. */
  connect(printerId: string, onData: (bytes: Uint8Array) => void): Promise<PrinterConnection>;
}
