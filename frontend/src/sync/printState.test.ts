import { buildDraft, buildDraftLine } from '../../test/factories';
import { startPhone } from '../../test/testPhone';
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
