import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { SimulatedPrinter } from './SimulatedPrinter';

export const LISTENER_HOST = '127.0.0.1';

/** A network printer on a local port. It reads from one client until that client disconnects. */
export class TcpPrinterListener {
  readonly printer = new SimulatedPrinter();
  disconnectAfterByteCount = Infinity;
  private lastSession = Promise.resolve();
  private readonly server = createServer({ pauseOnConnect: true }, (socket) => {
    this.lastSession = this.lastSession.then(() => this.serveClient(socket));
  });

  /** Returns the port. */
  async startListening(): Promise<number> {
    await once(this.server.listen(0, LISTENER_HOST), 'listening');
    return (this.server.address() as AddressInfo).port;
  }

  /** Resolves once every client has disconnected and its bytes have been read. */
  async stopListening(): Promise<void> {
    this.server.close();
    await this.lastSession;
  }

  private serveClient(socket: Socket): Promise<void> {
    socket.on('data', (bytes) => {
      const replies = this.printer.receiveBytes(bytes);
      if (this.printer.receivedBytes.length > this.disconnectAfterByteCount) socket.destroy();
      else socket.write(Uint8Array.from(replies));
    });
    socket.resume();
    return new Promise((resolve) => {
      // A reply to a client that has already disconnected fails.
      socket.on('error', () => resolve());
      socket.on('close', () => resolve());
    });
  }
}
