import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { CHECKOUT_PYTHON, Cluster } from '../cluster/Cluster';
import { runCommand } from '../cluster/dataServers';

const directory = mkdtempSync(join(tmpdir(), 'cloche-wheel-'));
let wheelPath: string;
let cluster: Cluster;
let apiUrl: string;

before(async () => {
  await runCommand('poetry', [
    '-C',
    'backend',
    'build',
    '--format',
    'wheel',
    '--output',
    directory,
  ]);
  wheelPath = join(directory, ...readdirSync(directory));
  const executable = join(directory, 'environment/bin/python');
  await runCommand(CHECKOUT_PYTHON.executable, ['-m', 'venv', join(directory, 'environment')]);
  await runCommand(executable, ['-m', 'pip', 'install', '--quiet', wheelPath]);

  cluster = await Cluster.start({ executable, cwd: directory });
  apiUrl = (await cluster.startApi()).url;
});

after(async () => {
  await cluster?.stop();
  rmSync(directory, { recursive: true });
});

test('the wheel has nothing from dev/ or tests/', async () => {
  const { stdout } = await runCommand(CHECKOUT_PYTHON.executable, [
    '-m',
    'zipfile',
    '--list',
    wheelPath,
  ]);

  assert.match(stdout, /^cloche\/wsgi\.py/m);
  assert.doesNotMatch(stdout, /(^|\/)(dev|tests?)\//m);
});

test('the installed wheel serves the API from the database that it migrated', async () => {
  const response = await fetch(`${apiUrl}/me`, { headers: { Authorization: 'Bearer unknown' } });

  assert.equal(response.status, 401);
});

test('the installed wheel serves every file that the customer page links', async () => {
  const pageUrl = `${apiUrl}/call/unknown`;
  const html = await (await fetch(pageUrl)).text();
  const filePaths = html.match(/(?<=(src|href)=")[^"]*static\/[^"]+/g) ?? [];

  const responses = await Promise.all(filePaths.map((path) => fetch(new URL(path, pageUrl))));

  assert.deepEqual(new Set(responses.map((response) => response.status)), new Set([200]));
});
