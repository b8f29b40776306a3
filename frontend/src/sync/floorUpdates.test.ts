import { setServerReachable } from '../../test/connection';
import { buildTable } from '../../test/factories';
import { sendRound, startPhone } from '../../test/testPhone';

it("keeps a table with a pending round identical when another table's event arrives", async () => {
  const phone = await startPhone();
  await setServerReachable(phone.server, false);
  await sendRound(phone);
  const [expectedTable] = phone.services.floorStore.getState().tables;

  phone.server.emitEvent('table.changed', buildTable({ id: 'table-2', label: 'T9', revision: 9 }));

  expect(phone.services.floorStore.getState().tables[0]).toBe(expectedTable);
});
