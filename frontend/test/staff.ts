import type { Account, StaffMember } from '../src/api/types';
import { buildAccount, buildMember } from './factories';
import type { FakeServer } from './fakes/FakeServer';
import { advanceTime } from './renderApp';

export const ANA: StaffMember = { ...buildMember(), hasAlertsEnabled: true };
export const LEO: StaffMember = {
  ...buildMember({
    id: 'leo',
    userId: 'user-2',
    displayName: 'Leo',
    email: 'leo@bistro.example',
    role: 'waiter',
  }),
  hasAlertsEnabled: false,
};
export const INVITED_ZOE: StaffMember = {
  ...LEO,
  id: 'zoe',
  userId: null,
  displayName: 'Zoe',
  email: 'zoe@bistro.example',
  status: 'invited',
};

/** Changes the signed-in user's account as another phone would. */
export async function publishAccountChange(
  server: FakeServer,
  overrides: Partial<Account>,
): Promise<void> {
  server.account = buildAccount(overrides);
  server.emitEvent('restaurant.changed', { revision: 2 });
  await advanceTime();
  // The navigator reacts to the new account in a second render.
  await advanceTime();
}
