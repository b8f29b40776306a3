import type { Phone } from '../support/Phone';
import { expect, test } from '../support/fixtures';

/** Starts on the Menu Picker. */
async function sendPickedRound(phone: Phone): Promise<void> {
  await phone.tapControl(/^Review round/);
  await phone.tapControl('Send to kitchen');
}

test.describe('in the Menu Picker', () => {
  test.beforeEach(async ({ waiterPhone }) => {
    await waiterPhone.tapTile('T7');
    await waiterPhone.tapControl('Add items');
  });

  for (const [difference, query] of Object.entries({ case: 'BRÛL', accents: 'brul' })) {
    test(`search ignores ${difference}`, async ({ waiterPhone }) => {
      await waiterPhone.searchMenu(query);

      await expect(waiterPhone.getControl(/^[^,]+, \$/)).toHaveCount(1);
      await expect(waiterPhone.getControl(/^[^,]+, \$/)).toHaveAccessibleName(
        'Crème brûlée, $8.50, Desserts',
      );
    });
  }

  test('scrolling reaches the last search result', async ({ waiterPhone }) => {
    await waiterPhone.searchMenu('e');
    await waiterPhone.getTile('Espresso').hover();

    await expect(async () => {
      await waiterPhone.page.mouse.wheel(0, 600);
      await expect(waiterPhone.getControl('Add a custom item')).toBeInViewport({ timeout: 200 });
    }).toPass();
  });

  test.describe("on an item's sheet", () => {
    test.beforeEach(async ({ waiterPhone }) => {
      await waiterPhone.searchMenu('steak');
      await waiterPhone.tapTile('Steak frites');
    });

    test('a required option must be chosen', async ({ waiterPhone }) => {
      await waiterPhone.tapControl('Add · $26.00');

      await expect(waiterPhone.getText('Make a choice for Cooking.')).toBeVisible();
    });

    test('the chosen options are stored on the sent line', async ({ waiterPhone, waiterApi }) => {
      for (const name of ['Rare', 'Pepper sauce +$2.00', 'Add · $28.00'])
        await waiterPhone.tapControl(name);

      await sendPickedRound(waiterPhone);

      await expect
        .poll(() => waiterApi.fetchTab('T7'))
        .toMatchObject({
          lines: [
            { priceCentsSnapshot: 2800, options: [{ name: 'Rare' }, { name: 'Pepper sauce' }] },
          ],
        });
    });

    test('the chosen seat is stored on the sent line', async ({ waiterPhone, waiterApi }) => {
      for (const name of ['Rare', 'Seat 2', 'Add · $26.00']) await waiterPhone.tapControl(name);

      await sendPickedRound(waiterPhone);

      await expect.poll(() => waiterApi.fetchTab('T7')).toMatchObject({ lines: [{ seat: 2 }] });
    });
  });

  test('a suggested note for one of two splits the line', async ({ waiterPhone }) => {
    await waiterPhone.tapTile('Soup');
    await waiterPhone.tapTile('Soup');

    for (const name of ['Note', 'No croutons', 'Save · $20.00', 'For one', /^Review round/]) {
      await waiterPhone.tapControl(name);
    }

    await expect(waiterPhone.getControl('Edit 1× Soup')).toBeVisible();
    await expect(waiterPhone.getControl('Edit 1× Soup · No croutons')).toBeVisible();
  });

  test('a custom item is sent with its own name and price', async ({ waiterPhone, waiterApi }) => {
    await waiterPhone.searchMenu('Corkage');
    await waiterPhone.tapControl('Add a custom item');
    await waiterPhone.getField('Price').fill('12,50');
    await waiterPhone.tapControl('Add to the round');

    await sendPickedRound(waiterPhone);

    await expect
      .poll(() => waiterApi.fetchTab('T7'))
      .toMatchObject({ lines: [{ nameSnapshot: 'Corkage', priceCentsSnapshot: 1250 }] });
  });

  test('marking an item sold out flags the draft on another phone', async ({
    waiterPhone,
    managerPhone,
  }) => {
    await managerPhone.tapTile('T7');
    await managerPhone.tapTile('Soup');

    await waiterPhone.longPressTile('Soup');
    await waiterPhone.tapControl('Mark sold out');

    await expect(managerPhone.getControl('Edit 1× Soup · Sold out')).toBeVisible();
  });
});

test.describe('with a draft', () => {
  test.beforeEach(async ({ waiterPhone }) => {
    await waiterPhone.tapTile('T7');
    await waiterPhone.tapTile('Soup');
  });

  test('the map flags the table after a restart', async ({ waiterPhone }) => {
    await waiterPhone.restartApp();

    await expect(waiterPhone.getTile('T7')).toHaveAccessibleName(/Not sent$/);
  });

  test("another waiter's round leaves the draft intact", async ({ waiterPhone, managerApi }) => {
    await managerApi.sendRound('T7', 'Burrata');

    await waiterPhone.getControl(/^1× Burrata/).waitFor();

    await expect(waiterPhone.getControl('Edit 1× Soup')).toBeVisible();
  });

  test('Undo restores a removed line', async ({ waiterPhone }) => {
    await waiterPhone.tapControl('Remove Soup');

    await waiterPhone.tapControl('Undo');

    await expect(waiterPhone.getControl('Edit 1× Soup')).toBeVisible();
  });

  test('Send asks before it sends a sold-out item', async ({ waiterPhone, managerApi }) => {
    await managerApi.markSoldOut('Soup');
    await waiterPhone.getControl('Edit 1× Soup · Sold out').waitFor();

    await waiterPhone.tapControl('Send to kitchen');

    await expect(waiterPhone.getControl('Send anyway')).toBeVisible();
  });
});

test('Repeat names the items that it omitted', async ({ launchPhone, waiterApi }) => {
  await waiterApi.markSoldOut('Burrata');
  const phone = await launchPhone({ session: waiterApi });
  await phone.tapTile('T1');

  await phone.tapControl('Repeat round 2');

  await expect(phone.getText('Added 2 items. Unavailable: Burrata')).toBeVisible();
});
