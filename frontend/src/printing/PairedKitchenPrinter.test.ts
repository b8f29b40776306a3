import { buildRestaurant, SERVICE_TIME } from '../../test/factories';
import { FAKE_PRINTER, FakeKitchenPrinter } from '../../test/fakes/FakeKitchenPrinter';
import { createMemoryStorage } from '../../test/fakes/memoryStorage';
import { buildPrintableTicket } from '../../test/printers/factories';
import { createPrinterSettingsStore } from '../stores/printerSettingsStore';
import { PairedKitchenPrinter } from './PairedKitchenPrinter';

const ticket = buildPrintableTicket();

async function createPairedFixture() {
  const storage = createMemoryStorage();
  const driver = new FakeKitchenPrinter();
  const settingsStore = createPrinterSettingsStore(storage);
  const kitchenPrinter = new PairedKitchenPrinter(driver, settingsStore, buildRestaurant);
  await kitchenPrinter.pairPrinter(FAKE_PRINTER);
  return { driver, kitchenPrinter, settingsStore, storage };
}

it('keeps the pairing after a restart', async () => {
  const { storage } = await createPairedFixture();

  expect(createPrinterSettingsStore(storage).getState().printer).toEqual(FAKE_PRINTER);
});

it('keeps the pairing if pairing another printer fails', async () => {
  const { driver, kitchenPrinter, settingsStore } = await createPairedFixture();
  driver.setFailure('unsupported');

  await expect(
    kitchenPrinter.pairPrinter({ ...FAKE_PRINTER, printerId: 'other' }),
  ).rejects.toThrow();

  expect(settingsStore.getState().printer).toEqual(FAKE_PRINTER);
});

it('rejects with noPrinter if none is paired', async () => {
  const { kitchenPrinter } = await createPairedFixture();

  kitchenPrinter.forgetPrinter();

  await expect(kitchenPrinter.print(ticket)).rejects.toMatchObject({ failureCause: 'noPrinter' });
});

it('starts no job while another is running', async () => {
  const { driver, kitchenPrinter } = await createPairedFixture();
  driver.printDurationMs = 1000;

  void kitchenPrinter.print(ticket);
  void kitchenPrinter.print(ticket);
  await jest.advanceTimersByTimeAsync(999);

  expect(driver.attemptCount).toBe(1);
});

it('runs the job that follows a failed one', async () => {
  const { driver, kitchenPrinter } = await createPairedFixture();
  driver.setFailure('paperOut');
  await expect(kitchenPrinter.print(ticket)).rejects.toThrow();

  driver.setFailure(null);
  await kitchenPrinter.print(ticket);

  expect(driver.printedTickets).toEqual([ticket]);
});

it('records the time of the last print', async () => {
  const { kitchenPrinter, settingsStore } = await createPairedFixture();
  jest.setSystemTime(new Date(SERVICE_TIME));

  await kitchenPrinter.print(ticket);

  expect(settingsStore.getState().lastPrintedAt).toBe(new Date(SERVICE_TIME).toISOString());
});
