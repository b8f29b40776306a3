import { ApiSession } from '../support/ApiSession';
import { expect, test } from '../support/fixtures';
import { getMenuCasePath, importMenuFile } from '../support/menu';
import { pairPrinter } from '../support/printer';
import { printQrSheet } from '../support/qrCodes';
import { createRestaurant } from '../support/restaurants';
import { inviteMember } from '../support/settings';
import { createEmailAddress, signIn } from '../support/signIn';

test('a new account sets up a restaurant whose invited waiter sends a round', async ({
  launchPhone,
}) => {
  test.slow();
  const managerEmail = createEmailAddress();
  const waiterEmail = createEmailAddress();
  const managerPhone = await launchPhone();
  const waiterPhone = await launchPhone();

  await test.step('create the restaurant', async () => {
    await signIn(managerPhone, managerEmail);
    await managerPhone.getField('Restaurant name').fill('Test Bistro');
    await managerPhone.tapControl('Create restaurant');
  });
  await test.step('add 12 tables', async () => {
    await managerPhone.tapControl('Add several at once');
    await managerPhone.tapControl('Add 12 tables');
    await managerPhone.tapControl('Done');
  });
  await test.step('import the menu', async () => {
    await managerPhone.tapControl('Open the checklist');
    await managerPhone.tapControl('Add your menu');
    await importMenuFile(managerPhone, getMenuCasePath('plain.csv'));
    await managerPhone.tapControl('Back');
  });
  await test.step('invite the waiter', async () => {
    await managerPhone.tapTile('Invite your staff');
    await inviteMember(managerPhone, waiterEmail);
  });
  await test.step('send a round as the waiter', async () => {
    await signIn(waiterPhone, waiterEmail);
    await expect(waiterPhone.getControl(/^T\d+, free$/)).toHaveCount(12);
    await waiterPhone.openTable('T1', 2);
    await waiterPhone.addItem('Soup');
    await waiterPhone.tapControl(/^Send to kitchen/);
  });

  const managerApi = await ApiSession.signIn(managerEmail);
  await expect.poll(() => managerApi.fetchSentLines('T1')).toEqual(['1× Soup']);
});

test('printing the QR codes completes their step', async ({ launchPhone }) => {
  const phone = await launchPhone({ session: await createRestaurant('Test Bistro', ['T1']) });
  await phone.tapControl('Open the checklist');

  await phone.tapTile('Print the QR codes');
  await printQrSheet(phone);
  await phone.tapControl('Back');

  await expect(phone.getControl('Print the QR codes, Done')).toBeVisible();
});

test('pairing a printer completes its step', async ({ emptyRestaurantPhone: phone }) => {
  await pairPrinter(phone);
  await phone.tapControl('Open the checklist');

  await expect(phone.getControl('Pair the kitchen printer, Done')).toBeVisible();
});
