import type { Table } from '../api/types';

export type Frame = Pick<Table, 'x' | 'y' | 'w' | 'h'>;

export interface Size {
  width: number;
  height: number;
}

/** Converts map units to points: point = unit × scale + offset. */
export interface MapLayout {
  scale: number;
  offsetX: number;
  offsetY: number;
  /** At least the viewport's size. The map pans over the excess. */
  contentSize: Size;
}

export const MAP_PADDING = 14;
// The smallest side, in points, at which a table's four values are legible.
const MIN_LEGIBLE_SIDE = 78;
const MAX_FIT_SCALE = 1.6;
// A zone with few tables is laid out as if it were as wide as three default tables.
const MIN_ROOM_WIDTH = 340;

/** Fits `frames` into `viewport`, but never below the scale at which each one is legible. */
export function calculateMapLayout(frames: Frame[], viewport: Size): MapLayout {
  const bounds = calculateBounds(frames);
  const roomWidth = Math.max(bounds.w, MIN_ROOM_WIDTH);
  const fitScale = Math.min(
    (viewport.width - 2 * MAP_PADDING) / roomWidth,
    (viewport.height - 2 * MAP_PADDING) / bounds.h,
  );
  const smallestSide = Math.min(...frames.flatMap((frame) => [frame.w, frame.h]));
  const scale = Math.min(MAX_FIT_SCALE, Math.max(fitScale, MIN_LEGIBLE_SIDE / smallestSide));

  const width = Math.max(viewport.width, roomWidth * scale + 2 * MAP_PADDING);
  const height = Math.max(viewport.height, bounds.h * scale + 2 * MAP_PADDING);
  return {
    scale,
    offsetX: (width - roomWidth * scale) / 2 - bounds.x * scale,
    offsetY: MAP_PADDING - bounds.y * scale,
    contentSize: { width, height },
  };
}

function calculateBounds(frames: Frame[]): Frame {
  if (frames.length === 0) return { x: 0, y: 0, w: MIN_ROOM_WIDTH, h: MIN_ROOM_WIDTH };
  const x = Math.min(...frames.map((frame) => frame.x));
  const y = Math.min(...frames.map((frame) => frame.y));
  const right = Math.max(...frames.map((frame) => frame.x + frame.w));
  const bottom = Math.max(...frames.map((frame) => frame.y + frame.h));
  return { x, y, w: right - x, h: bottom - y };
}
