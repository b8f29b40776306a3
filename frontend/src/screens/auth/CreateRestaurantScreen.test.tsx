import { buildAccount } from '../../../test/factories';
import { createFakeAdapters } from '../../../test/fakes/adapters';
import { enterText, pressControl, renderApp } from '../../../test/renderApp';

jest.mock('expo-localization', () => {
  const locales = [{ languageCode: 'en', regionCode: 'IE', currencyCode: 'EUR' }];
  return {
    getLocales: () => locales,
    useLocales: () => locales,
    getCalendars: () => [{ timeZone: 'Europe/Dublin' }],
  };
});

it.each([
  ['currency', 'EUR'],
  ['timeZone', 'Europe/Dublin'],
])("creates a restaurant with the phone's %s", async (fieldName, expectedValue) => {
  const adapters = createFakeAdapters({
    account: buildAccount({ member: null, restaurant: null }),
  });
  await renderApp(adapters);
  await enterText('Restaurant name', 'Test Bistro');

  await pressControl('Create restaurant');

  expect(adapters.network.listRequestBodies('POST /restaurants')).toMatchObject([
    { [fieldName]: expectedValue },
  ]);
});
