import { i18n, type Language } from '../../frontend/src/i18n';
import type { Phone } from '../support/Phone';
import { expect, test } from '../support/fixtures';
import { captureScreen, LARGE_TEXT_PHONE, SMALL_PHONE, TABLET } from '../support/screenshots';
import { listTruncatedTexts } from '../support/textLayout';

async function visitMainScreens(
  phone: Phone,
  language: Language,
  onScreen: (name: string) => Promise<void>,
): Promise<void> {
  const t = i18n.getFixedT(language);
  await phone.getTile('T1').waitFor();
  await onScreen('map');
  await phone.tapControl(t('tables.editor.title'));
  await onScreen('layout');
  await phone.tapTile('T2');
  await onScreen('layout-selected');
  await phone.tapControl(t('common.done'));
  await phone.tapTile('T2');
  await onScreen('open-table');
  await phone.tapControl(t('common.dismiss'));
  await phone.tapTile('T1');
  await phone.tapControl(t('orders.addItems'));
  await phone.tapControl('Mains');
  await phone.tapTile('Steak frites');
  await phone.tapControl('Medium rare');
  await onScreen('item-sheet');
  await phone.tapControl(new RegExp(`^${t('common.add')} · `));
  await onScreen('picker');
  await phone.tapTile(t('orders.picker.review'));
  await onScreen('tab');
  await phone.tapControl(t('common.back'));
  await phone.tapTile('T3');
  await phone.tapControl(t('check.close.action'));
  await onScreen('close');
  await phone.tapControl(t('common.cancel'));
  await phone.tapControl(t('check.action'));
  await onScreen('check');
  await phone.tapControl(t('common.back'));
  await phone.tapControl(t('common.back'));
  await phone.tapControl(t('calls.tabLabel', { waitingCount: 1 }));
  await onScreen('calls');
  await phone.tapControl(t('history.title'));
  await onScreen('history');
  await phone.tapControl(t('settings.title'));
  await onScreen('more');
}

test('a tablet', async ({ launchPhone, managerApi }) => {
  const phone = await launchPhone({ session: managerApi, viewport: TABLET.viewport });
  await visitMainScreens(phone, 'en', (name) =>
    captureScreen(phone.page, `tablet-${name}`, [TABLET]),
  );
});

for (const [language, locale] of [
  ['es', 'es-ES'],
  ['fr', 'fr-FR'],
  ['pt', 'pt-BR'],
] as const) {
  test(`the locale ${locale}`, async ({ launchPhone, managerApi }) => {
    const phone = await launchPhone({ session: managerApi, locale });
    await visitMainScreens(phone, language, async (name) => {
      await captureScreen(phone.page, `${language}-${name}`, [LARGE_TEXT_PHONE, SMALL_PHONE]);
      expect.soft(await listTruncatedTexts(phone.page), `truncated on ${name}`).toEqual([]);
    });
  });
}
