import type { Phone } from '../support/Phone';
import { dragElement, getBox, startDrag, type Box } from '../support/dragging';
import { expect, test } from '../support/fixtures';
import { createRestaurant } from '../support/restaurants';

/** Starts on the empty Table Map, and ends in the editor. */
async function addTwoTables(phone: Phone): Promise<void> {
  await phone.tapControl('Add table');
  await phone.getControl('Done').waitFor();
  await phone.tapControl('Add table');
}

test(
  'a dragged table keeps its position after the app reopens',
  { tag: '@acceptance' },
  async ({ launchPhone }) => {
    const session = await createRestaurant('Test Bistro', []);
    const phone = await launchPhone({ session });
    await addTwoTables(phone);
    await dragElement(phone.getTile('T2'), 0, 200);
    await expect.poll(async () => (await session.fetchTable('T2')).y).toBeGreaterThan(150);
    await phone.tapControl('Done');
    await expect(phone.getText('Changes save as you go')).toBeHidden();
    const expectedBox = await getBox(phone.getTile('T2'));

    await phone.restartApp();

    await expect.poll(() => getBox(phone.getTile('T2'))).toEqual(expectedBox);
    expect(expectedBox.y - (await getBox(phone.getTile('T1'))).y).toBeGreaterThan(150);
  },
);

test('a table stays where it is dropped when the drop changes the room’s bounds', async ({
  managerPhone: phone,
}) => {
  await phone.tapControl('Edit layout');
  await phone.tapControl('Bar');
  await dragElement(phone.getTile('B2'), 100, 300);
  await startDrag(phone.getTile('B1'), 60, 400);
  const expectedBox = await phone.getTile('B1').boundingBox();

  await Promise.all([phone.page.waitForResponse('**/tables/*'), phone.page.mouse.up()]);

  expect(await getBox(phone.getTile('B1'))).toEqual(expectedBox);
});

test('a resized table reaches a second phone', async ({ managerPhone, waiterPhone }) => {
  await waiterPhone.tapControl('Bar');
  await managerPhone.tapControl('Edit layout');
  await managerPhone.tapControl('Bar');
  await managerPhone.tapTile('B2');

  await dragElement(managerPhone.page.getByTestId('resize-handle'), 0, 120);

  await expect
    .poll(async () => (await getBox(waiterPhone.getTile('B2'))).height)
    .toBeGreaterThan(180);
});

test.describe('a drag whose save fails', () => {
  let initialBox: Box;

  test.beforeEach(async ({ managerPhone: phone }) => {
    await phone.tapControl('Edit layout');
    await phone.tapControl('Bar');
    initialBox = await getBox(phone.getTile('B1'));
    await phone.disconnectServer();
    await dragElement(phone.getTile('B1'), 0, 200);
  });

  test('shows the cause', async ({ managerPhone: phone }) => {
    await expect(phone.getText(/^B1 was put back\. No answer from the server/)).toBeVisible();
  });

  test('is reverted', async ({ managerPhone: phone }) => {
    await phone.getText(/^B1 was put back/).waitFor();

    expect(await getBox(phone.getTile('B1'))).toEqual(initialBox);
  });
});

test('the empty map gets 12 tables in 2 taps', async ({ emptyRestaurantPhone: phone }) => {
  await phone.tapControl('Add several at once');
  await phone.tapControl('Add 12 tables');

  await expect(phone.getControl(/^T\d+, free$/)).toHaveCount(12);
});

test('the editor pans to a new table that is out of view', async ({ managerPhone: phone }) => {
  await phone.tapControl('Edit layout');

  await phone.tapControl('Add table');

  await expect(phone.getTile('T11')).toBeInViewport({ ratio: 0.99 });
});

test('a deleted zone’s tables move to the first zone on a second phone', async ({
  managerPhone,
  waiterPhone,
}) => {
  await waiterPhone.tapControl('Bar');
  await managerPhone.tapControl('Edit layout');
  await managerPhone.tapControl('Bar');

  await managerPhone.tapControl('Bar, Edit zone');
  await managerPhone.tapControl('Delete zone');
  await managerPhone.tapControl('Delete Bar');

  await expect(waiterPhone.getControl('Bar')).toBeHidden();
  await expect(waiterPhone.getControl(/^[TB]\d+, /)).toHaveCount(12);
});
