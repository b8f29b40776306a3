import type { Schemas } from '../api/types';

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
