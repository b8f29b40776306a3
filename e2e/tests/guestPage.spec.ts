import type { GuestPage } from '../support/GuestPage';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

// In the demo restaurant, T1 is occupied and T2 is free.

test('identifies the table in its header', async ({ scanTable, page }) => {
  await scanTable('T1');

  await expect(page.getByRole('banner')).toHaveText(/Test Bistro\s+Table .T1./);
});

test('has one button', async ({ scanTable, page }) => {
  await scanTable('T1');

  await expect(page.getByRole('button')).toHaveText(['Call waiter']);
});

test('says that it is loading until the table arrives', async ({ scanTable, page }) => {
  const guest = await scanTable('T1');
  await guest.stallApi();

  await page.reload();

  await expect(page.getByRole('status')).toHaveText('Loading…');
});

test('says that it is calling until the server responds', async ({ scanTable }) => {
  const guest = await scanTable('T1');
  await guest.getButton('Call waiter').waitFor();
  await guest.stallApi();

  await guest.getButton('Call waiter').click();

  await expect(guest.getButton('Calling…')).toBeVisible();
});

test('opens a call on the table', async ({ scanTable, waiterApi }) => {
  const guest = await scanTable('T1');

  await guest.callWaiter();

  expect((await waiterApi.fetchTable('T1')).openCall).toMatchObject({ status: 'open' });
});

test('keeps the keyboard focus on the button after a call', async ({ scanTable }) => {
  const guest = await scanTable('T1');

  await guest.getButton('Call waiter').press('Enter');

  await expect(guest.getStatusHeading()).toHaveText('A waiter is on the way');
  await expect(guest.getButton('Call waiter')).toBeFocused();
});

test('a second tap shows the time until the next call', async ({ scanTable, page }) => {
  const guest = await scanTable('T1');
  await guest.callWaiter();

  await guest.repeatCall();

  await expect(page.getByRole('timer')).toHaveText(/^You can call again in \d+ seconds\.$/);
});

test('"already called" ends with the cooldown', async ({ scanTable, page }) => {
  await page.clock.install();
  const guest = await scanTable('T1');
  await guest.callWaiter();
  await guest.repeatCall();
  await guest.stallApi();

  await page.clock.fastForward(60_000);

  await expect(page.getByRole('timer')).toHaveText('Called 1 minute ago');
});

test('adds a preset request to the open call', async ({ scanTable, waiterApi }) => {
  const guest = await scanTable('T1');
  await guest.callWaiter();

  await guest.selectRequest('Water');

  expect((await waiterApi.fetchTable('T1')).openCall).toMatchObject({ request: 'water' });
});

test('a second tap on the request withdraws it', async ({ scanTable, page }) => {
  const guest = await scanTable('T1');
  await guest.callWaiter();
  await guest.selectRequest('Water');

  await guest.getButton('Water').click();

  await expect(page.getByRole('button', { pressed: true })).toHaveCount(0);
});

test('a reload keeps the call', async ({ scanTable, page }) => {
  const guest = await scanTable('T1');
  await guest.callWaiter();

  await page.reload();

  await expect(guest.getStatusHeading()).toHaveText('A waiter is on the way');
});

test('a reload keeps the request', async ({ scanTable, page }) => {
  const guest = await scanTable('T1');
  await guest.callWaiter();
  await guest.selectRequest('The check');

  await page.reload();

  await expect(page.getByRole('button', { pressed: true })).toHaveText('The check');
});

test('a reload keeps "already called"', async ({ scanTable, page }) => {
  const guest = await scanTable('T1');
  await guest.callWaiter();
  await guest.repeatCall();

  await page.reload();

  await expect(guest.getStatusHeading()).toHaveText('Waiter already called');
});

test('updates automatically when a waiter attends', async ({ scanTable, waiterApi }) => {
  const guest = await scanTable('T1');
  await guest.callWaiter();

  await waiterApi.attendCall('T1');

  await expect(guest.getStatusHeading()).toHaveText('Your call was answered');
});

test.describe("scanning a free table's QR code", { tag: '@acceptance' }, () => {
  test('shows "This table is not open"', async ({ scanTable }) => {
    const guest = await scanTable('T2');

    await expect(guest.getStatusHeading()).toHaveText('This table is not open');
  });

  test('creates no call', async ({ scanTable, waiterApi }) => {
    const guest = await scanTable('T2');

    await guest.getStatusHeading().getByText('not open').waitFor();

    expect((await waiterApi.fetchTable('T2')).openCall).toBeNull();
  });
});

test('updates automatically when the table opens', async ({ scanTable, waiterApi }) => {
  const guest = await scanTable('T2');
  await guest.getStatusHeading().waitFor();

  await waiterApi.openTable('T2');

  await expect(guest.getButton('Call waiter')).toBeVisible();
});

test('explains an unknown code', async ({ page }) => {
  await page.goto(`${API_URL}/call/unknown`);

  await expect(page.getByRole('heading')).toHaveText('This code is not in use');
});

test('loads the table on Try again', async ({ scanTable, page }) => {
  const guest = await scanTable('T1');
  await guest.disconnectApi();
  // A paused clock stops the polling, which would also load the table.
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(60_000);
  await page.reload();
  await expect(guest.getStatusHeading()).toHaveText('No connection');
  await guest.reconnectApi();

  await guest.getButton('Try again').click();

  await expect(guest.getButton('Call waiter')).toBeVisible();
});

test('repeats a failed call on Try again', async ({ scanTable, page }) => {
  const guest = await scanTable('T1');
  await guest.getButton('Call waiter').waitFor();
  await guest.disconnectApi();
  await guest.getButton('Call waiter').click();
  await expect(page.getByRole('status')).toContainText('Your call did not go through.');
  await guest.reconnectApi();

  await guest.getButton('Try again').click();

  await expect(guest.getStatusHeading()).toHaveText('A waiter is on the way');
});

test('confirms a call whose response was lost', async ({ scanTable, page }) => {
  const guest = await scanTable('T1');
  await page.route('**/public/call', async (route) => {
    await route.fetch();
    await route.abort();
  });

  await guest.getButton('Call waiter').click();

  await expect(guest.getStatusHeading()).toHaveText('A waiter is on the way');
});

test.describe('when the connection is lost after a call', () => {
  let guest: GuestPage;

  test.beforeEach(async ({ scanTable }) => {
    guest = await scanTable('T1');
    await guest.callWaiter();
    await guest.disconnectApi();
  });

  test('shows "No connection"', async ({ page }) => {
    await expect(page.getByRole('alert')).toHaveText('No connection');
  });

  test('keeps the confirmation', async ({ page }) => {
    await page.getByRole('alert').getByText('No connection').waitFor();

    await expect(guest.getStatusHeading()).toHaveText('A waiter is on the way');
  });
});
