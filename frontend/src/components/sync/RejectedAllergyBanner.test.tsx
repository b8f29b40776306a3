import { buildSnapshot, buildTab, buildTable } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakes/FakeServer';
import { advanceTime, enterText, pressControl, renderScreen } from '../../../test/renderApp';
import { MAX_RETRY_DELAY_MS } from '../../sync/outboxProcessor';

it("adds the allergy note of a rejected opening to the table's current tab", async () => {
  const { network } = await renderScreen('Home', undefined);
  for (const name of ['T1, free', '3 guests', 'Guests and allergies']) await pressControl(name);
  await enterText('Allergies', 'nuts');
  await pressControl('Save');
  network.snapshot = buildSnapshot([buildTable({ tab: buildTab() })], { revision: 2 });
  network.setHandler('POST /tabs', () => createErrorResponse(409, 'table_changed'));
  await advanceTime(MAX_RETRY_DELAY_MS);
  await advanceTime();

  await pressControl('Add');

  expect(network.listRequestBodies('PATCH /tabs/tab-1')[0]).toMatchObject({ allergyNote: 'nuts' });
});
