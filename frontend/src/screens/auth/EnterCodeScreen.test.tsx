import { advanceTime, enterText, pressControl } from '../../../test/renderApp';
import { submitEmail } from '../../../test/signIn';

it('submits a pasted code automatically', async () => {
  const { network } = await submitEmail();

  await enterText('6-digit code', '123 456');

  expect(network.listRequestBodies('POST /auth/sessions')).toMatchObject([{ code: '123456' }]);
});

it('stores the token of an accepted code', async () => {
  const { network, tokenStorage } = await submitEmail();
  network.setHandler('POST /auth/sessions', () => ({ token: 'new-token' }));

  await enterText('6-digit code', '123456');

  expect(tokenStorage.getToken()).toBe('new-token');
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
