import { buildQrCode, buildRestaurant } from '../../test/factories';
import { buildQrSheet } from './qrSheet';

it('starts a new page after four cards', async () => {
  const qrCodes = ['T1', 'T2', 'T3', 'T4', 'T5'].map((label) => buildQrCode(label));

  const { html } = await buildQrSheet(buildRestaurant(), qrCodes, 'a4');

  const pages = html.split('<section').slice(1);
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
