import { act, render, renderHook, screen } from '@testing-library/react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { getAnimatedStyle } from 'react-native-reanimated';
import { fireMapPinch, firePan } from '../../test/gestures';
import { useMapViewport, type MapViewport } from './mapViewport';

const VIEWPORT_SIZE = { width: 300, height: 400 };
const CONTENT_SIZE = { width: 600, height: 1000 };

function renderViewport(): MapViewport {
  const viewport = renderHook(() => useMapViewport(VIEWPORT_SIZE, CONTENT_SIZE)).result.current;
  render(
    <GestureHandlerRootView>
      <GestureDetector gesture={viewport.gesture}>
        <Animated.View testID="content" style={viewport.contentStyle} />
      </GestureDetector>
    </GestureHandlerRootView>,
  );
  return viewport;
}

function getTransform(): unknown {
  return getAnimatedStyle(screen.getByTestId('content')).transform;
}

function buildTransform(translateX: number, translateY: number, scale = 1): object[] {
  return [{ translateX }, { translateY }, { scale }];
}

it('pans with the finger', async () => {
  renderViewport();

  await firePan('map-pan', -40, -90);

  expect(getTransform()).toEqual(buildTransform(-40, -90));
});

it('stops panning at the edges of the content', async () => {
  renderViewport();

  await firePan('map-pan', 50, -5000);

  expect(getTransform()).toEqual(buildTransform(0, -600));
});

it('keeps the point between the fingers stationary while zooming', async () => {
  renderViewport();

  await fireMapPinch(1.5, 100, 200);

  expect(getTransform()).toEqual(buildTransform(-50, -100, 1.5));
});

it('zooms in to at most 2', async () => {
  renderViewport();

  await fireMapPinch(10);

  expect(getTransform()).toEqual(buildTransform(0, 0, 2));
});

it('zooms out only until the whole content shows', async () => {
  renderViewport();

  await fireMapPinch(0.01);

  expect(getTransform()).toEqual(buildTransform(0, 0, 0.4));
});

it('reveals a frame by the least distance', async () => {
  const viewport = renderViewport();

  viewport.revealFrame({ x: 50, y: 500, w: 100, h: 100 });
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(getTransform()).toEqual(buildTransform(0, -200));
});
