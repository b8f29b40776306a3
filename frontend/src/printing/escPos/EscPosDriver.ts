import {
  getFailureCause,
  PrintError,
  type PrintContext,
  type PrinterConnection,
  type PrinterDriver,
  type PrinterTransport,
} from '../../adapters/printers';
import { waitForDelay } from '../../adapters/timers';
import { MAX_CONNECTION_DELAY_MS } from '../../domain/printSchedule';
import type { ConnectionType, PairedPrinter } from '../../domain/printers';
import type { PrintableTicket } from '../../domain/tickets';
import { buildTestTicketRows, buildTicketRows } from '../ticketLayout';
import type { TicketRow } from '../ticketRows';
import { StatusReader } from './StatusReader';
import { encodeTicketRows } from './encoder';

// A printer accepts one connection, and refuses others while it prints another phone's ticket.
const BUSY_TIMEOUT_MS = 4500;
const BUSY_RETRY_DELAY_MS = 500;
// An earlier disconnect truncates the ticket.
const DRAIN_DELAY_MS = 1000;

export class EscPosDriver implements PrinterDriver {
  constructor(private readonly transports: Record<ConnectionType, PrinterTransport>) {}

  print(ticket: PrintableTicket, context: PrintContext): Promise<void> {
    // While the printer is busy or the app is suspended, another phone may reprint the ticket.
    const writeDeadline = ticket.isReprint ? Infinity : Date.now() + MAX_CONNECTION_DELAY_MS;
    return this.printRows(buildTicketRows(ticket, context.restaurant), context, writeDeadline);
  }

  printTestTicket(context: PrintContext): Promise<void> {
    return this.printRows(buildTestTicketRows(context, Date.now()), context);
  }

  async verifyPrinter(printer: PairedPrinter): Promise<void> {
    const connection = await this.connectPrinter(printer, new StatusReader());
    await connection.close();
  }

  private async printRows(
    rows: TicketRow[],
    context: PrintContext,
    writeDeadline = Infinity,
  ): Promise<void> {
    const bytes = encodeTicketRows(rows, context.paperWidthMm);
    const statusReader = new StatusReader();
    const connection = await this.connectPrinter(context.printer, statusReader);
    try {
      await statusReader.assertReady(connection);
      if (Date.now() > writeDeadline) throw new PrintError('unreachable');
      await writeTicket(bytes, connection, statusReader);
    } finally {
      await connection.close();
    }
  }

  private async connectPrinter(
    { connectionType, printerId }: PairedPrinter,
    statusReader: StatusReader,
  ): Promise<PrinterConnection> {
    const transport = this.transports[connectionType];
    const deadline = Date.now() + BUSY_TIMEOUT_MS;
    while (true) {
      try {
        return await transport.connect(printerId, (bytes) => statusReader.receiveData(bytes));
      } catch (error) {
        const mayBeBusy = getFailureCause(error) === 'unreachable';
        if (!mayBeBusy || Date.now() >= deadline) throw error;
        await waitForDelay(BUSY_RETRY_DELAY_MS);
      }
    }
  }
}

async function writeTicket(
  bytes: Uint8Array,
  connection: PrinterConnection,
  statusReader: StatusReader,
): Promise<void> {
  try {
    await connection.write(bytes);
    await waitForDelay(DRAIN_DELAY_MS);
    // Detects a roll that ended, or a connection that dropped, while the ticket was printing.
    await statusReader.assertReady(connection);
  } catch (error) {
    throw new PrintError(getFailureCause(error), { mayHavePrinted: true, cause: error });
  }
}
