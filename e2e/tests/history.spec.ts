import { expect, test } from '../support/fixtures';
import { pairPrinter, readPrintedTickets } from '../support/printer';
import { closeTab, transferTab } from '../support/tabWrites';

test('History adds a tab that another phone closes', async ({ managerPhone, waiterApi }) => {
  await closeTab(waiterApi, 'T7');
  await managerPhone.tapControl('History');
  await managerPhone.getControl(/^T7 · .* · No order$/).waitFor();

  await closeTab(waiterApi, 'T1');

  await expect(managerPhone.getControl(/^T1 · /)).toBeVisible();
});

test('a closed tab shows the merge that it received', async ({ waiterPhone, waiterApi }) => {
  await transferTab(waiterApi, 'T1', 'T7');
  await closeTab(waiterApi, 'T7');

  await waiterPhone.tapControl('History');
  await waiterPhone.tapControl(/^T7 · /);

  await expect(waiterPhone.getText(/T1 .*by Leo/)).toBeVisible();
});

test('a closed tab prints its check again', async ({ waiterPhone, waiterApi }) => {
  await closeTab(waiterApi, 'T1');
  await pairPrinter(waiterPhone);
  await waiterPhone.tapControl('History');
  await waiterPhone.tapControl(/^T1 · /);

  await waiterPhone.tapControl('Print the check again');
  await waiterPhone.tapControl('Print again');

  await expect
    .poll(() => readPrintedTickets(waiterPhone))
    .toEqual([expect.stringContaining('Burrata')]);
});

test('a deleted table’s closed tab still opens', async ({ managerPhone: phone, waiterApi }) => {
  await closeTab(waiterApi, 'T1');
  await phone.tapControl('Edit layout');
  await phone.page.getByRole('radio', { name: 'T1, free' }).click();
  await phone.tapControl('Delete');
  await phone.tapControl('Delete T1');
  await phone.tapControl('Done');

  await phone.tapControl('History');
  await phone.tapControl(/^T1 · /);

  await expect(phone.getText('Burrata')).toBeVisible();
});
