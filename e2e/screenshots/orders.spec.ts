import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const OFFLINE_NOTICE = /^Offline\. /;

test('opening a table', async ({ managerPhone: phone }) => {
  await phone.getTile('T2').waitFor();
  await captureScreen(phone.page, 'map');
  await phone.tapTile('T2');
  await captureScreen(phone.page, 'open-table');
  await phone.tapControl('More guests');
  await captureScreen(phone.page, 'open-table-stepper');
  await phone.tapControl('Open for 12 guests');
  await captureScreen(phone.page, 'tab-new');
  await phone.tapTile('Still water');
  await phone.tapTile('Still water');
  await phone.tapTile('Lemonade');
  await captureScreen(phone.page, 'tab-new-draft');
  await phone.tapControl('Back');
  await captureScreen(phone.page, 'map-draft');
  await phone.tapControl('Show as a list');
  await captureScreen(phone.page, 'table-list');
});

test('a map without alerts', async ({ waiterPhone: phone, waiterApi }) => {
  await waiterApi.attendCall('T4');
  await phone.getControl('Calls').waitFor();
  await captureScreen(phone.page, 'map-legend');
  await phone.tapControl('Show as a list');
  await phone.tapControl('My tables');
  await captureScreen(phone.page, 'table-list-mine');
  await phone.waitForCache();
  await phone.disconnectServer();
  await phone.tapControl('Show as a map');
  await phone.getText(OFFLINE_NOTICE).waitFor();
  await captureScreen(phone.page, 'map-offline');
});

test('menu picker', async ({ managerPhone: phone }) => {
  await phone.tapTile('T1');
  await phone.tapControl('Add items');
  await captureScreen(phone.page, 'picker');
  await phone.tapControl('Mains');
  await phone.tapTile('Steak frites');
  await phone.tapControl('Medium rare');
  await phone.tapControl(/^Pepper sauce/);
  await phone.tapControl('Seat 1');
  await captureScreen(phone.page, 'item-sheet');
  await phone.tapControl(/^Add · /);
  await phone.tapControl('Starters');
  await phone.tapTile('Burrata');
  await phone.tapTile('Burrata');
  await captureScreen(phone.page, 'picker-draft');
  await phone.tapControl('Note');
  await phone.getField('Note for the kitchen').fill('No basil');
  await phone.tapControl(/^Save · /);
  await captureScreen(phone.page, 'note-scope');
  await phone.tapControl('For one');
  await phone.tapControl(/^Review round/);
  await captureScreen(phone.page, 'tab-draft');
  await phone.tapControl(/^Edit 1× Steak frites/);
  await captureScreen(phone.page, 'draft-line-sheet');
});

test('menu picker sheets', async ({ managerPhone: phone }) => {
  await phone.tapTile('T1');
  await phone.tapControl('Add items');
  await phone.tapControl('Any seat');
  await captureScreen(phone.page, 'seat-sheet');
  await phone.tapControl('Seat 2');
  await phone.searchMenu('s');
  await phone.tapTile('Soup');
  await captureScreen(phone.page, 'picker-search');
  await phone.searchMenu('oys');
  await phone.tapTile('Oysters, half dozen');
  await captureScreen(phone.page, 'item-sheet-sold-out');
  await phone.tapControl('Dismiss');
  await phone.searchMenu('Corkage');
  await captureScreen(phone.page, 'picker-no-results');
  await phone.tapControl('Add a custom item');
  await phone.tapControl('Add to the round');
  await captureScreen(phone.page, 'custom-item');
});

test('tab sheets', async ({ managerPhone: phone }) => {
  await phone.tapTile('T5');
  await captureScreen(phone.page, 'tab-allergy');
  await phone.tapControl(/^2× Sea bass/);
  await phone.tapControl('Entered by mistake');
  await captureScreen(phone.page, 'cancel-line');
  await phone.tapControl('Keep it');
  await phone.tapControl(/^Allergy: /);
  await captureScreen(phone.page, 'party-sheet');
});

test('a repeated round', async ({ managerPhone: phone }) => {
  await phone.tapTile('T1');
  await phone.tapControl('Repeat round 2');
  await captureScreen(phone.page, 'tab-repeat-undo');
});

test('an offline order that the server rejects', async ({ managerPhone: phone, waiterApi }) => {
  await phone.waitForCache();
  await phone.disconnectServer();
  await phone.openTable('T2', 3);
  await phone.tapTile('Soup');
  await phone.tapControl('Send to kitchen');
  await phone.getText(OFFLINE_NOTICE).last().waitFor();
  await captureScreen(phone.page, 'tab-offline');
  await phone.tapControl('Back');
  await captureScreen(phone.page, 'map-offline-order');
  await waiterApi.openTable('T2');
  await phone.reconnectServer();
  await phone.getControl('Attend T4').waitFor();
  await phone.getControl('1 more alert').waitFor();
  await captureScreen(phone.page, 'map-alerts');
  await phone.tapControl('1 more alert');
  await captureScreen(phone.page, 'map-rejected');
  await phone.tapControl('Review');
  await captureScreen(phone.page, 'assign-order');
});
