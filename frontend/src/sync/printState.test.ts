import { buildDraft, buildDraftLine } from '../../test/factories';
import { startPhone } from '../../test/testPhone';
import { buildServerTicket } from '../../test/tickets';
import { CLAIM_PERIOD_MS } from '../domain/tickets';
import { setDraft } from '../stores/ordersStore';
import { watchPrintState } from './printState';

it('does not notify a listener of a change to a draft', async () => {
  const { services } = await startPhone();
  const listener = jest.fn();
  watchPrintState(services, listener);
  listener.mockClear();

  services.ordersStore.setState((state) => setDraft(state, buildDraft([buildDraftLine()])));

  expect(listener).not.toHaveBeenCalled();
});

it("stops offering another phone's retry when the claim period ends", async () => {
  const { server, services } = await startPhone({ isPaired: false });
  const createdAt = new Date(Date.now() - CLAIM_PERIOD_MS + 5000).toISOString();
  server.emitEvent('ticket.changed', buildServerTicket({ status: 'failed', createdAt }));

  await jest.advanceTimersByTimeAsync(5000);

  expect(services.unprintedTicketsStore.getState()).toMatchObject([{ isDelegable: false }]);
});
