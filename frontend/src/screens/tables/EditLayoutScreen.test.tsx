import { act, screen } from '@testing-library/react-native';
import {
  buildAccount,
  buildMember,
  buildSnapshot,
  buildTab,
  buildTable,
} from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakes/FakeServer';
import { advanceTime, enterText, pressControl, renderScreen } from '../../../test/renderApp';
import { renderEditor, ZONES } from '../../../test/renderEditor';

const BATCH_ROUTE = 'POST /tables/batch';
const UPDATE_ROUTE = 'PATCH /tables/table-1';

describe('adding tables', () => {
  it('adds the table with the next label in one tap', async () => {
    const network = await renderEditor([buildTable({ label: 'P1' })]);

    await pressControl('Add table');

    expect(network.listRequestBodies(BATCH_ROUTE)).toEqual([{ labels: ['P2'], zoneId: 'zone-1' }]);
  });

  it('selects the new table', async () => {
    const network = await renderEditor([buildTable({ label: 'P1' })]);
    const newTable = buildTable({ id: 'table-2', label: 'P2', x: 120, revision: 2 });
    network.setHandler(BATCH_ROUTE, () => ({ tables: [newTable], tickets: [] }));

    await pressControl('Add table');

    expect(screen.getByRole('radio', { name: 'P2, free' })).toBeChecked();
  });

  it('adds several with a count, a prefix and a shape', async () => {
    const network = await renderEditor([buildTable()]);
    await pressControl('Terrace');

    await pressControl('Add several at once');
    await enterText('Number of tables', '2');
    await enterText('Label prefix', 'Bar ');
    await pressControl('Round');
    await pressControl('Add 2 tables');

    expect(network.listRequestBodies(BATCH_ROUTE)).toEqual([
      { labels: ['Bar 1', 'Bar 2'], shape: 'round', zoneId: 'zone-2' },
    ]);
  });

  it('finishes when the tables of a request without a response appear', async () => {
    const network = await renderEditor([buildTable({ label: 'P1' })]);
    network.setHandler(BATCH_ROUTE, () => Promise.reject(new TypeError('response lost')));
    await pressControl(/^Add several/);
    await enterText('Number of tables', '1');
    await pressControl('Add 1 table');
    await advanceTime();

    const newTable = buildTable({ id: 'table-2', label: 'P2', x: 120, revision: 2 });
    act(() => network.emitEvent('table.changed', newTable));
    await advanceTime();

    expect(screen.queryByLabelText('Number of tables')).not.toBeOnTheScreen();
  });

  it.each(['', '500', '1.5', 'x'])('rejects the count "%s"', async (count) => {
    await renderEditor([buildTable()]);

    await pressControl('Add several at once');
    await enterText('Number of tables', count);
    await pressControl('Add');

    expect(screen.getByText('Enter a number from 1 to 499.')).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    const network = await renderEditor([buildTable()]);
    network.isReachable = false;
    act(() => network.emitConnectionEvent('disconnect'));

    await pressControl('Add table');

    expect(screen.getByText('This needs a connection')).toBeOnTheScreen();
  });
});

describe('the selected table', () => {
  async function renameFirstTable(label: string): Promise<void> {
    await pressControl('T1, free');
    await pressControl('Rename');
    await enterText('Label', label);
    await pressControl('Save');
  }

  it('is renamed', async () => {
    await renderEditor([buildTable()]);

    await renameFirstTable('Window');

    expect(screen.getByRole('radio', { name: 'Window, free' })).toBeOnTheScreen();
  });

  describe('renamed to a label that is in use', () => {
    beforeEach(async () => {
      const network = await renderEditor([buildTable()]);
      network.setHandler(UPDATE_ROUTE, () => createErrorResponse(422, 'label_taken', 'label'));
      await renameFirstTable('T2');
    });

    it('shows the error', () => {
      expect(screen.getByText('Another table has this label.')).toBeOnTheScreen();
    });

    it('keeps the typed label', () => {
      expect(screen.getByLabelText('Label')).toHaveDisplayValue('T2');
    });
  });

  it('changes its shape', async () => {
    const network = await renderEditor([buildTable()]);
    await pressControl('T1, free');

    await pressControl('Make round');

    expect(network.listRequestBodies(UPDATE_ROUTE)).toEqual([{ shape: 'round' }]);
  });

  describe('moved to another zone', () => {
    beforeEach(async () => {
      await renderEditor([buildTable()]);
      await pressControl('T1, free');
      await pressControl('Change zone');
      await pressControl('Move to Terrace');
    });

    it('switches the editor to that zone', () => {
      expect(screen.getByRole('radio', { name: 'Terrace, Edit zone' })).toBeChecked();
    });

    it('stays selected', () => {
      expect(screen.getByRole('button', { name: 'Rename' })).toBeOnTheScreen();
    });
  });

  it('is deleted after a confirmation', async () => {
    const network = await renderEditor([buildTable()]);
    network.setHandler('DELETE /tables/table-1', () => {
      network.snapshot = buildSnapshot([], { revision: 2 });
      return { tables: [], tickets: [] };
    });
    await pressControl('T1, free');

    await pressControl('Delete');
    await pressControl('Delete T1');

    expect(screen.getByText('No tables in this zone')).toBeOnTheScreen();
  });

  it('cannot be deleted while it is occupied', async () => {
    await renderEditor([buildTable({ tab: buildTab() })]);
    await pressControl('T1, occupied');

    await pressControl('Delete');

    expect(screen.getByText(/Only a free table can be deleted/)).toBeOnTheScreen();
  });
});

describe('zones', () => {
  it('selects a new zone', async () => {
    const network = await renderEditor([buildTable()]);
    network.setHandler('POST /zones', ({ name }) => {
      const zone = { id: 'zone-3', name };
      network.snapshot = buildSnapshot([], { revision: 2, zones: [...ZONES, zone] });
      return zone;
    });

    await pressControl('Add zone');
    await enterText('Name', 'Bar');
    await pressControl('Save');

    expect(screen.getByRole('radio', { name: 'Bar, Edit zone' })).toBeChecked();
  });

  it('renames the selected zone', async () => {
    const network = await renderEditor([buildTable()]);

    await pressControl('Main room, Edit zone');
    await enterText('Name', 'Hall');
    await pressControl('Save');

    expect(network.listRequestBodies('PATCH /zones/zone-1')).toEqual([{ name: 'Hall' }]);
  });

  it('names the zone that receives the tables of a deleted one', async () => {
    await renderEditor([buildTable()]);

    await pressControl('Main room, Edit zone');
    await pressControl('Delete zone');

    expect(screen.getByText('Its table moves to Terrace.')).toBeOnTheScreen();
  });

  it('keeps the only zone', async () => {
    await renderEditor([buildTable()], ZONES.slice(0, 1));

    await pressControl('Main room, Edit zone');
    await pressControl('Delete zone');

    expect(screen.getByText('A restaurant needs at least one zone.')).toBeOnTheScreen();
  });
});

it.each([
  { name: 'Edit layout', tables: [buildTable()] },
  { name: 'Add table', tables: [] },
])('hides $name from a waiter', async ({ name, tables }) => {
  const account = buildAccount({ member: buildMember({ role: 'waiter' }) });

  await renderScreen('Home', undefined, { account, snapshot: buildSnapshot(tables) });

  expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
});
