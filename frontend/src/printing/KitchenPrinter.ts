import type { PrintableTicket } from '../domain/tickets';

export interface KitchenPrinter {
  /** Resolves once the printer has the whole ticket. Rejects with a PrintError. */
  print(ticket: PrintableTicket): Promise<void>;
}
