import { fetchMails, getData } from '../support/ApiSession';
import { expect, test } from '../support/fixtures';
import { inviteMember, openMoreRow } from '../support/settings';
import { createEmailAddress, signIn } from '../support/signIn';

test('someone waiting on Create restaurant joins when invited', async ({
  managerPhone,
  launchPhone,
}) => {
  const email = createEmailAddress();
  const inviteePhone = await launchPhone();
  await signIn(inviteePhone, email);
  await inviteePhone.getControl('Create restaurant').waitFor();

  await openMoreRow(managerPhone, 'Staff');
  await inviteMember(managerPhone, email);

  await expect(inviteePhone.getTile('T1')).toBeVisible();
});

test('an invitation sends a mail', async ({ managerPhone }) => {
  const email = createEmailAddress();

  await openMoreRow(managerPhone, 'Staff');
  await inviteMember(managerPhone, email);

  expect(await fetchMails(email)).toMatchObject([{ subject: 'Join Test Bistro on Cloche' }]);
});

test('a removed waiter sees that their access has ended', async ({ managerPhone, waiterPhone }) => {
  await waiterPhone.waitForCache();

  await openMoreRow(managerPhone, 'Staff');
  await managerPhone.tapTile('Leo');
  await managerPhone.tapControl('Remove from staff');
  await managerPhone.tapControl('Remove Leo');

  await expect(waiterPhone.getText('You are no longer on the staff of Test Bistro.')).toBeVisible();
});

test('a manager who demotes themselves leaves the manager screens', async ({ managerPhone }) => {
  await openMoreRow(managerPhone, 'Staff');
  await managerPhone.tapTile('Leo');
  await managerPhone.tapTile('Manager');
  await managerPhone.tapControl('Make manager');

  await managerPhone.tapTile('Ana');
  await managerPhone.tapTile('Waiter');
  await managerPhone.tapControl('Make waiter');

  await expect(managerPhone.getTile('Appearance and language')).toBeVisible();
  await expect(managerPhone.getTile('Staff')).toBeHidden();
});

test('a new service fee changes an open tab on another phone', async ({
  managerPhone,
  waiterPhone,
  waiterApi,
}) => {
  await waiterApi.openTable('T2');
  await waiterApi.sendRound('T2', 'Soup', 2);
  await waiterPhone.tapControl(/^T2, occupied/);

  await openMoreRow(managerPhone, 'Restaurant and service fee');
  await managerPhone.tapTile('Service fee');
  await managerPhone.tapControl('15%');
  await managerPhone.tapControl('Save');

  await expect(waiterPhone.getTabTotal('$23.00')).toBeVisible();
});

test('a new currency reaches the map of another phone', async ({ managerPhone, waiterPhone }) => {
  await openMoreRow(managerPhone, 'Restaurant and service fee');

  await managerPhone.tapTile('Currency');
  await managerPhone.page.getByRole('searchbox').fill('eur');
  await managerPhone.tapTile('Euro');

  await expect(waiterPhone.getControl(/^T1, .*€/)).toBeVisible();
});

test('leaving the restaurant returns a waiter to Create restaurant', async ({ waiterPhone }) => {
  await openMoreRow(waiterPhone, 'Leo');

  await waiterPhone.tapTile('Leave the restaurant');
  await waiterPhone.tapControl('Leave the restaurant');
  await waiterPhone.tapControl('Continue');

  await expect(waiterPhone.getControl('Create restaurant')).toBeVisible();
});

test.describe("deleting a waiter's account", () => {
  test.beforeEach(async ({ waiterPhone }) => {
    await openMoreRow(waiterPhone, 'Leo');
    await waiterPhone.tapTile('Delete account');
    await waiterPhone.tapControl('Delete my account');
  });

  test('shows a confirmation', async ({ waiterPhone }) => {
    await expect(waiterPhone.getText('Your account was deleted')).toBeVisible();
  });

  test('removes the waiter from the staff list', async ({ managerApi }) => {
    await expect
      .poll(async () => (await getData(managerApi.client.GET('/members'))).members)
      .toMatchObject([{ displayName: 'Ana' }, { displayName: 'Mia' }]);
  });
});

test('a user without a restaurant deletes the account', async ({ launchPhone }) => {
  const phone = await launchPhone();
  await signIn(phone, createEmailAddress());

  await phone.tapControl('Delete account');
  await phone.tapControl('Delete my account');

  await expect(phone.getText('Your account was deleted')).toBeVisible();
});
