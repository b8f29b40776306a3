import { fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { acceptAttendRequest, buildCallingTable } from '../../../test/calls';
import { buildSnapshot } from '../../../test/factories';
import type { FakeAdapters } from '../../../test/fakes/adapters';
import { firePan } from '../../../test/gestures';
import { advanceTime, pressControl, renderScreen } from '../../../test/renderApp';
import { ATTEND_CONFIRMATION_MS } from '../../hooks/calls';
import { BANNER_STACK_HEIGHT_POINTS } from './BannerStack';

const OVERLAP_HEIGHT_POINTS = 90;

async function renderMapBelowTallBanner(): Promise<FakeAdapters> {
  const snapshot = buildSnapshot([buildCallingTable(4)]);
  const adapters = await renderScreen('Home', undefined, { snapshot });
  const layout = { height: BANNER_STACK_HEIGHT_POINTS + OVERLAP_HEIGHT_POINTS };
  fireEvent(screen.getByTestId('banner-stack'), 'layout', { nativeEvent: { layout } });
  await advanceTime();
  return adapters;
}

function getMapTransform(): unknown {
  return getAnimatedStyle(screen.getByTestId('map-content')).transform;
}

it('pans further by the height that a banner covers', async () => {
  await renderMapBelowTallBanner();

  await firePan('map-pan', 0, -500);

  expect(getMapTransform()).toContainEqual({ translateY: -OVERLAP_HEIGHT_POINTS });
});

it('pans back once the last banner is resolved', async () => {
  const { network } = await renderMapBelowTallBanner();
  acceptAttendRequest(network, 4);
  await firePan('map-pan', 0, -500);

  await pressControl('Attend T4');
  await advanceTime(ATTEND_CONFIRMATION_MS);
  await advanceTime();

  expect(getMapTransform()).toContainEqual({ translateY: 0 });
});
