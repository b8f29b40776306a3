import { MAX_TABLE_SIZE_MAP_UNITS } from './limits';
import type { Frame, Point } from './mapGeometry';

// Lengths are in map units. A worklet is not hoisted, so it precedes the functions that call it.

export const GRID_SIZE_MAP_UNITS = 10;
// A smaller table would make the Table Map enlarge its whole zone to keep that table legible.
export const MIN_TABLE_SIZE_MAP_UNITS = 80;

interface SnapTargets {
  neighbors: Frame[];
  /** A neighbor's edge or center within this distance takes precedence over the grid. */
  maxDistance: number;
}

/** The coordinate on each axis at which a frame aligns with a neighbor, if it does. */
export type Guides = Record<keyof Point, number | null>;

export type FrameTransform = (
  frame: Frame,
  delta: Point,
  targets: SnapTargets,
) => { frame: Frame; guides: Guides };

export const NO_GUIDES: Guides = { x: null, y: null };

interface Snap {
  value: number;
  guide: number | null;
}

function snapValue(value: number, candidates: Snap[], maxDistance: number): Snap {
  'worklet';
  let nearest: Snap = {
    value: Math.round(value / GRID_SIZE_MAP_UNITS) * GRID_SIZE_MAP_UNITS,
    guide: null,
  };
  let nearestDistance = maxDistance;
  for (const candidate of candidates) {
    const distance = Math.abs(candidate.value - value);
    if (distance < nearestDistance) {
      nearest = candidate;
      nearestDistance = distance;
    }
  }
  return nearest;
}

/** Lists the starts at which a side of `length` aligns with a neighbor's side or touches it. */
function listStartCandidates(length: number, otherStart: number, otherLength: number): Snap[] {
  'worklet';
  const otherCenter = otherStart + otherLength / 2;
  const otherEnd = otherStart + otherLength;
  return [
    { value: otherStart, guide: otherStart },
    { value: otherEnd - length, guide: otherEnd },
    { value: otherCenter - length / 2, guide: otherCenter },
    { value: otherEnd, guide: otherEnd },
    { value: otherStart - length, guide: otherStart },
  ];
}

/** Lists the lengths at which a side that begins at `start` ends on a neighbor's edge. */
function listLengthCandidates(start: number, otherStart: number, otherLength: number): Snap[] {
  'worklet';
  return [otherStart, otherStart + otherLength].map((guide) => ({ value: guide - start, guide }));
}

function clampSnap(snap: Snap, min: number, max: number): Snap {
  'worklet';
  const value = Math.min(max, Math.max(min, snap.value));
  return { value, guide: value === snap.value ? snap.guide : null };
}

export const moveFrame: FrameTransform = (frame, delta, { neighbors, maxDistance }) => {
  'worklet';
  const xCandidates = neighbors.flatMap((other) => listStartCandidates(frame.w, other.x, other.w));
  const yCandidates = neighbors.flatMap((other) => listStartCandidates(frame.h, other.y, other.h));
  const x = clampSnap(snapValue(frame.x + delta.x, xCandidates, maxDistance), 0, Infinity);
  const y = clampSnap(snapValue(frame.y + delta.y, yCandidates, maxDistance), 0, Infinity);
  return { frame: { ...frame, x: x.value, y: y.value }, guides: { x: x.guide, y: y.guide } };
};

/** Moves the frame's bottom right corner. */
export const resizeFrame: FrameTransform = (frame, delta, { neighbors, maxDistance }) => {
  'worklet';
  const snapLength = (length: number, candidates: Snap[]): Snap =>
    clampSnap(
      snapValue(length, candidates, maxDistance),
      MIN_TABLE_SIZE_MAP_UNITS,
      MAX_TABLE_SIZE_MAP_UNITS,
    );
  const wCandidates = neighbors.flatMap((other) => listLengthCandidates(frame.x, other.x, other.w));
  const hCandidates = neighbors.flatMap((other) => listLengthCandidates(frame.y, other.y, other.h));
  const w = snapLength(frame.w + delta.x, wCandidates);
  const h = snapLength(frame.h + delta.y, hCandidates);
  return { frame: { ...frame, w: w.value, h: h.value }, guides: { x: w.guide, y: h.guide } };
};
