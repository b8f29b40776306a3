import { unwrapResponse } from '../api/client';
import type { ChangeSet, Schemas } from '../api/types';
import type { DraftLine } from '../domain/drafts';
import type { OutboxEntry } from '../domain/outbox';
import type { MemberServices } from './memberServices';
import { buildTicketFields } from './ticketWrites';

export function sendEntry(services: MemberServices, entry: OutboxEntry): Promise<ChangeSet> {
  const { api } = services;
  const write = {
    id: entry.id,
    occurredAt: entry.occurredAt,
    ...buildTicketFields(services, entry),
  };
  const tabParams = { path: { tab_id: entry.tab.id } };

  switch (entry.kind) {
    case 'openTab': {
      const { tableId, guests, customerName } = entry.tab;
      return unwrapResponse(
        api.POST('/tabs', { body: { ...write, tableId, guests, customerName } }),
      );
    }
    case 'updateTab':
      return unwrapResponse(
        api.PATCH('/tabs/{tab_id}', { params: tabParams, body: entry.changes }),
      );
    case 'sendRound': {
      const body = { ...write, lines: entry.lines.map(createLineRequest) };
      return unwrapResponse(api.POST('/tabs/{tab_id}/rounds', { params: tabParams, body }));
    }
    case 'cancelLine': {
      const params = { path: { line_id: entry.lineId } };
      const body = {
        ...write,
        qty: entry.qty,
        expectedQty: entry.expectedQty,
        reason: entry.reason,
      };
      return unwrapResponse(api.POST('/lines/{line_id}/cancel', { params, body }));
    }
    case 'printCheck': {
      const body = { ...write, expectedTab: entry.expectedTab, isBySeat: entry.isBySeat };
      return unwrapResponse(api.POST('/tabs/{tab_id}/check', { params: tabParams, body }));
    }
    case 'reportTicket': {
      const params = { path: { ticket_id: entry.ticketId } };
      return unwrapResponse(api.PATCH('/tickets/{ticket_id}', { params, body: entry.report }));
    }
  }
}

function createLineRequest(line: DraftLine): Schemas['RoundLineRequest'] {
  const { id, menuItemId, qty, note, seat } = line;
  if (menuItemId !== null) {
    return { id, menuItemId, qty, note, seat, choiceIds: line.options.map((option) => option.id) };
  }
  const { name, basePriceCents: priceCents, printToKitchen } = line;
  return { id, qty, note, seat, customItem: { name, priceCents, printToKitchen } };
}
