import { PrintError, type PrinterConnection } from '../../adapters/printers';
import { waitForDelay } from '../../adapters/timers';

const REPLY_TIMEOUT_MS = 500;
// DLE EOT 2 and DLE EOT 4.
const OFFLINE_STATUS_QUERY = Uint8Array.of(0x10, 0x04, 0x02);
const PAPER_STATUS_QUERY = Uint8Array.of(0x10, 0x04, 0x04);
const FIXED_BITS_MASK = 0x93;
const FIXED_BITS = 0x12;
const COVER_OPEN_MASK = 0x04;
const PAPER_END_MASK = 0x20;
const PAPER_OUT_MASK = 0x60;

/** Queries a printer's real-time status. Pass it the data that the connection receives. */
export class StatusReader {
  private resolveReply?: (statusByte: number) => void;

  receiveData(bytes: Uint8Array): void {
    // Some Bluetooth modules also send flow control packets, which are longer than a status reply.
    const [statusByte] = bytes;
    if (statusByte === undefined || bytes.length > 1) return;
    if ((statusByte & FIXED_BITS_MASK) === FIXED_BITS) this.resolveReply?.(statusByte);
  }

  /** Rejects if the printer reports a problem. A printer that sends no valid reply counts as ready. */
  async assertReady(connection: PrinterConnection): Promise<void> {
    const offlineStatus = await this.queryStatus(connection, OFFLINE_STATUS_QUERY);
    if (offlineStatus === null) return;
    if (offlineStatus & COVER_OPEN_MASK) throw new PrintError('coverOpen');
    if (offlineStatus & PAPER_END_MASK) throw new PrintError('paperOut');

    const paperStatus = await this.queryStatus(connection, PAPER_STATUS_QUERY);
    if (paperStatus !== null && paperStatus & PAPER_OUT_MASK) throw new PrintError('paperOut');
  }

  private async queryStatus(
    connection: PrinterConnection,
    query: Uint8Array,
  ): Promise<number | null> {
    // The reply can arrive before the write resolves.
    const reply = new Promise<number>((resolve) => (this.resolveReply = resolve));
    await connection.write(query);
    return Promise.race([reply, waitForDelay(REPLY_TIMEOUT_MS).then(() => null)]);
  }
}
