import { decodeTicketTexts } from './escPosDecoder';

const READY_STATUS = 0x12;
export const COVER_OPEN_STATUS = READY_STATUS | 0x04;
export const PAPER_END_STATUS = READY_STATUS | 0x20;
export const PAPER_SENSOR_EMPTY_STATUS = READY_STATUS | 0x60;
export const PAPER_SENSOR_LOW_STATUS = READY_STATUS | 0x0c;

/** The firmware of an ESC/POS printer, behind a Bluetooth peripheral or a TCP listener. */
export class SimulatedPrinter {
  /** The replies to DLE EOT 2 and DLE EOT 4. With null, the printer sends no reply. */
  offlineStatus: number | null = READY_STATUS;
  paperStatus: number | null = READY_STATUS;
  readonly receivedBytes: number[] = [];

  /** Returns the status bytes that `bytes` ask for. */
  receiveBytes(bytes: Uint8Array): number[] {
    const replies: (number | null)[] = [];
    for (const byte of bytes) {
      this.receivedBytes.push(byte);
      const lastBytes = Buffer.from(this.receivedBytes.slice(-3)).toString('hex');
      if (lastBytes === '100402') replies.push(this.offlineStatus);
      if (lastBytes === '100404') replies.push(this.paperStatus);
    }
    return replies.filter((reply) => reply !== null);
  }

  getPrintedTickets(): string[][] {
    return decodeTicketTexts(Uint8Array.from(this.receivedBytes));
  }
}
