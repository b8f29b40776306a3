import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { advanceTime, renderScreen } from '../../../test/renderApp';
import { buildServerTicket } from '../../../test/tickets';

it("announces a colleague's print failure to a screen reader", async () => {
  const { network } = await renderScreen('Home', undefined);
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  act(() => network.emitEvent('ticket.changed', buildServerTicket({ status: 'failed' })));
  await advanceTime();

  expect(announce.mock.calls).toEqual([[expect.stringMatching(/^T1 · Round 1/)]]);
});
