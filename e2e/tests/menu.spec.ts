import { getData, type ApiSession } from '../support/ApiSession';
import type { Phone } from '../support/Phone';
import { expect, test } from '../support/fixtures';
import { getMenuCasePath, importMenuFile, openMenuEditor, previewMenuFile } from '../support/menu';

const LONG_PRESS_MS = 600;

async function enterItem(phone: Phone, name: string, price: string): Promise<void> {
  await phone.getField('Name').fill(name);
  await phone.getField('Price').fill(price);
}

/** A timer in the page fires after the row's own long-press timer, however slow the host is. */
async function waitForLongPress(phone: Phone): Promise<void> {
  await phone.page.evaluate(
    (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
    LONG_PRESS_MS,
  );
}

async function fetchCategoryNames(session: ApiSession): Promise<string[]> {
  const { categories } = await getData(session.client.GET('/menu'));
  return categories.map((category) => category.name);
}

test.describe('Save and add another on an empty menu', () => {
  test.beforeEach(async ({ emptyRestaurantPhone: phone }) => {
    await openMenuEditor(phone);
    await phone.tapControl('Add item');
    await enterItem(phone, 'Soup', '10');
    await phone.tapControl('Save and add another');
  });

  test('focuses the name field', async ({ emptyRestaurantPhone: phone }) => {
    await expect(phone.getField('Name')).toBeFocused();
  });

  test('saves the next item in the same new category', async ({ emptyRestaurantPhone: phone }) => {
    await expect(phone.getField('Name')).toBeFocused();

    await enterItem(phone, 'Burrata', '12,50');
    await phone.tapControl('Save');

    await expect(phone.getControl('Burrata, $12.50')).toBeVisible();
    await expect(phone.getText('2 items in 1 category').last()).toBeVisible();
  });
});

test('a hidden item is removed from a waiter’s open Menu Picker', async ({
  managerPhone,
  waiterPhone,
}) => {
  await waiterPhone.tapTile('T1');
  await waiterPhone.tapControl('Add items');
  await waiterPhone.searchMenu('Burrata');
  await openMenuEditor(managerPhone);

  await managerPhone.tapControl('Show Burrata to waiters');

  await expect(waiterPhone.getControl('Add a custom item')).toBeVisible();
});

test('a group created from an item is attached to it', async ({ managerPhone: phone }) => {
  await openMenuEditor(phone);
  await phone.tapTile('Soup');

  await phone.tapControl('New option group');
  await phone.getField('Group name').fill('Bread');
  await phone.getField('Choice 1').fill('Sourdough');
  await phone.tapControl('Save');
  await phone.getControl('Bread').waitFor();
  await phone.tapControl('Save');

  await expect(phone.getControl('Soup, $10.00 · Bread')).toBeVisible();
});

test('dragging a category saves the new order', async ({ managerPhone: phone, managerApi }) => {
  await openMenuEditor(phone);
  await phone.tapControl('Menu tools');
  await phone.tapTile('Reorder categories');
  await phone.getControl('Move Mains up').hover();
  const targetBox = await phone.getText('Starters').last().boundingBox();
  if (!targetBox) throw new Error('the row of Starters has no bounding box');

  await phone.getText('Mains').last().hover();
  await phone.page.mouse.down();
  await waitForLongPress(phone);
  await phone.page.mouse.move(targetBox.x + targetBox.width / 2, targetBox.y, { steps: 10 });
  await phone.page.mouse.up();

  await expect.poll(async () => (await fetchCategoryNames(managerApi))[0]).toBe('Mains');
});

test('a file in Windows-1252 is imported with its accents', async ({
  emptyRestaurantPhone: phone,
}) => {
  await openMenuEditor(phone);

  await importMenuFile(phone, getMenuCasePath('windows-1252.csv'));

  await expect(phone.getControl('Pão de queijo, $18.00')).toBeVisible();
});

test('an exported menu imports back unchanged', async ({ managerPhone: phone }) => {
  await openMenuEditor(phone);
  await phone.tapControl('Menu tools');
  const download = phone.page.waitForEvent('download');
  await phone.tapTile('Export as CSV');

  await previewMenuFile(phone, await (await download).path());

  await expect(phone.page.getByRole('checkbox')).toHaveAccessibleName(/^Unchanged, \d+$/);
});
