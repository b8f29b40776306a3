import { MAX_TABLE_SIZE_MAP_UNITS } from './limits';
import { MIN_TABLE_SIZE_MAP_UNITS, moveFrame, NO_GUIDES, resizeFrame } from './snapping';

const FRAME = { x: 0, y: 0, w: 100, h: 100 };
const NEIGHBOR = { x: 203, y: 500, w: 160, h: 100 };
const TARGETS = { neighbors: [NEIGHBOR], maxDistance: 8 };

describe('moveFrame', () => {
  it('snaps to the grid away from neighbors', () => {
    expect(moveFrame(FRAME, { x: 34, y: 57 }, TARGETS)).toEqual({
      frame: { ...FRAME, x: 30, y: 60 },
      guides: NO_GUIDES,
    });
  });

  it.each([
    { alignment: 'left edges', deltaX: 208, expectedX: 203, expectedGuide: 203 },
    { alignment: 'centers', deltaX: 229, expectedX: 233, expectedGuide: 283 },
    { alignment: 'right edges', deltaX: 269, expectedX: 263, expectedGuide: 363 },
    { alignment: 'touching edges', deltaX: 98, expectedX: 103, expectedGuide: 203 },
  ])('aligns $alignment with a neighbor', ({ deltaX, expectedX, expectedGuide }) => {
    const { frame, guides } = moveFrame(FRAME, { x: deltaX, y: 0 }, TARGETS);

    expect([frame.x, guides.x]).toEqual([expectedX, expectedGuide]);
  });

  it('prefers the nearer of two neighbors', () => {
    const neighbors = [NEIGHBOR, { ...NEIGHBOR, x: 209 }];

    expect(moveFrame(FRAME, { x: 207, y: 0 }, { ...TARGETS, neighbors }).frame.x).toBe(209);
  });

  it('stops at the origin', () => {
    expect(moveFrame(FRAME, { x: -50, y: -50 }, TARGETS).frame).toEqual(FRAME);
  });
});

describe('resizeFrame', () => {
  it('snaps each axis of the corner to its own target', () => {
    expect(resizeFrame(FRAME, { x: 259, y: 24 }, TARGETS)).toEqual({
      frame: { ...FRAME, w: 363, h: 120 },
      guides: { x: 363, y: null },
    });
  });

  it('stops at the minimum size', () => {
    expect(resizeFrame(FRAME, { x: -90, y: 0 }, TARGETS).frame.w).toBe(MIN_TABLE_SIZE_MAP_UNITS);
  });

  it('stops at the maximum size', () => {
    expect(resizeFrame(FRAME, { x: 0, y: 5000 }, TARGETS).frame.h).toBe(MAX_TABLE_SIZE_MAP_UNITS);
  });
});
