import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type { Frame, Size } from '../domain/mapGeometry';
import { ANIMATION_DURATION_MS } from '../styles/theme';

const MAX_ZOOM = 2;

export interface MapViewport {
  gesture: ComposedGesture;
  /** Apply it to content whose transform origin is its top left corner. */
  contentStyle: AnimatedStyle<ViewStyle>;
  zoom: SharedValue<number>;
  /** Pans by the least distance that shows `frame`, which is in the content's points. */
  revealFrame(frame: Frame): void;
}

// A worklet is not hoisted, so it must precede the functions that call it.
function getMinOffset(viewportLength: number, contentLength: number, zoom: number): number {
  'worklet';
  return Math.min(0, viewportLength - contentLength * zoom);
}

/** Pans and pinch-zooms `content` inside `viewport`, on the UI thread. */
export function useMapViewport(viewport: Size, content: Size): MapViewport {
  const zoom = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const minZoom = Math.min(viewport.width / content.width, viewport.height / content.height);

  useEffect(() => {
    offsetX.set(clamp(offsetX.get(), getMinOffset(viewport.width, content.width, zoom.get()), 0));
    offsetY.set(clamp(offsetY.get(), getMinOffset(viewport.height, content.height, zoom.get()), 0));
  }, [content.height, content.width, offsetX, offsetY, viewport.height, viewport.width, zoom]);

  const moveContent = (x: number, y: number): void => {
    'worklet';
    offsetX.set(clamp(x, getMinOffset(viewport.width, content.width, zoom.get()), 0));
    offsetY.set(clamp(y, getMinOffset(viewport.height, content.height, zoom.get()), 0));
  };

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .averageTouches(true)
    .minDistance(10)
    .onChange((event) => moveContent(offsetX.get() + event.changeX, offsetY.get() + event.changeY))
    .onEnd((event) => {
      const minX = getMinOffset(viewport.width, content.width, zoom.get());
      const minY = getMinOffset(viewport.height, content.height, zoom.get());
      offsetX.set(withDecay({ velocity: event.velocityX, clamp: [minX, 0] }));
      offsetY.set(withDecay({ velocity: event.velocityY, clamp: [minY, 0] }));
    });

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const newZoom = clamp(zoom.get() * scaleChange, minZoom, MAX_ZOOM);
      const ratio = newZoom / zoom.get();
      zoom.set(newZoom);
      // Keeps the point between the fingers stationary.
      moveContent(
        focalX - (focalX - offsetX.get()) * ratio,
        focalY - (focalY - offsetY.get()) * ratio,
      );
    });

  function revealFrame({ x, y, w, h }: Frame): void {
    const revealRange = (
      offset: SharedValue<number>,
      start: number,
      end: number,
      length: number,
    ): void => {
      const target = clamp(offset.get(), -start * zoom.get(), length - end * zoom.get());
      offset.set(withTiming(target, { duration: ANIMATION_DURATION_MS }));
    };
    revealRange(offsetX, x, x + w, viewport.width);
    revealRange(offsetY, y, y + h, viewport.height);
  }

  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: zoom.get() },
    ],
  }));
  return { gesture: Gesture.Simultaneous(pan, pinch), contentStyle, zoom, revealFrame };
}
