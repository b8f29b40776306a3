import { randomUUID } from 'node:crypto';
import { ApiSession, getData } from '../support/ApiSession';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { createRestaurant, LONGEST_RESTAURANT_NAME } from '../support/restaurants';
import { captureScreen, LONGEST_NOTE } from '../support/screenshots';
import { createEmailAddress, signIn } from '../support/signIn';

const LONGEST_LABEL = 'MEZZANINE8';
const LONGEST_ITEM_NAME = 'Slow-roasted lamb shoulder with rosemary and pommes Dauphine';
const LONGEST_CATEGORY_NAME = 'Sharing plates from the wood-fired oven and the robata grill';
const LONGEST_CHOICE_NAME = 'Green peppercorn and cognac sauce, served in a jug alongside';
const LONGEST_CUSTOMER_NAME = 'Alexandrine de Montmorency-Fotheringhame';

/** Gives T1 and a new menu item the longest texts, and T1's tab a total of 12,345.67. */
async function createLongestTexts(api: ApiSession): Promise<void> {
  const { client } = api;
  const tab = await api.fetchTab('T1');
  const table = await api.fetchTable('T1');
  const { restaurant } = await getData(client.GET('/me'));
  if (!restaurant) throw new Error('the session has no restaurant');
  await getData(
    client.PATCH('/restaurants/{restaurant_id}', {
      params: { path: { restaurant_id: restaurant.id } },
      body: { name: LONGEST_RESTAURANT_NAME },
    }),
  );
  await getData(
    client.PATCH('/tables/{table_id}', {
      params: { path: { table_id: table.id } },
      body: { label: LONGEST_LABEL },
    }),
  );
  const category = await getData(
    client.POST('/menu/categories', { body: { name: LONGEST_CATEGORY_NAME } }),
  );
  const choices = [{ name: LONGEST_CHOICE_NAME, priceCents: 1250 }];
  const group = await getData(
    client.POST('/menu/option-groups', { body: { name: LONGEST_CATEGORY_NAME, choices } }),
  );
  const item = await getData(
    client.POST('/menu/items', {
      body: {
        categoryId: category.id,
        name: LONGEST_ITEM_NAME,
        priceCents: 1_122_334 - tab.totals.subtotalCents,
        optionGroupIds: [group.id],
      },
    }),
  );
  const params = { path: { tab_id: tab.id } };
  const party = { guests: 30, customerName: LONGEST_CUSTOMER_NAME, allergyNote: LONGEST_NOTE };
  await getData(client.PATCH('/tabs/{tab_id}', { params, body: party }));
  const lines = [{ id: randomUUID(), menuItemId: item.id, qty: 1, note: LONGEST_NOTE }];
  await getData(
    client.POST('/tabs/{tab_id}/rounds', { params, body: { id: randomUUID(), lines } }),
  );
}

test('ordering with the longest text', async ({ launchPhone, managerApi }) => {
  await createLongestTexts(managerApi);
  const phone = await launchPhone({ session: managerApi });
  await phone.getTile(LONGEST_LABEL).waitFor();
  await captureScreen(phone.page, 'longest-map');
  await phone.tapControl('Show as a list');
  await captureScreen(phone.page, 'longest-table-list');
  await phone.tapTile(LONGEST_LABEL);
  await captureScreen(phone.page, 'longest-tab');
  await phone.tapControl('Add items');
  await phone.tapControl(LONGEST_CATEGORY_NAME);
  await phone.longPressTile(LONGEST_ITEM_NAME);
  await phone.tapControl(new RegExp(`^${LONGEST_CHOICE_NAME}`));
  await phone.getField('Note for the kitchen').fill(LONGEST_NOTE);
  await captureScreen(phone.page, 'longest-item-sheet');
  await phone.tapControl('Dismiss');
  await captureScreen(phone.page, 'sheet-discard');
  await phone.tapControl('Keep editing');
  await phone.tapControl(/^Add · /);
  await captureScreen(phone.page, 'longest-picker');
  await phone.tapControl(/^Review round/);
  await captureScreen(phone.page, 'longest-tab-draft');
});

for (const [screenName, path] of Object.entries({ map: '/tables', tab: '/menu' })) {
  test(`the first load of ${path}`, async ({ launchPhone, emailDomain }) => {
    const phone = await launchPhone();
    await phone.page.route(`${API_URL}${path}`, () => undefined);
    await signIn(phone, `leo@${emailDomain}`);
    if (screenName === 'tab') await phone.tapTile('T1');
    else await phone.getControl('Tables').waitFor();
    await captureScreen(phone.page, `${screenName}-loading`);
    await phone.page.route(`${API_URL}${path}`, (route) => route.abort());
    await phone.getControl('Try again').waitFor({ timeout: 60_000 });
    await captureScreen(phone.page, `${screenName}-error`);
  });
}

test('ordering without a menu', async ({ launchPhone }) => {
  const managerApi = await createRestaurant('Test Bistro', ['T1']);
  const email = createEmailAddress();
  await getData(managerApi.client.POST('/members', { body: { email, role: 'waiter' } }));
  const sessionsByRole = { manager: managerApi, waiter: await ApiSession.signIn(email) };
  for (const [role, session] of Object.entries(sessionsByRole)) {
    const phone = await launchPhone({ session });
    await phone.tapTile('T1');
    await captureScreen(phone.page, `tab-no-menu-${role}`);
    await phone.tapControl('Add items');
    await captureScreen(phone.page, `picker-no-menu-${role}`);
  }
});
