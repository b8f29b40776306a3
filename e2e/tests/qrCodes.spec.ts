import { GuestPage } from '../support/GuestPage';
import { expect, test } from '../support/fixtures';
import { decodeQrCode, openQrCodes, printQrSheet } from '../support/qrCodes';
import { createRestaurant } from '../support/restaurants';

const PAGE_WIDTHS_PT = { A4: 595, Letter: 612 };

test('a code on the printed sheet calls its table', async ({ managerPhone, managerApi, page }) => {
  await openQrCodes(managerPhone);
  const sheet = await printQrSheet(managerPhone);
  const cardImage = await sheet.getByRole('article').filter({ hasText: 'T5' }).screenshot();

  await page.goto(decodeQrCode(cardImage));
  await new GuestPage(page).callWaiter();

  expect((await managerApi.fetchTable('T5')).openCall).toMatchObject({ status: 'open' });
});

test('a code in the preview can be scanned in the dark theme', async ({
  launchPhone,
  managerApi,
}) => {
  const phone = await launchPhone({
    session: managerApi,
    colorScheme: 'dark',
    deviceScaleFactor: 3,
  });
  await openQrCodes(phone);

  const cardImage = await phone.getControl('QR code of T1').screenshot();

  expect(decodeQrCode(cardImage)).toBe(await managerApi.fetchCallUrl('T1'));
});

for (const [pageFormat, expectedWidthPt] of Object.entries(PAGE_WIDTHS_PT)) {
  test(`14 codes fill four ${pageFormat} pages`, async ({ managerPhone }) => {
    await openQrCodes(managerPhone);
    await managerPhone.tapControl(pageFormat);
    const sheet = await printQrSheet(managerPhone);

    const pdf = await sheet.pdf({ preferCSSPageSize: true });

    const mediaBoxes = [...pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 ([\d.]+)/g)];
    const pageWidthsPt = mediaBoxes.map(([, width]) => Math.round(Number(width)));
    expect(pageWidthsPt).toEqual(Array(4).fill(expectedWidthPt));
  });
}

test('the sheet shows markup in the name and the label as text', async ({ launchPhone }) => {
  const session = await createRestaurant('<i>Tom</i> &amp; Jerry', ['<b>1</b>']);
  const phone = await launchPhone({ session });
  await openQrCodes(phone);

  const sheet = await printQrSheet(phone);

  await expect(sheet.getByRole('article')).toHaveText(
    '<i>Tom</i> &amp; Jerry <b>1</b> Scan to call a waiter',
  );
});

test('replacing a code invalidates the open page of the old one', async ({
  managerPhone,
  scanTable,
}) => {
  const guest = await scanTable('T1');
  await openQrCodes(managerPhone);

  await managerPhone.tapControl('Replace the code of T1');
  await managerPhone.tapControl('Replace T1’s code');

  await expect(guest.getStatusHeading()).toHaveText('This code is not in use');
});
