import { screen } from '@testing-library/react-native';
import { buildAccount } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakes/FakeServer';
import { createFakeAdapters } from '../../../test/fakes/adapters';
import { advanceTime, enterText, pressControl, renderApp } from '../../../test/renderApp';

jest.mock('expo-localization', () => {
  const locales = [{ languageCode: 'en', regionCode: 'IE', currencyCode: 'EUR' }];
  return {
    getLocales: () => locales,
    useLocales: () => locales,
    getCalendars: () => [{ timeZone: 'Europe/Dublin' }],
  };
});

async function submitEmail(handleRequest: () => unknown = () => ({ ok: true })) {
  const adapters = createFakeAdapters();
  await adapters.tokenStorage.deleteToken();
  adapters.network.setHandler('POST /auth/codes', handleRequest);
  await renderApp(adapters);
  await enterText('Your e-mail', 'ana@bistro.example');
  await pressControl('Sign in');
  return adapters;
}

it('shows a mail failure on Sign-in', async () => {
  await submitEmail(() => createErrorResponse(503, 'mail_failed'));

  expect(screen.getByText(/^We could not send the e-mail/)).toBeOnTheScreen();
});

it('submits a pasted code by itself and stores the token', async () => {
  const { network, tokenStorage } = await submitEmail();
  network.setHandler('POST /auth/sessions', ({ code }: { code: string }) => ({
    token: `token-${code}`,
  }));

  await enterText('6-digit code', '123 456');

  expect(tokenStorage.getToken()).toBe('token-123456');
});

it('sends a new code after the countdown', async () => {
  const { network } = await submitEmail();
  await pressControl(/^New code in/);
  await advanceTime(30_000);

  await pressControl('Send a new code');

  expect(network.listRequestBodies('POST /auth/codes')).toHaveLength(2);
});

it("creates a restaurant with the phone's currency and time zone", async () => {
  const adapters = createFakeAdapters({
    account: buildAccount({ member: null, restaurant: null }),
  });
  await renderApp(adapters);
  await enterText('Restaurant name', 'Test Bistro');

  await pressControl('Create restaurant');

  expect(adapters.network.listRequestBodies('POST /restaurants')).toMatchObject([
    { currency: 'EUR', timeZone: 'Europe/Dublin' },
  ]);
});

it('offers Try again when the account does not load', async () => {
  await renderApp(createFakeAdapters({ isReachable: false }));

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
