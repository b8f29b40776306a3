import { buildQrCode, buildRestaurant } from '../../test/factories';
import { buildQrSheet } from './qrSheet';

const FIVE_QR_CODES = ['T1', 'T2', 'T3', 'T4', 'T5'].map((label) => buildQrCode(label));

it('lets other tasks run between pages', async () => {
  const events: string[] = [];
  setTimeout(() => events.push('other task'));

  void buildQrSheet(buildRestaurant(), FIVE_QR_CODES, 'a4').then(() => events.push('sheet'));
  await jest.runAllTimersAsync();

  expect(events).toEqual(['other task', 'sheet']);
});

it('starts a new page after four cards', async () => {
  const sheet = buildQrSheet(buildRestaurant(), FIVE_QR_CODES, 'a4');
  await jest.runAllTimersAsync();

  const pages = (await sheet).html.split('<section').slice(1);
  expect(pages.map((page) => page.match(/<article>/g)?.length)).toEqual([4, 1]);
});

it('uses the language of the restaurant', async () => {
  const restaurant = buildRestaurant({ language: 'fr' });

  const { html } = await buildQrSheet(restaurant, [buildQrCode('T1')], 'a4');

  expect(html).toContain('Scannez pour appeler un serveur');
});

it('escapes markup in the restaurant name and the label', async () => {
  const restaurant = buildRestaurant({ name: '</title><b>Bistro' });

  const { html } = await buildQrSheet(restaurant, [buildQrCode('<b>1')], 'a4');

  expect(html).not.toContain('<b>');
});
