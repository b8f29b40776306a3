import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import type { Size } from '../domain/mapGeometry';

interface MeasuredSize {
  /** The window's size until the first layout. */
  size: Size;
  isMeasured: boolean;
  onLayout(event: LayoutChangeEvent): void;
}

export function useMeasuredSize(): MeasuredSize {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<Size | null>(null);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that the navigator hides reports an empty layout.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return { size: size ?? windowSize, isMeasured: size !== null, onLayout };
}
