import { randomBytes } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createPostgres, createRedis, runCommand, type DataServer } from './dataServers';
import { findUnusedPort, ServerProcess } from './processes';

export const CHECKOUT_PYTHON = {
  executable: resolve('backend/.venv/bin/python'),
  cwd: resolve('.'),
};

/** The fields of LoadSize in dev/backend/load_data.py. */
export interface LoadSize {
  restaurantCount?: number;
  memberCount: number;
  tableCount: number;
  itemCount: number;
  openTabCount?: number;
  historyDayCount?: number;
}

/** The members' session tokens, the manager's first. */
export type RestaurantTokens = [string, ...string[]];

export interface ApiServer extends DataServer {
  listWorkerPids(): Promise<number[]>;
}

/** The production entry on loopback, with its own PostgreSQL, Redis and SMTP processes. */
export class Cluster {
  private readonly processes: ServerProcess[] = [];
  private readonly environment: NodeJS.ProcessEnv;

  private constructor(
    private readonly directory: string,
    private readonly python: typeof CHECKOUT_PYTHON,
    readonly postgres: DataServer,
    readonly redis: DataServer,
    private readonly smtpPort: number,
  ) {
    this.environment = {
      NODE_ENV: 'production',
      PYTHONUNBUFFERED: '1',
      DATABASE_URL: postgres.url,
      REDIS_URL: redis.url,
      SECRET_KEY: randomBytes(32).toString('hex'),
      PUBLIC_BASE_URL: 'https://cloche.example',
      TRUSTED_PROXY_COUNT: '1',
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(smtpPort),
      SMTP_SECURITY: 'none',
      SMTP_SENDER: 'Cloche <hello@cloche.example>',
    };
  }

  /** Starts the data servers and migrates the database. */
  static async start(python = CHECKOUT_PYTHON): Promise<Cluster> {
    const directory = mkdtempSync(join(tmpdir(), 'cloche-cluster-'));
    const [postgres, redis] = [await createPostgres(directory), await createRedis(directory)];
    const cluster = new Cluster(directory, python, postgres, redis, await findUnusedPort());
    try {
      await cluster.startProcess(postgres.process);
      await cluster.startProcess(redis.process);
      await cluster.runModule('cloche.migrate');
    } catch (error) {
      await cluster.stop();
      throw error;
    }
    return cluster;
  }

  async stop(): Promise<void> {
    for (const serverProcess of this.processes.reverse()) await serverProcess.stop();
    rmSync(this.directory, { recursive: true });
  }

  /** Starts gunicorn with two workers. */
  async startApi(appPath = 'cloche.wsgi:app'): Promise<ApiServer> {
    const address = `127.0.0.1:${await findUnusedPort()}`;
    const url = `http://${address}`;
    const gunicorn = await this.startModule(
      ['gunicorn', '--config', 'python:cloche.gunicorn_config', '--bind', address, appPath],
      async () => (await fetch(`${url}/health`)).ok,
    );
    async function listWorkerPids(): Promise<number[]> {
      const { stdout } = await runCommand('pgrep', ['-P', String(gunicorn.pid)]);
      return stdout.trim().split('\n').map(Number);
    }
    return { url, process: gunicorn, listWorkerPids };
  }

  async startCeleryWorker(): Promise<void> {
    await this.startModule(
      [
        'celery',
        '--app',
        'cloche.wsgi:celery',
        'worker',
        '--concurrency',
        '1',
        '--loglevel',
        'info',
      ],
      () => this.readLog('celery').includes('ready.'),
    );
  }

  /** The log `aiosmtpd` has each mail that the server receives. */
  async startSmtpServer(): Promise<void> {
    await this.startModule(
      ['aiosmtpd', '--nosetuid', '--debug', '--listen', `127.0.0.1:${this.smtpPort}`],
      () => this.readLog('aiosmtpd').includes('listening'),
    );
  }

  async seedRestaurants(size: LoadSize): Promise<[RestaurantTokens, ...RestaurantTokens[]]> {
    const tokensJson = await this.runModule('dev.backend.load_data', JSON.stringify(size));
    await this.runSql('VACUUM ANALYZE');
    return JSON.parse(tokensJson);
  }

  async queryRows<Row>(query: string): Promise<Row[]> {
    return JSON.parse(
      await this.runSql(`SELECT coalesce(json_agg(result), '[]') FROM (${query}) AS result`),
    );
  }

  readLog(moduleName: string): string {
    return readFileSync(join(this.directory, `${moduleName}.log`), 'utf8');
  }

  private async runSql(statement: string): Promise<string> {
    const psqlArguments = [
      '--no-psqlrc',
      '--no-align',
      '--tuples-only',
      '--command',
      statement,
      this.postgres.url,
    ];
    return (await runCommand('psql', psqlArguments, { maxBuffer: Infinity })).stdout;
  }

  private async runModule(...moduleArguments: string[]): Promise<string> {
    const options = { cwd: this.python.cwd, env: this.environment };
    return (await runCommand(this.python.executable, ['-m', ...moduleArguments], options)).stdout;
  }

  private startModule(
    moduleArguments: string[],
    isReady: () => boolean | Promise<boolean>,
  ): Promise<ServerProcess> {
    return this.startProcess(
      new ServerProcess({
        command: this.python.executable,
        commandArguments: ['-m', ...moduleArguments],
        cwd: this.python.cwd,
        env: this.environment,
        logPath: join(this.directory, `${moduleArguments[0]}.log`),
        isReady,
      }),
    );
  }

  private async startProcess(serverProcess: ServerProcess): Promise<ServerProcess> {
    this.processes.push(serverProcess);
    await serverProcess.start();
    return serverProcess;
  }
}
