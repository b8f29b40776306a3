import { buildMember } from '../../test/factories';
import { createMemoryStorage } from '../../test/fakes/memoryStorage';
import storedOrders from '../../test/storedStates/orders.v1.json';
import { createOrdersStore } from './ordersStore';

// Phones hold this format, so the file must never change. Add a migration instead.
it('opens every draft, entry and print job of format version 1', () => {
  const storage = createMemoryStorage({
    'orders.user-1.restaurant-1': JSON.stringify(storedOrders),
  });

  expect(createOrdersStore(storage, buildMember()).getState()).toMatchObject(storedOrders.state);
});
