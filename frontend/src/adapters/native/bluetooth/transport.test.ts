import { FAKE_PRINTER } from '../../../../test/fakes/FakeKitchenPrinter';
import {
  COVER_OPEN_STATUS,
  PAPER_END_STATUS,
  PAPER_SENSOR_EMPTY_STATUS,
  PAPER_SENSOR_LOW_STATUS,
} from '../../../../test/printers/SimulatedPrinter';
import {
  BLUETOOTH_PERMISSIONS,
  grantPermissions,
  simulateAndroid,
} from '../../../../test/printers/androidPermissions';
import {
  buildPrintableTicket,
  buildPrintContext,
  DEFAULT_TICKET_LINES,
} from '../../../../test/printers/factories';
import { radio, setRadioState } from '../../../../test/printers/simulatedBleModule';
import { EscPosDriver } from '../../../printing/escPos/EscPosDriver';
import { bluetoothTransport } from './transport';

jest.mock('react-native-ble-plx', () =>
  jest.requireActual('../../../../test/printers/simulatedBleModule').loadBleLibrary(),
);

const driver = new EscPosDriver({ bluetooth: bluetoothTransport, network: { connect: jest.fn() } });

/** Returns the error of `job`, or undefined if it succeeds. */
async function runJob(job: Promise<void>): Promise<unknown> {
  const outcome = job.catch((error: unknown) => error);
  await jest.runAllTimersAsync();
  return outcome;
}

function printTicket(): Promise<unknown> {
  return runJob(driver.print(buildPrintableTicket(), buildPrintContext()));
}

function getPrintedTickets(): string[][] {
  return radio.peripheral.printer.getPrintedTickets();
}

beforeEach(() => grantPermissions(BLUETOOTH_PERMISSIONS));
afterEach(() => jest.restoreAllMocks());

describe('services', () => {
  it.each([
    ['18f0', '2af1'],
    ['49535343-fe7d-4ae5-8fa9-9fafd205e455', '49535343-8841-43f4-a8d4-ecbe34729bb3'],
    ['e7810a71-73ae-499d-8c15-faa9aef0c3f2', 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f'],
    ['ff00', 'ff02'],
    ['ffe0', 'ffe1'],
    ['fff0', 'fff2'],
  ])('prints through the service %s', async (serviceUuid, uuid) => {
    radio.peripheral.characteristics = [{ serviceUuid, uuid, properties: ['write'] }];

    await printTicket();

    expect(getPrintedTickets()).toEqual([DEFAULT_TICKET_LINES]);
  });

  it('rejects a device whose only writable characteristic is its name', async () => {
    radio.peripheral.characteristics = [
      { serviceUuid: '1800', uuid: '2a00', properties: ['write'] },
    ];

    const error = await runJob(driver.verifyPrinter(FAKE_PRINTER));

    expect(error).toMatchObject({ failureCause: 'unsupported' });
  });

  it('rejects a bitmap-only printer', async () => {
    radio.peripheral.characteristics.push({
      serviceUuid: 'ae30',
      uuid: 'ae01',
      properties: ['write'],
    });

    const error = await runJob(driver.verifyPrinter(FAKE_PRINTER));

    expect(error).toMatchObject({ failureCause: 'unsupported' });
  });
});

describe('writes', () => {
  it.each([
    [23, 20],
    [64, 61],
    [512, 100],
  ])('limits the payload at an MTU of %i to %i bytes', async (mtu, expectedSize) => {
    radio.peripheral.maxMtu = mtu;

    await printTicket();

    expect(Math.max(...radio.peripheral.payloadSizes)).toBe(expectedSize);
  });

  it('prints if the MTU request fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    radio.peripheral.maxMtu = null;

    await printTicket();

    expect(getPrintedTickets()).toEqual([DEFAULT_TICKET_LINES]);
  });

  it('pauses between writes that have no response', async () => {
    radio.peripheral.characteristics = [
      { serviceUuid: 'ff00', uuid: 'ff02', properties: ['writeWithoutResponse'] },
    ];

    await printTicket();

    expect(getPrintedTickets()).toEqual([DEFAULT_TICKET_LINES]);
  });

  it.each(['disconnect', 'noResponse'] as const)(
    'reports a possible copy after the fault %s in mid-write',
    async (type) => {
      radio.peripheral.writeFault = { type, afterByteCount: 100 };

      expect(await printTicket()).toMatchObject({
        failureCause: 'unreachable',
        mayHavePrinted: true,
      });
    },
  );

  it('reports no possible copy after a disconnect at the status query', async () => {
    radio.peripheral.writeFault = { type: 'disconnect', afterByteCount: 0 };

    expect(await printTicket()).toMatchObject({
      failureCause: 'unreachable',
      mayHavePrinted: false,
    });
  });

  it('reports a disconnect between the last write and the end of printing', async () => {
    setTimeout(() => radio.peripheral.disconnect(), 900);

    expect(await printTicket()).toMatchObject({
      failureCause: 'unreachable',
      mayHavePrinted: true,
    });
  });
});

describe('connection', () => {
  it.each([
    { isReprint: false, expectedCount: 0 },
    { isReprint: true, expectedCount: 1 },
  ])(
    'prints $expectedCount tickets with isReprint $isReprint after a suspension of the app',
    async ({ isReprint, expectedCount }) => {
      const job = driver.print(buildPrintableTicket({}, { isReprint }), buildPrintContext());

      jest.setSystemTime(Date.now() + 60_000);
      await runJob(job);

      expect(getPrintedTickets()).toHaveLength(expectedCount);
    },
  );

  it('disconnects after a job', async () => {
    await printTicket();

    expect(radio.peripheral.isConnected).toBe(false);
  });

  it('disconnects after a failed job', async () => {
    radio.peripheral.printer.offlineStatus = PAPER_END_STATUS;

    await printTicket();

    expect(radio.peripheral.isConnected).toBe(false);
  });

  it('disconnects from an unsupported device', async () => {
    radio.peripheral.characteristics = [];

    await printTicket();

    expect(radio.peripheral.isConnected).toBe(false);
  });

  it('prints as soon as another phone disconnects', async () => {
    radio.peripheral.isConnectedToOtherPhone = true;
    setTimeout(() => (radio.peripheral.isConnectedToOtherPhone = false), 3000);

    await printTicket();

    expect(getPrintedTickets()).toEqual([DEFAULT_TICKET_LINES]);
  });

  it('fails if the printer stays busy', async () => {
    radio.peripheral.isConnectedToOtherPhone = true;

    expect(await printTicket()).toMatchObject({
      failureCause: 'unreachable',
      mayHavePrinted: false,
    });
  });

  it('fails if the printer is off', async () => {
    radio.peripheral.isOn = false;

    expect(await printTicket()).toMatchObject({
      failureCause: 'unreachable',
      mayHavePrinted: false,
    });
  });
});

describe('printer status', () => {
  describe.each([
    ['paperOut', { offlineStatus: PAPER_END_STATUS }],
    ['paperOut', { paperStatus: PAPER_SENSOR_EMPTY_STATUS }],
    ['coverOpen', { offlineStatus: COVER_OPEN_STATUS }],
  ])('%s, reported as %j', (failureCause, status) => {
    beforeEach(() => {
      Object.assign(radio.peripheral.printer, status);
    });

    it('fails the job', async () => {
      expect(await printTicket()).toMatchObject({ failureCause, mayHavePrinted: false });
    });

    it('prevents sending the ticket', async () => {
      await printTicket();

      expect(getPrintedTickets()).toEqual([]);
    });
  });

  it.each([
    ['no status reply', { offlineStatus: null, paperStatus: null }],
    ['an invalid status reply', { offlineStatus: 0xff }],
    ['a low roll', { paperStatus: PAPER_SENSOR_LOW_STATUS }],
  ])('prints despite %s', async (_description, status) => {
    Object.assign(radio.peripheral.printer, status);

    expect(await printTicket()).toBeUndefined();
    expect(getPrintedTickets()).toEqual([DEFAULT_TICKET_LINES]);
  });

  it('reports a roll that ends during the ticket', async () => {
    setTimeout(() => (radio.peripheral.printer.offlineStatus = PAPER_END_STATUS), 500);

    expect(await printTicket()).toMatchObject({ failureCause: 'paperOut', mayHavePrinted: true });
  });
});

describe('phone state', () => {
  it.each([
    ['PoweredOff', 'bluetoothOff'],
    ['Unauthorized', 'permissionDenied'],
  ])('fails in the state %s with %s', async (state, failureCause) => {
    radio.state = state;

    expect(await printTicket()).toMatchObject({ failureCause });
  });

  it('waits until the state is known', async () => {
    radio.state = 'Unknown';
    setTimeout(() => setRadioState('PoweredOn'), 300);

    await printTicket();

    expect(getPrintedTickets()).toEqual([DEFAULT_TICKET_LINES]);
  });

  it('fails without the runtime permissions on Android 12', async () => {
    simulateAndroid(31, []);

    expect(await printTicket()).toMatchObject({ failureCause: 'permissionDenied' });
  });

  it('prints without the location permission on Android 11', async () => {
    simulateAndroid(30, []);

    await printTicket();

    expect(getPrintedTickets()).toEqual([DEFAULT_TICKET_LINES]);
  });
});
