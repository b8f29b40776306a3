import TcpSocket from 'react-native-tcp-socket';
import { PrintError, type PrinterConnection, type PrinterTransport } from '../printers';
import { awaitWithTimeout } from '../timers';

const RAW_PRINT_PORT = 9100;
const CONNECT_TIMEOUT_MS = 5000;
const WRITE_TIMEOUT_MS = 15_000;

export function createTcpTransport(port = RAW_PRINT_PORT): PrinterTransport {
  return { connect: (host, onData) => connectSocket(host, port, onData) };
}

async function connectSocket(
  host: string,
  port: number,
  onData: (bytes: Uint8Array) => void,
): Promise<PrinterConnection> {
  const socket = new TcpSocket.Socket();
  let isOpen = true;
  socket.on('end', () => (isOpen = false));
  socket.on('error', () => (isOpen = false));
  socket.on('data', (data) => {
    if (typeof data !== 'string') onData(data);
  });

  async function runOperation(
    startOperation: (onComplete: (error?: Error) => void) => void,
    timeoutMs: number,
  ): Promise<void> {
    // On Android, a write to a socket that the peer has closed throws a native exception.
    if (!isOpen) throw new PrintError('unreachable');
    const operation = new Promise<void>((resolve, reject) => {
      socket.once('error', reject);
      startOperation((error) => (error ? reject(error) : resolve()));
    });
    try {
      await awaitWithTimeout(operation, timeoutMs);
    } catch (error) {
      socket.destroy();
      throw new PrintError('unreachable', { cause: error });
    }
  }

  await runOperation(
    (onComplete) => socket.connect({ host, port }, onComplete),
    CONNECT_TIMEOUT_MS,
  );
  return {
    write: (bytes) =>
      runOperation((onComplete) => socket.write(bytes, undefined, onComplete), WRITE_TIMEOUT_MS),
    close: async () => void socket.destroy(),
  };
}
