import { createFakeAdapters } from '../../test/fakes/adapters';
import { createAppServices } from '../sync/appServices';
import { NetworkError } from './errors';

it('treats a truncated JSON body as a lost response', async () => {
  const adapters = createFakeAdapters();
  const headers = { 'Content-Type': 'application/json' };
  adapters.network.setHandler('GET /health', () => new Response('{"ok": tr', { headers }));

  await expect(createAppServices(adapters).api.GET('/health')).rejects.toThrow(NetworkError);
});
