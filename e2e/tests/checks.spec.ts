import type { Phone } from '../support/Phone';
import { expect, test } from '../support/fixtures';
import { pairPrinter, readPrintedTickets } from '../support/printer';

const CHECK_PRINTED_AMBER = 'rgb(247, 168, 35)';

async function printCheck(phone: Phone, tableLabel: string): Promise<void> {
  await phone.tapTile(tableLabel);
  await phone.tapControl('Print check');
  await phone.getText('Preview').waitFor();
  await phone.tapControl('Print check');
  await phone.getText('Preview').waitFor({ state: 'hidden' });
}

test.describe('printing the check on a paired printer', () => {
  test.beforeEach(async ({ waiterPhone }) => {
    await pairPrinter(waiterPhone);
    await printCheck(waiterPhone, 'T1');
  });

  test('prints the totals', async ({ waiterPhone }) => {
    await expect
      .poll(() => readPrintedTickets(waiterPhone))
      .toEqual([expect.stringContaining('Total $68.20\n---\nPer guest (3) $22.73')]);
  });

  test('takes 3 taps', async ({ waiterPhone }) => {
    await expect.poll(() => readPrintedTickets(waiterPhone)).toHaveLength(1);
    expect(waiterPhone.tapCount).toBe(3);
  });
});

test.describe('a check that is confirmed offline', () => {
  test.beforeEach(async ({ waiterPhone }) => {
    await pairPrinter(waiterPhone);
    await waiterPhone.disconnectServerAfterCaching();
    await printCheck(waiterPhone, 'T1');
  });

  test('prints', async ({ waiterPhone }) => {
    await expect.poll(() => readPrintedTickets(waiterPhone)).toHaveLength(1);
  });

  test('turns the table amber', async ({ waiterPhone }) => {
    await waiterPhone.tapControl('Back');

    await expect(waiterPhone.getTile('T1')).toHaveCSS('background-color', CHECK_PRINTED_AMBER);
  });
});

test('a phone without a printer uses the print dialog', async ({ waiterPhone }) => {
  const popupEvent = waiterPhone.page.waitForEvent('popup');

  await printCheck(waiterPhone, 'T1');

  await expect((await popupEvent).getByRole('row', { name: 'Total $68.20' })).toBeVisible();
});

test('the print dialog marks the check as printed', async ({ waiterPhone }) => {
  await printCheck(waiterPhone, 'T1');

  await expect(waiterPhone.getText(/^Check printed at /)).toBeVisible();
});

test('a phone without a printer can have another phone print', async ({
  waiterPhone,
  managerPhone,
}) => {
  await pairPrinter(managerPhone);
  await waiterPhone.tapTile('T1');
  await waiterPhone.tapControl('Print check');

  await waiterPhone.tapControl('Change to the kitchen printer');
  await waiterPhone.tapControl('Print check');

  await expect
    .poll(() => readPrintedTickets(managerPhone))
    .toEqual([expect.stringContaining('Total $68.20')]);
});

test(
  'a round after the check returns the tab to open',
  { tag: '@acceptance' },
  async ({ waiterPhone, waiterApi }) => {
    await printCheck(waiterPhone, 'T1');
    await expect.poll(() => waiterApi.fetchTab('T1')).toMatchObject({ status: 'checkPrinted' });

    await waiterPhone.addItem('Lemonade');
    await waiterPhone.tapControl('Send to kitchen');

    await expect.poll(() => waiterApi.fetchTab('T1')).toMatchObject({ status: 'open' });
  },
);

test('Undo after the print dialog returns the tab to open on the server', async ({
  waiterPhone,
}) => {
  await printCheck(waiterPhone, 'T1');

  await waiterPhone.tapControl('Undo');
  await waiterPhone.waitForSync();
  await waiterPhone.tapControl('Close tab');

  await expect(waiterPhone.getText('The check has not been printed')).toBeVisible();
});
