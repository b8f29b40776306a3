import { screen } from '@testing-library/react-native';
import { buildMember } from '../../../test/factories';
import { createErrorResponse, type FakeServer } from '../../../test/fakes/FakeServer';
import { advanceTime, enterText, pressControl, renderScreen } from '../../../test/renderApp';
import { ANA, INVITED_ZOE, LEO, publishAccountChange } from '../../../test/staff';

async function renderStaff(staff = [ANA, LEO, INVITED_ZOE]): Promise<FakeServer> {
  return (await renderScreen('Staff', undefined, { staff })).network;
}

it('shows who has alerts on', async () => {
  await renderStaff();

  expect(screen.getByLabelText('Ana, You · Manager · Alerts on')).toBeOnTheScreen();
  expect(screen.getByLabelText('Leo, Waiter · Alerts off')).toBeOnTheScreen();
});

it('suggests an invitation to the only member', async () => {
  await renderStaff([ANA]);

  expect(screen.getByText('Only you so far')).toBeOnTheScreen();
});

it('invites with the address, name and role', async () => {
  const server = await renderStaff();

  await pressControl('Invite someone');
  await enterText('E-mail', ' Max@Bistro.example ');
  await enterText('Name (optional)', 'Max');
  await pressControl(/^Manager, /);
  await pressControl('Send invitation');

  expect(server.listRequestBodies('POST /members')).toEqual([
    { email: 'max@bistro.example', displayName: 'Max', role: 'manager' },
  ]);
});

describe('an invitation that the server refuses', () => {
  beforeEach(async () => {
    const server = await renderStaff();
    server.setHandler('POST /members', () => createErrorResponse(409, 'already_on_staff', 'email'));
    await pressControl('Invite someone');
    await enterText('E-mail', LEO.email);
    await pressControl('Send invitation');
  });

  it('shows the reason', () => {
    expect(screen.getByText('This person is already on your staff list.')).toBeOnTheScreen();
  });

  it('keeps the address in its field', () => {
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(LEO.email);
  });
});

it('explains that an invitation needs a connection', async () => {
  const server = await renderStaff();
  server.isReachable = false;
  server.emitEvent('restaurant.changed', { revision: 2 });
  await advanceTime();

  await pressControl('Invite someone');

  expect(screen.getByText('This needs a connection')).toBeOnTheScreen();
});

it('resends an invitation', async () => {
  const server = await renderStaff();
  server.setHandler('POST /members/zoe/resend', () => INVITED_ZOE);

  await pressControl(/^Zoe, /);
  await pressControl('Send the e-mail again');

  expect(screen.getByText('Invitation sent to zoe@bistro.example')).toBeOnTheScreen();
});

it('revokes an invitation after a confirmation', async () => {
  const server = await renderStaff();

  await pressControl(/^Zoe, /);
  await pressControl('Revoke invitation');
  await pressControl('Revoke');

  expect(server.listRequestBodies('DELETE /members/zoe')).toHaveLength(1);
});

it('changes a role after a confirmation', async () => {
  const server = await renderStaff();

  await pressControl(/^Leo, /);
  await pressControl(/^Manager, /);
  await pressControl('Make manager');

  expect(server.listRequestBodies('PATCH /members/leo')).toEqual([{ role: 'manager' }]);
});

it('shows why a removal failed', async () => {
  const server = await renderStaff();
  server.setHandler('DELETE /members/leo', () => createErrorResponse(403, 'forbidden'));

  await pressControl(/^Leo, /);
  await pressControl('Remove from staff');
  await pressControl('Remove Leo');

  expect(screen.getByText('Only a manager can do this.')).toBeOnTheScreen();
});

it('explains that the last manager cannot become a waiter', async () => {
  await renderStaff([ANA, LEO, { ...INVITED_ZOE, role: 'manager' }]);

  await pressControl(/^Ana, /);
  await pressControl(/^Waiter, /);

  expect(screen.getByText(/^The restaurant needs a manager/)).toBeOnTheScreen();
});

describe('when the manager is demoted', () => {
  beforeEach(async () => {
    await publishAccountChange(await renderStaff(), { member: buildMember({ role: 'waiter' }) });
  });

  it('closes', () => {
    expect(screen.queryByText('Invite someone')).not.toBeOnTheScreen();
  });

  it('names the new role', () => {
    expect(screen.getByText('You are now a waiter')).toBeOnTheScreen();
  });
});
