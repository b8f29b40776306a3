import { createAppServices } from '../src/sync/appServices';
import {
  createMemberServices,
  startMemberServices,
  type MemberServices,
} from '../src/sync/memberServices';
import { buildMembership } from './factories';
import type { FakeAdapters } from './fakes/adapters';

const stopFunctions: (() => void)[] = [];

/** Stops every running instance, as when the app's process ends. */
export function stopServices(): void {
  stopFunctions.splice(0).forEach((stopInstance) => stopInstance());
}

afterEach(stopServices);

/** Starts a member's background processes without React, and waits for their first requests. */
export async function startServices(adapters: FakeAdapters): Promise<MemberServices> {
  const services = createMemberServices(createAppServices(adapters), buildMembership());
  stopFunctions.push(startMemberServices(services));
  await jest.advanceTimersByTimeAsync(1);
  return services;
}
