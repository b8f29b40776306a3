import { screen } from '@testing-library/react-native';
import { buildAccount, buildDraft, buildDraftLine } from '../../../test/factories';
import { createFakeAdapters, type FakeAdapters } from '../../../test/fakes/adapters';
import { enterText, pressControl, renderApp, renderScreen } from '../../../test/renderApp';
import { ANA, LEO } from '../../../test/staff';
import { createOrdersStore } from '../../stores/ordersStore';

it('saves the trimmed display name', async () => {
  const { network } = await renderScreen('Profile', undefined);

  await pressControl('Edit name');
  await enterText('Name', ' Anabel ');
  await pressControl('Save');

  expect(network.listRequestBodies('PATCH /me')).toEqual([{ displayName: 'Anabel' }]);
});

it.each([/^Leave the restaurant/, /^Delete account/])(
  'sends the last manager from %s to Staff',
  async (rowLabel) => {
    await renderScreen('Profile', undefined, { staff: [ANA, LEO] });

    await pressControl(rowLabel);
    await pressControl('Open Staff');

    expect(screen.getByText('Invite someone')).toBeOnTheScreen();
  },
);

it('warns the only member that deleting the account closes the restaurant', async () => {
  await renderScreen('Profile', undefined, { staff: [ANA] });

  await pressControl(/^Delete account/);

  expect(screen.getByText('This also closes Test Bistro')).toBeOnTheScreen();
});

describe('for a waiter with a draft', () => {
  let adapters: FakeAdapters;

  beforeEach(async () => {
    adapters = createFakeAdapters({ account: buildAccount({ member: LEO }) });
    adapters.network.setHandler('DELETE /me', () => ({ ok: true }));
    createOrdersStore(adapters.storage, LEO).setState({ drafts: [buildDraft([buildDraftLine()])] });
    await renderApp(adapters);
    await pressControl('More');
    await pressControl(/^Leo, /);
  });

  async function deleteAccount(): Promise<void> {
    await pressControl(/^Delete account/);
    await pressControl('Delete my account');
  }

  function countStoredDrafts(): number {
    return createOrdersStore(adapters.storage, LEO).getState().drafts.length;
  }

  it.each([/^Leave the restaurant/, /^Delete account/])(
    'warns about it on %s',
    async (rowLabel) => {
      await pressControl(rowLabel);

      expect(screen.getByText('Unsent work for T1')).toBeOnTheScreen();
    },
  );

  it('returns to Sign-in after the deletion', async () => {
    await deleteAccount();

    expect(screen.getByLabelText('Your e-mail')).toBeOnTheScreen();
  });

  it('erases the draft with the account', async () => {
    await deleteAccount();

    expect(countStoredDrafts()).toBe(0);
  });

  describe('if the deletion fails', () => {
    beforeEach(async () => {
      adapters.network.isReachable = false;
      await deleteAccount();
    });

    it('shows the error', () => {
      expect(screen.getByText(/^No answer from the server/)).toBeOnTheScreen();
    });

    it('keeps the draft', () => {
      expect(countStoredDrafts()).toBe(1);
    });
  });
});
