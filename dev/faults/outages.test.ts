import assert from 'node:assert/strict';
import { after, before, test, type TestContext } from 'node:test';
import { ApiSession } from '../../e2e/support/ApiSession';
import { REQUEST_TIMEOUT_MS } from '../../frontend/src/api/client';
import { Cluster, type ApiServer } from '../cluster/Cluster';
import { waitUntil } from '../cluster/processes';
import { connectSocket } from '../cluster/sockets';

let cluster: Cluster;
// Requests go to one gunicorn and sockets to another, so every event must cross Redis.
let requestApi: ApiServer;
let socketApi: ApiServer;

before(async () => {
  cluster = await Cluster.start();
  [requestApi, socketApi] = await Promise.all([cluster.startApi(), cluster.startApi()]);
});

after(() => cluster.stop());

async function connectManager(context: TestContext) {
  const [[token]] = await cluster.seedRestaurants({
    memberCount: 1,
    tableCount: 1,
    itemCount: 1,
    openTabCount: 1,
  });
  const socket = await connectSocket(socketApi.url, token);
  context.after(() => socket.disconnect());
  const eventNames: string[] = [];
  for (const name of ['connect', 'disconnect', 'table.changed'] as const)
    socket.on(name, () => eventNames.push(name));
  const waitForEvent = (name: string) =>
    waitUntil(`${name} arrived`, () => eventNames.includes(name));
  return { session: new ApiSession(token, requestApi.url), socket, waitForEvent };
}

test('an event reaches a phone on another server process', async (context) => {
  const { session, waitForEvent } = await connectManager(context);

  await session.sendRound('T1', 'Dish 1');

  await assert.doesNotReject(waitForEvent('table.changed'));
});

test('signing out disconnects a socket on another server process', async (context) => {
  const { session, waitForEvent } = await connectManager(context);

  await session.client.DELETE('/auth/sessions/current');

  await assert.doesNotReject(waitForEvent('disconnect'));
});

test('a sign-out while Redis is down closes the socket when Redis restarts', async (context) => {
  const { session, socket } = await connectManager(context);
  await cluster.redis.process.stop();
  await session.client.DELETE('/auth/sessions/current');

  await cluster.redis.process.start();

  await assert.doesNotReject(waitUntil('the socket is refused', () => !socket.active));
});

test('an invitation succeeds while Redis is frozen', async (context) => {
  const { session } = await connectManager(context);
  cluster.redis.process.sendSignal('SIGSTOP');
  context.after(() => cluster.redis.process.sendSignal('SIGCONT'));

  const { response } = await session.client.POST('/members', {
    body: { email: 'mia@bistro.example', role: 'waiter' },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });

  assert.equal(response.status, 200);
});

test('the Celery worker mails an invitation', async (context) => {
  const { session } = await connectManager(context);
  await Promise.all([cluster.startSmtpServer(), cluster.startCeleryWorker()]);

  await session.client.POST('/members', { body: { email: 'leo@bistro.example', role: 'waiter' } });

  await assert.doesNotReject(
    waitUntil('the mail arrived', () =>
      cluster.readLog('aiosmtpd').includes('To: leo@bistro.example'),
    ),
  );
});

test('a graceful shutdown does not reach the timeout for open sockets', async (context) => {
  await connectManager(context);

  await socketApi.process.stop('SIGTERM');
  context.after(() => socketApi.process.start());

  assert.doesNotMatch(cluster.readLog('gunicorn'), /graceful timeout|SIGKILL/);
});

test('a phone reconnects after a restart of the server', async (context) => {
  const { waitForEvent } = await connectManager(context);

  await socketApi.process.stop('SIGTERM');
  await socketApi.process.start();

  await assert.doesNotReject(waitForEvent('connect'));
});
