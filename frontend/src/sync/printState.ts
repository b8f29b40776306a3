import { hasEqualProperties, replaceEqualList } from '../domain/structuralSharing';
import {
  listDeadlines,
  listUnprintedTickets,
  type PrintState,
  type UnprintedTicket,
} from '../domain/unprintedTickets';
import { isOnline } from '../stores/connectionStore';
import type { MemberServices } from './memberServices';

export function hasPrinter({ printerSettingsStore }: MemberServices): boolean {
  return printerSettingsStore.getState().printer !== null;
}

export function readPrintState(services: MemberServices): PrintState {
  const { printJobs, outbox } = services.ordersStore.getState();
  const { unprintedTickets, tables } = services.floorStore.getState();
  const connection = services.connectionStore.getState();
  return {
    printJobs,
    outbox,
    serverTickets: unprintedTickets,
    tables,
    memberId: services.memberId,
    isOnline: isOnline(connection),
    clockOffsetMs: connection.clockOffsetMs,
  };
}

/** Calls `listener` now and after each change, and returns the function that unsubscribes it. */
export function watchPrintState(services: MemberServices, listener: () => void): () => void {
  const { connectionStore, floorStore, ordersStore, printerSettingsStore } = services;
  let previousInputs: object | undefined;

  // The stores also change for each response and for each tap on a draft.
  function handleStoreChange(): void {
    const inputs = { ...readPrintState(services), hasPrinter: hasPrinter(services) };
    if (previousInputs && hasEqualProperties(inputs, previousInputs)) return;
    previousInputs = inputs;
    listener();
  }

  const unsubscribeFunctions = [connectionStore, floorStore, ordersStore, printerSettingsStore].map(
    (store) => store.subscribe(handleStoreChange),
  );
  handleStoreChange();
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

/** Keeps the unprinted tickets store current, also when a timeout or a claim period ends. */
export function startUnprintedTicketUpdates(services: MemberServices): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateTickets(): void {
    const printState = readPrintState(services);
    const tickets = listUnprintedTickets(printState);
    const deadlines = listDeadlines(tickets, printState.clockOffsetMs);
    clearTimeout(timer);
    if (deadlines.length > 0)
      timer = setTimeout(updateTickets, Math.min(...deadlines) - Date.now());
    services.unprintedTicketsStore.setState((state) => shareUnchangedTickets(state, tickets), true);
  }

  const unsubscribe = watchPrintState(services, updateTickets);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

function shareUnchangedTickets(
  previous: UnprintedTicket[],
  next: UnprintedTicket[],
): UnprintedTicket[] {
  const previousById = new Map(previous.map((item) => [item.id, item]));
  const items = next.map((item) => {
    const previousItem = previousById.get(item.id);
    return previousItem && hasEqualProperties(item, previousItem) ? previousItem : item;
  });
  return replaceEqualList(previous, items);
}
