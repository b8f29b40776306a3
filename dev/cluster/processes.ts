import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;
const DEFAULT_TIMEOUT_MS = 90_000;

export async function findUnusedPort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Polls `isDone`, for which an exception counts as false, and throws after `timeoutMs`. */
export async function waitUntil(
  conditionName: string,
  isDone: () => boolean | Promise<boolean>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  let lastError: unknown;
  while (Date.now() < deadline) {
    try {
      if (await isDone()) return;
    } catch (error) {
      lastError = error;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`"${conditionName}" is still false after ${timeoutMs} ms`, { cause: lastError });
}

interface ServerOptions extends Pick<SpawnOptions, 'cwd' | 'env' | 'uid' | 'gid'> {
  command: string;
  commandArguments: string[];
  logPath: string;
  isReady(): boolean | Promise<boolean>;
}

/** A child process that can be stopped and started again. */
export class ServerProcess {
  private child: ChildProcess | null = null;

  constructor(private readonly options: ServerOptions) {}

  get pid(): number | undefined {
    return this.child?.pid;
  }

  async start(): Promise<void> {
    const { command, commandArguments, logPath, isReady, ...spawnOptions } = this.options;
    const logFile = openSync(logPath, 'a');
    this.child = spawn(command, commandArguments, {
      ...spawnOptions,
      stdio: ['ignore', logFile, logFile],
    });
    this.child.once('exit', () => (this.child = null));
    closeSync(logFile);
    await waitUntil(`the process that logs to ${logPath} is ready`, isReady);
  }

  sendSignal(signal: NodeJS.Signals): void {
    this.child?.kill(signal);
  }

  async stop(signal: NodeJS.Signals = 'SIGINT'): Promise<void> {
    if (!this.child) return;
    const exit = once(this.child, 'exit');
    this.sendSignal(signal);
    // A frozen process handles the signal only when it continues.
    this.sendSignal('SIGCONT');
    await exit;
  }
}
