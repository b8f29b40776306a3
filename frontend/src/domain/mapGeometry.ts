import type { Table } from '../api/types';

export type Frame = Pick<Table, 'x' | 'y' | 'w' | 'h'>;

export type Point = Pick<Frame, 'x' | 'y'>;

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

export const MAP_PADDING_POINTS = 14;
// The smallest side at which a table's four values are legible.
const MIN_LEGIBLE_SIDE_POINTS = 78;
const MAX_MAP_SCALE = 2;
// A zone with few tables is laid out as if it were as wide as three default tables.
const MIN_ROOM_WIDTH_MAP_UNITS = 340;
// Keeps the smallest table as large as a touch target.
const MIN_EDITOR_SCALE = 0.6;
const MAX_EDITOR_SCALE = 1.6;
// The free space that the editor offers to the right of the tables and below them.
const EDITOR_MARGIN_MAP_UNITS = 240;

/** Fits `frames` into `viewport`, but never below the scale at which each one is legible. */
export function calculateMapLayout(frames: Frame[], viewport: Size): MapLayout {
  const bounds = calculateBounds(frames);
  const roomWidth = Math.max(bounds.w, MIN_ROOM_WIDTH_MAP_UNITS);
  const fitScale = calculateFitScale(roomWidth, bounds.h, viewport);
  const smallestSide = Math.min(...frames.flatMap((frame) => [frame.w, frame.h]));
  const scale = Math.min(MAX_MAP_SCALE, Math.max(fitScale, MIN_LEGIBLE_SIDE_POINTS / smallestSide));

  const width = Math.max(viewport.width, roomWidth * scale + 2 * MAP_PADDING_POINTS);
  const height = Math.max(viewport.height, bounds.h * scale + 2 * MAP_PADDING_POINTS);
  return {
    scale,
    offsetX: (width - roomWidth * scale) / 2 - bounds.x * scale,
    offsetY: MAP_PADDING_POINTS - bounds.y * scale,
    contentSize: { width, height },
  };
}

/** Fits the area from the map's origin to the farthest of `frames` into `viewport`. */
export function calculateEditorScale(frames: Frame[], viewport: Size): number {
  const { x, y, w, h } = calculateBounds(frames);
  const fitScale = calculateFitScale(Math.max(x + w, MIN_ROOM_WIDTH_MAP_UNITS), y + h, viewport);
  return Math.min(MAX_EDITOR_SCALE, Math.max(fitScale, MIN_EDITOR_SCALE));
}

/** Returns the size, in points, of an editor canvas that holds `frames` and a free margin. */
export function calculateCanvasSize(frames: Frame[], scale: number, minSize: Size): Size {
  const { x, y, w, h } = calculateBounds(frames);
  return {
    width: Math.max(
      minSize.width,
      (x + w + EDITOR_MARGIN_MAP_UNITS) * scale + 2 * MAP_PADDING_POINTS,
    ),
    height: Math.max(
      minSize.height,
      (y + h + EDITOR_MARGIN_MAP_UNITS) * scale + 2 * MAP_PADDING_POINTS,
    ),
  };
}

/** Returns the area of the editor canvas, in points, that shows `frame` with padding around it. */
export function getPaddedCanvasFrame({ x, y, w, h }: Frame, scale: number): Frame {
  return {
    x: x * scale,
    y: y * scale,
    w: w * scale + 2 * MAP_PADDING_POINTS,
    h: h * scale + 2 * MAP_PADDING_POINTS,
  };
}

export function isSameFrame(first: Frame, second: Frame): boolean {
  return (['x', 'y', 'w', 'h'] as const).every((key) => first[key] === second[key]);
}

/** A table's label is at its center, so it is hidden once another table covers that point. */
export function isEitherCenterCovered(first: Frame, second: Frame): boolean {
  return containsCenter(first, second) || containsCenter(second, first);
}

function containsCenter(outer: Frame, inner: Frame): boolean {
  const offsetX = inner.x + inner.w / 2 - outer.x;
  const offsetY = inner.y + inner.h / 2 - outer.y;
  return offsetX >= 0 && offsetX <= outer.w && offsetY >= 0 && offsetY <= outer.h;
}

function calculateFitScale(roomWidth: number, roomHeight: number, viewport: Size): number {
  return Math.min(
    (viewport.width - 2 * MAP_PADDING_POINTS) / roomWidth,
    (viewport.height - 2 * MAP_PADDING_POINTS) / roomHeight,
  );
}

function calculateBounds(frames: Frame[]): Frame {
  if (frames.length === 0)
    return { x: 0, y: 0, w: MIN_ROOM_WIDTH_MAP_UNITS, h: MIN_ROOM_WIDTH_MAP_UNITS };
  const x = Math.min(...frames.map((frame) => frame.x));
  const y = Math.min(...frames.map((frame) => frame.y));
  const right = Math.max(...frames.map((frame) => frame.x + frame.w));
  const bottom = Math.max(...frames.map((frame) => frame.y + frame.h));
  return { x, y, w: right - x, h: bottom - y };
}
