import { i18n, type Language } from '../../frontend/src/i18n';
import type { Phone } from '../support/Phone';
import { test } from '../support/fixtures';
import { captureScreen, scaleText, SMALL_PHONE, TABLET } from '../support/screenshots';

async function visitMainScreens(
  phone: Phone,
  language: Language,
  onScreen: (name: string) => Promise<void>,
): Promise<void> {
  const t = i18n.getFixedT(language);
  await phone.getTile('T1').waitFor();
  await onScreen('map');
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
    await visitMainScreens(phone, language, (name) =>
      captureScreen(phone.page, `${language}-${name}`, [SMALL_PHONE]),
    );
  });
}

test('a font scale of 130%', async ({ managerPhone: phone }) => {
  await visitMainScreens(phone, 'en', async (name) => {
    await scaleText(phone.page, 1.3);
    await captureScreen(phone.page, `large-text-${name}`, [SMALL_PHONE]);
  });
});
