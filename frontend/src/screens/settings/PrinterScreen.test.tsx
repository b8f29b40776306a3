import { screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { changeAppState } from '../../../test/appState';
import { FAKE_PRINTER, pairFakePrinter } from '../../../test/fakes/FakeKitchenPrinter';
import { createFakeAdapters, type FakeAdapters } from '../../../test/fakes/adapters';
import {
  advanceTime,
  enterText,
  navigateToScreen,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import type { NearbyDevice } from '../../domain/printers';
import { SCAN_DURATION_MS } from '../../hooks/printerScan';
import {
  createPrinterSettingsStore,
  type PrinterSettings,
} from '../../stores/printerSettingsStore';

const PRINTER: NearbyDevice = {
  id: 'mtp',
  name: 'MTP-II',
  rssiDbm: -85,
  advertisesPrinterService: true,
};
const SPEAKER: NearbyDevice = {
  id: 'speaker',
  name: 'Speaker',
  rssiDbm: -40,
  advertisesPrinterService: false,
};

// The preset's mock omits an animation's final value, which leaves a screen at opacity 0 on Android.
jest
  .mocked(NativeModules.NativeAnimatedModule.startAnimatingNode)
  .mockImplementation(
    (_id: number, _tag: number, config: { toValue: number }, onEnd: (result: object) => void) =>
      setTimeout(() => onEnd({ finished: true, value: config.toValue }), 16),
  );

let adapters: FakeAdapters;

beforeEach(() => {
  adapters = createFakeAdapters();
  adapters.printerScanner.devices = [PRINTER];
});

async function openPrinterScreen(): Promise<void> {
  await renderApp(adapters);
  await navigateToScreen('Printer', undefined);
}

async function connectNetworkPrinter(address: string): Promise<void> {
  await pressControl(/^Use a network printer/);
  await enterText('IP address', address);
  await pressControl('Connect');
}

function listPairButtonLabels(): string[] {
  return screen
    .getAllByRole('button', { name: /^Pair / })
    .map((button) => button.props.accessibilityLabel);
}

function readSettings(): PrinterSettings {
  return createPrinterSettingsStore(adapters.storage).getState();
}

describe('scanning', () => {
  it('lists a device once if it advertises twice', async () => {
    adapters.printerScanner.devices = [SPEAKER, SPEAKER];

    await openPrinterScreen();

    expect(listPairButtonLabels()).toEqual(['Pair Speaker']);
  });

  it('lists known printers first', async () => {
    adapters.printerScanner.devices = [SPEAKER, PRINTER];

    await openPrinterScreen();

    expect(listPairButtonLabels()).toEqual(['Pair MTP-II', 'Pair Speaker']);
  });

  it('stops after its duration', async () => {
    await openPrinterScreen();

    await advanceTime(SCAN_DURATION_MS);

    expect(adapters.printerScanner.isScanning).toBe(false);
  });

  it('mentions Bluetooth Classic if it finds nothing', async () => {
    adapters.printerScanner.devices = [];
    await openPrinterScreen();

    await advanceTime(SCAN_DURATION_MS);

    expect(screen.getByText(/Bluetooth Classic/)).toBeVisible();
  });

  it('says that Bluetooth is off', async () => {
    adapters.printerScanner.problem = 'bluetoothOff';

    await openPrinterScreen();

    expect(screen.getByText('Bluetooth is off')).toBeVisible();
  });

  it('links to the system settings if the permission is denied', async () => {
    adapters.printerScanner.problem = 'permissionDenied';
    await openPrinterScreen();

    await pressControl('Open settings');

    expect(adapters.printerScanner.openedSettings).toEqual(['permissionDenied']);
  });

  describe('on return from the system settings', () => {
    beforeEach(async () => {
      adapters.printerScanner.problem = 'permissionDenied';
      await openPrinterScreen();
      adapters.printerScanner.problem = null;
      changeAppState('active');
      await advanceTime();
    });

    it('restarts', () => {
      expect(adapters.printerScanner.isScanning).toBe(true);
    });

    it('does not request the permission again', () => {
      expect(adapters.printerScanner.permissionRequestCount).toBe(1);
    });
  });

  it('requests no permission on a phone with a network printer', async () => {
    createPrinterSettingsStore(adapters.storage).setState({
      printer: { connectionType: 'network', printerId: '192.0.2.50', printerName: '192.0.2.50' },
    });

    await openPrinterScreen();

    expect(adapters.printerScanner.permissionRequestCount).toBe(0);
  });
});

describe('pairing', () => {
  it('stores a Bluetooth printer', async () => {
    await openPrinterScreen();

    await pressControl('Pair MTP-II');

    expect(readSettings().printer).toEqual({
      connectionType: 'bluetooth',
      printerId: 'mtp',
      printerName: 'MTP-II',
    });
  });

  it.each([
    ['unsupported', /This device is not supported/],
    ['unreachable', /The printer is off, out of range or busy/],
  ] as const)('explains the failure cause %s', async (failureCause, expectedMessage) => {
    adapters.printerDriver.setFailure(failureCause);
    await openPrinterScreen();

    await pressControl('Pair MTP-II');

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it.each(['192.0.2.50', ' 192,0,2,50 ', '192.000.002.050'])(
    'stores the network address "%s"',
    async (address) => {
      await openPrinterScreen();

      await connectNetworkPrinter(address);

      expect(readSettings().printer).toMatchObject({
        connectionType: 'network',
        printerId: '192.0.2.50',
      });
    },
  );

  it('refuses an incomplete network address', async () => {
    await openPrinterScreen();

    await connectNetworkPrinter('192.0.2');

    expect(screen.getByText('Enter an address such as 192.168.1.50.')).toBeOnTheScreen();
  });

  describe('with an unreachable network printer', () => {
    beforeEach(async () => {
      adapters.printerDriver.setFailure('unreachable');
      await openPrinterScreen();
      await connectNetworkPrinter('192.0.2.50');
    });

    it('shows the error', () => {
      expect(screen.getByText(/No printer answers at this address/)).toBeOnTheScreen();
    });

    it('keeps the address', () => {
      expect(screen.getByLabelText('IP address')).toHaveDisplayValue('192.0.2.50');
    });
  });
});

describe('with a paired printer', () => {
  beforeEach(async () => {
    pairFakePrinter(adapters.storage);
    await openPrinterScreen();
  });

  it('stores the paper width', async () => {
    await pressControl('80 mm');

    expect(readSettings().paperWidthMm).toBe(80);
  });

  it('prints a test ticket', async () => {
    await pressControl('Print a test ticket');

    expect(adapters.printerDriver.testTicketCount).toBe(1);
  });

  it('explains a failed test ticket', async () => {
    adapters.printerDriver.setFailure('paperOut');

    await pressControl('Print a test ticket');

    expect(screen.getByText(/out of paper/)).toBeVisible();
  });

  it('forgets the printer after a confirmation', async () => {
    await pressControl('Forget');
    await pressControl('Forget printer');

    expect(readSettings().printer).toBeNull();
  });
});

it('shows the time since the last print', async () => {
  const lastPrintedAt = new Date(Date.now() - 150_000).toISOString();
  createPrinterSettingsStore(adapters.storage).setState({ printer: FAKE_PRINTER, lastPrintedAt });

  await openPrinterScreen();

  expect(screen.getByText('Printed 2 min ago')).toBeVisible();
});
