import { randomUUID } from 'node:crypto';
import type { Adapters } from '../../frontend/src/adapters/adapters';
import { createNetwork, type Network } from '../../frontend/src/adapters/network';
import type { KeyValueStorage } from '../../frontend/src/adapters/storage';
import type { Membership } from '../../frontend/src/api/types';
import { createAppServices, DEVICE_ID_KEY } from '../../frontend/src/sync/appServices';
import {
  createMemberServices,
  startMemberServices,
  type MemberServices,
} from '../../frontend/src/sync/memberServices';
import type { FakeKitchenPrinter } from '../../frontend/test/fakes/FakeKitchenPrinter';
import { createFakeAdapters } from '../../frontend/test/fakes/adapters';
import {
  createMemoryStorage,
  createMemoryTokenStorage,
} from '../../frontend/test/fakes/memoryStorage';
import type { SeededRandom } from './random';

interface PhoneOptions {
  apiUrl: string;
  token: string;
  membership: Membership;
  printer: FakeKitchenPrinter;
  random: SeededRandom;
}

/** Runs the app's real sync and print code on a disk that survives restarts and a lossy network. */
export class SimulatedPhone {
  readonly disk = createMemoryStorage({ [DEVICE_ID_KEY]: randomUUID() });
  /** The probability that a request is lost, and also that its response is. */
  lossProbability = 0;
  lostResponseCount = 0;
  private process: { services: MemberServices; kill(): void } | null = null;

  constructor(private readonly options: PhoneOptions) {}

  get services(): MemberServices {
    if (!this.process) throw new Error('the app is not running');
    return this.process.services;
  }

  /** Kills the app, if it is running, and starts it from the disk. */
  restartApp(): void {
    this.killApp();
    const lifetime = new AbortController();
    const services = createMemberServices(
      createAppServices(this.createAdapters(lifetime.signal)),
      this.options.membership,
    );
    lifetime.signal.addEventListener('abort', startMemberServices(services));
    this.process = { services, kill: () => lifetime.abort() };
  }

  killApp(): void {
    this.process?.kill();
    this.process = null;
  }

  private createAdapters(lifetime: AbortSignal): Adapters {
    // The continuations of a killed app still run in this process, but must not reach the disk.
    const storage: KeyValueStorage = {
      getItem: this.disk.getItem,
      setItem: (key, value) => lifetime.aborted || this.disk.setItem(key, value),
      removeItem: (key) => lifetime.aborted || this.disk.removeItem(key),
    };
    return {
      ...createFakeAdapters(),
      network: this.createLossyNetwork(lifetime),
      printerDriver: this.options.printer,
      storage,
      tokenStorage: createMemoryTokenStorage(this.options.token),
    };
  }

  private createLossyNetwork(lifetime: AbortSignal): Network {
    const { apiUrl, random } = this.options;
    return {
      ...createNetwork(apiUrl),
      fetch: async (request, init) => {
        if (lifetime.aborted || random.drawBoolean(this.lossProbability))
          throw new Error('request lost');
        const response = await fetch(request, init);
        if (!random.drawBoolean(this.lossProbability)) return response;
        await response.arrayBuffer();
        this.lostResponseCount += 1;
        throw new Error('response lost');
      },
    };
  }
}
