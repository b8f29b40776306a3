import { PAPER_END_STATUS } from '../../../test/printers/SimulatedPrinter';
import { LISTENER_HOST, TcpPrinterListener } from '../../../test/printers/TcpPrinterListener';
import {
  buildPrintableTicket,
  buildPrintContext,
  DEFAULT_TICKET_LINES,
} from '../../../test/printers/factories';
import type { PairedPrinter } from '../../domain/printers';
import { EscPosDriver } from '../../printing/escPos/EscPosDriver';
import { createTcpTransport } from './tcpTransport';

// The library implements the API of node:net on native sockets.
jest.mock('react-native-tcp-socket', () => jest.requireActual('node:net'));
jest.useRealTimers();

const printer: PairedPrinter = {
  connectionType: 'network',
  printerId: LISTENER_HOST,
  printerName: LISTENER_HOST,
};

let listener: TcpPrinterListener;
let port: number;

function createDriver(): EscPosDriver {
  return new EscPosDriver({ bluetooth: { connect: jest.fn() }, network: createTcpTransport(port) });
}

function printTicket(tableLabel = 'T1'): Promise<void> {
  return createDriver().print(buildPrintableTicket({ tableLabel }), buildPrintContext({ printer }));
}

async function readPrintedTickets(): Promise<string[][]> {
  await listener.stopListening();
  return listener.printer.getPrintedTickets();
}

beforeEach(async () => {
  listener = new TcpPrinterListener();
  port = await listener.startListening();
});

afterEach(() => listener.stopListening());

it('prints a ticket', async () => {
  await printTicket();

  expect(await readPrintedTickets()).toEqual([DEFAULT_TICKET_LINES]);
});

it('prints the test ticket', async () => {
  await createDriver().printTestTicket(buildPrintContext({ printer }));

  expect(await readPrintedTickets()).toEqual([
    expect.arrayContaining(['2× Pão, crème brûlée, jalapeño']),
  ]);
});

it('prints without a status reply', async () => {
  listener.printer.offlineStatus = null;

  await printTicket();

  expect(await readPrintedTickets()).toEqual([DEFAULT_TICKET_LINES]);
});

it('prints the tickets of three phones that send at once', async () => {
  await Promise.all([printTicket('T1'), printTicket('T2'), printTicket('T3')]);

  const titles = (await readPrintedTickets()).map(([title]) => title);
  expect(titles.sort()).toEqual(['T1', 'T2', 'T3']);
});

it('fails if the printer is out of paper', async () => {
  listener.printer.offlineStatus = PAPER_END_STATUS;

  await expect(printTicket()).rejects.toMatchObject({
    failureCause: 'paperOut',
    mayHavePrinted: false,
  });
});

it('reports a possible copy if the printer disconnects during the ticket', async () => {
  listener.disconnectAfterByteCount = 100;

  await expect(printTicket()).rejects.toMatchObject({
    failureCause: 'unreachable',
    mayHavePrinted: true,
  });
});

it('fails if the connection is refused', async () => {
  await listener.stopListening();

  await expect(printTicket()).rejects.toMatchObject({
    failureCause: 'unreachable',
    mayHavePrinted: false,
  });
});
