import { createFakeAdapters, type FakeAdapters } from './fakes/adapters';
import { enterText, pressControl, renderApp } from './renderApp';

/** Renders a signed-out app and requests a code, to which `handleRequest` responds. */
export async function submitEmail(
  handleRequest: () => unknown = () => ({ ok: true }),
): Promise<FakeAdapters> {
  const adapters = createFakeAdapters();
  await adapters.tokenStorage.deleteToken();
  adapters.network.setHandler('POST /auth/codes', handleRequest);
  await renderApp(adapters);
  await enterText('Your e-mail', 'ana@bistro.example');
  await pressControl('Sign in');
  return adapters;
}
