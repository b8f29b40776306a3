import { execFile, execFileSync } from 'node:child_process';
import { chmodSync, chownSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { findUnusedPort, ServerProcess } from './processes';

export const runCommand = promisify(execFile);

export interface DataServer {
  url: string;
  process: ServerProcess;
}

export async function createPostgres(directory: string): Promise<DataServer> {
  const binaryDirectory = readCommandOutput('pg_config', '--bindir');
  const dataDirectory = join(directory, 'postgres');
  const port = String(await findUnusedPort());
  mkdirSync(dataDirectory);

  // PostgreSQL refuses to run as root.
  const uid =
    process.getuid?.() === 0 ? Number(readCommandOutput('id', '-u', 'nobody')) : undefined;
  if (uid !== undefined) {
    chmodSync(directory, 0o711);
    chownSync(dataDirectory, uid, 0);
  }
  const initdbArguments = [
    '--username=cloche',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
    dataDirectory,
  ];
  await runCommand(join(binaryDirectory, 'initdb'), initdbArguments, { uid, cwd: dataDirectory });

  return {
    url: `postgresql://cloche@127.0.0.1:${port}/postgres`,
    process: new ServerProcess({
      command: join(binaryDirectory, 'postgres'),
      commandArguments: ['-D', dataDirectory, '-h', '127.0.0.1', '-p', port, '-k', ''],
      uid,
      cwd: dataDirectory,
      logPath: join(directory, 'postgres.log'),
      isReady: () =>
        runCommand(join(binaryDirectory, 'pg_isready'), ['-h', '127.0.0.1', '-p', port]).then(
          Boolean,
        ),
    }),
  };
}

export async function createRedis(directory: string): Promise<DataServer> {
  const port = String(await findUnusedPort());
  return {
    url: `redis://127.0.0.1:${port}`,
    process: new ServerProcess({
      command: 'redis-server',
      commandArguments: ['--bind', '127.0.0.1', '--port', port, '--save', ''],
      cwd: directory,
      logPath: join(directory, 'redis.log'),
      isReady: () => runCommand('redis-cli', ['-h', '127.0.0.1', '-p', port, 'ping']).then(Boolean),
    }),
  };
}

function readCommandOutput(command: string, ...commandArguments: string[]): string {
  return execFileSync(command, commandArguments, { encoding: 'utf8' }).trim();
}
