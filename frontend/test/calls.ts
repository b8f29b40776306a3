import type { Call, Table } from '../src/api/types';
import type { AttendedCall } from '../src/hooks/calls';
import { buildCall, buildTab, buildTable, SERVICE_TIME } from './factories';
import type { FakeServer } from './fakes/FakeServer';

/** An occupied table with an open call. Its IDs follow from `tableNumber`, as in "call-4". */
export function buildCallingTable(tableNumber: number, callOverrides: Partial<Call> = {}): Table {
  const tableId = `table-${tableNumber}`;
  return buildTable({
    tab: buildTab({ id: `tab-${tableNumber}`, tableId, tableLabel: `T${tableNumber}` }),
    openCall: buildCall({ id: `call-${tableNumber}`, tableId, ...callOverrides }),
  });
}

export function buildAttendedCall(overrides: Partial<AttendedCall> = {}): AttendedCall {
  return {
    id: 'call-4',
    tableLabel: 'T4',
    request: null,
    createdAt: SERVICE_TIME,
    attendedAt: '2027-01-10T20:01:05Z',
    attendedBy: 'member-2',
    attendedByName: 'Leo',
    ...overrides,
  };
}

/** Writes `table` to the server's snapshot with the next revision, and emits no event. */
export function storeServerTable(server: FakeServer, table: Table): Table {
  const { tables, revision } = server.snapshot;
  const storedTable = { ...table, revision: revision + 1 };
  server.snapshot = {
    ...server.snapshot,
    revision: storedTable.revision,
    tables: [...tables.filter(({ id }) => id !== table.id), storedTable],
  };
  return storedTable;
}

export function acceptAttendRequest(server: FakeServer, tableNumber: number): void {
  server.setHandler(`POST /calls/call-${tableNumber}/attend`, () => ({
    tables: [storeServerTable(server, { ...buildCallingTable(tableNumber), openCall: null })],
    tickets: [],
  }));
}
