import { getData } from '../support/ApiSession';
import { callWaiter } from '../support/alerts';
import { dragElement } from '../support/dragging';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { createRestaurant } from '../support/restaurants';
import { captureScreen } from '../support/screenshots';
import { createEmailAddress, signIn } from '../support/signIn';

test('first tables', async ({ launchPhone }) => {
  const phone = await launchPhone({ session: await createRestaurant('Test Bistro', []) });
  await phone.getControl('Add table').waitFor();
  await captureScreen(phone.page, 'layout-empty-map');
  await phone.tapControl('Add several at once');
  await captureScreen(phone.page, 'layout-add-several');
  await phone.getField('Number of tables').fill('0');
  await phone.tapControl('Add');
  await captureScreen(phone.page, 'layout-add-several-invalid');
  await phone.page.route('**/tables/batch', () => undefined);
  await phone.getField('Number of tables').fill('8');
  await phone.tapControl('Add 8 tables');
  await captureScreen(phone.page, 'layout-add-several-submitting');
});

test('the first load of the layout', async ({ launchPhone }) => {
  const phone = await launchPhone();
  await phone.page.route(`${API_URL}/tables`, () => undefined);
  await signIn(phone, createEmailAddress());
  await phone.getField('Restaurant name').fill('Test Bistro');
  await phone.tapControl('Create restaurant');
  // Only the setup checklist opens the editor before the tables have loaded.
  await phone.tapControl('Open the checklist');
  await phone.tapControl('Add your tables');
  await captureScreen(phone.page, 'layout-loading');
  await phone.page.route(`${API_URL}/tables`, (route) => route.abort());
  await phone.getControl('Try again').waitFor({ timeout: 60_000 });
  await captureScreen(phone.page, 'layout-error');
});

test('editing a table', async ({ managerPhone: phone, managerApi }) => {
  await phone.tapControl('Edit layout');
  await captureScreen(phone.page, 'layout');
  await phone.tapTile('T10');
  await captureScreen(phone.page, 'layout-selected');
  await phone.tapControl('Rename');
  await phone.getField('Label').fill('T1');
  await phone.tapControl('Save');
  await captureScreen(phone.page, 'layout-rename-invalid');
  await phone.getField('Label').fill('Window 100');
  await phone.tapControl('Save');
  await phone.tapControl('Change zone');
  await captureScreen(phone.page, 'layout-change-zone');
  await phone.tapControl('Dismiss');
  await phone.tapControl('Delete');
  await captureScreen(phone.page, 'layout-delete-table');
  await managerApi.openTable('Window 100');
  await phone.tapControl('Delete Window 100');
  await captureScreen(phone.page, 'layout-delete-table-occupied');
});

test('editing zones', async ({ managerPhone: phone }) => {
  await phone.tapControl('Edit layout');
  await phone.tapControl('Terrace');
  await phone.tapControl('Terrace, Edit zone');
  await captureScreen(phone.page, 'layout-edit-zone');
  await phone.tapControl('Delete zone');
  await captureScreen(phone.page, 'layout-delete-zone');
  await phone.tapControl('Cancel');
  await phone.tapControl('Add zone');
  await phone.getField('Name').fill('Upstairs private dining room 2');
  await phone.tapControl('Save');
  await captureScreen(phone.page, 'layout-empty-zone');
  await phone.tapControl('Done');
  await phone.tapControl('Upstairs private dining room 2');
  await captureScreen(phone.page, 'map-empty-zone');
});

test('the longest label on each shape', async ({ managerPhone: phone, managerApi }) => {
  const newLabelsByLabel = {
    T3: 'MEZZANINE8',
    T5: 'Window 100',
    T7: 'Veranda 20',
    T8: 'MEZZANINE9',
  };
  for (const [oldLabel, label] of Object.entries(newLabelsByLabel)) {
    const params = { path: { table_id: (await managerApi.fetchTable(oldLabel)).id } };
    await getData(managerApi.client.PATCH('/tables/{table_id}', { params, body: { label } }));
  }
  await callWaiter(managerApi, 'Veranda 20');
  await phone.getControl('Calls, 2 waiting').waitFor();
  await captureScreen(phone.page, 'map-longest-labels');
  await phone.tapControl('Edit layout');
  await captureScreen(phone.page, 'layout-longest-labels');
});

test('editing offline', async ({ managerPhone: phone }) => {
  await phone.tapControl('Edit layout');
  await phone.tapControl('Bar');
  await phone.disconnectServer();
  await phone.getText('Offline: editing is paused').waitFor();
  await dragElement(phone.getTile('B1'), 0, 200);
  await captureScreen(phone.page, 'layout-offline');
});
