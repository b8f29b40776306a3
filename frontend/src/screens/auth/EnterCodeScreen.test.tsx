import { advanceTime, enterText, pressControl } from '../../../test/renderApp';
import { submitEmail } from '../../../test/signIn';

it('submits a pasted code by itself and stores the token', async () => {
  const { network, tokenStorage } = await submitEmail();
  network.setHandler('POST /auth/sessions', ({ code }: { code: string }) => ({
    token: `token-${code}`,
  }));

  await enterText('6-digit code', '123 456');

  expect(tokenStorage.getToken()).toBe('token-123456');
});

it('sends no new code during the countdown', async () => {
  const { network } = await submitEmail();

  await pressControl(/^New code in/);

  expect(network.listRequestBodies('POST /auth/codes')).toHaveLength(1);
});

it('sends a new code after the countdown', async () => {
  const { network } = await submitEmail();
  await advanceTime(30_000);

  await pressControl('Send a new code');

  expect(network.listRequestBodies('POST /auth/codes')).toHaveLength(2);
});
