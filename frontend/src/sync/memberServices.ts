import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Account, Membership } from '../api/types';
import type { Floor } from '../domain/floor';
import type { UnprintedTicket } from '../domain/unprintedTickets';
import { createAlertSettingsStore, type AlertSettingsStore } from '../stores/alertSettingsStore';
import { createOrdersStore, type OrdersStore } from '../stores/ordersStore';
import type { AppServices } from './appServices';
import { startCallAlerts } from './callAlerts';
import { startDraftForwarding } from './draftForwarding';
import { readFloor, startFloorUpdates } from './floorUpdates';
import { startKeepAlive } from './keepAlive';
import { startLiveSync } from './liveSync';
import { startOutboxProcessor } from './outboxProcessor';
import { startPrintQueue } from './printQueue';
import { startUnprintedTicketUpdates } from './printState';
import { startPushRegistration } from './pushRegistration';
import { ACCOUNT_QUERY_KEY } from './queries';
import { startTicketAlerts } from './ticketAlerts';
import { startTicketClaims } from './ticketClaims';

/** The objects that live as long as one member is signed in. */
export interface MemberServices extends AppServices {
  alertSettingsStore: AlertSettingsStore;
  floorStore: StoreApi<Floor>;
  getMembership(): Membership;
  memberId: string;
  ordersStore: OrdersStore;
  unprintedTicketsStore: StoreApi<UnprintedTicket[]>;
}

export function createMemberServices(
  appServices: AppServices,
  initialMembership: Membership,
): MemberServices {
  const { adapters, queryClient } = appServices;

  function getMembership(): Membership {
    const account = queryClient.getQueryData<Account>(ACCOUNT_QUERY_KEY);
    return {
      member: account?.member ?? initialMembership.member,
      restaurant: account?.restaurant ?? initialMembership.restaurant,
    };
  }

  const ordersStore = createOrdersStore(adapters.storage, initialMembership.member);
  const floorStore = createStore(() => readFloor({ queryClient, ordersStore, getMembership }));
  const unprintedTicketsStore = createStore<UnprintedTicket[]>(() => []);
  const alertSettingsStore = createAlertSettingsStore(adapters);
  return {
    ...appServices,
    alertSettingsStore,
    floorStore,
    getMembership,
    memberId: initialMembership.member.id,
    ordersStore,
    unprintedTicketsStore,
  };
}

/** Starts the background processes, and returns the function that stops them. */
export function startMemberServices(services: MemberServices): () => void {
  const { handlePush, stopAlerts } = startCallAlerts(services);
  const stopFunctions = [
    stopAlerts,
    startFloorUpdates(services),
    startLiveSync(services, handlePush),
    startKeepAlive(services),
    startPushRegistration(services),
    startOutboxProcessor(services),
    startDraftForwarding(services),
    startPrintQueue(services),
    startTicketClaims(services),
    startTicketAlerts(services),
    startUnprintedTicketUpdates(services),
  ];
  return () => stopFunctions.forEach((stopProcess) => stopProcess());
}
