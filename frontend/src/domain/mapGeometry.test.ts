import {
  calculateCanvasSize,
  calculateEditorScale,
  calculateMapLayout,
  isEitherCenterCovered,
  MAP_PADDING_POINTS,
  type Frame,
} from './mapGeometry';

// Three default tables in a row fit it at a scale of 1.
const VIEWPORT = { width: 340 + 2 * MAP_PADDING_POINTS, height: 450 + 2 * MAP_PADDING_POINTS };

function buildFrame(x: number, y: number, side = 100): Frame {
  return { x, y, w: side, h: side };
}

describe('calculateMapLayout', () => {
  it('shrinks a tall room to the viewport', () => {
    const layout = calculateMapLayout([buildFrame(0, 0), buildFrame(240, 400)], VIEWPORT);

    expect(layout).toMatchObject({ scale: 0.9, contentSize: VIEWPORT });
  });

  it('centers a room that is narrower than the viewport', () => {
    const { scale, offsetX } = calculateMapLayout(
      [buildFrame(0, 0), buildFrame(240, 400)],
      VIEWPORT,
    );

    expect(offsetX + 170 * scale).toBeCloseTo(VIEWPORT.width / 2);
  });

  it('overflows the viewport instead of making a table illegible', () => {
    const layout = calculateMapLayout([buildFrame(0, 0), buildFrame(0, 1900)], VIEWPORT);

    expect([layout.scale, layout.contentSize.height]).toEqual([
      0.78,
      1560 + 2 * MAP_PADDING_POINTS,
    ]);
  });

  it('does not enlarge a single table to the viewport', () => {
    expect(calculateMapLayout([buildFrame(0, 0)], VIEWPORT).scale).toBe(1);
  });

  it('omits the empty area before the first table', () => {
    expect(calculateMapLayout([buildFrame(500, 300)], VIEWPORT)).toMatchObject({
      offsetX: MAP_PADDING_POINTS - 500,
      offsetY: MAP_PADDING_POINTS - 300,
    });
  });

  it('lays out a zone without tables', () => {
    expect(calculateMapLayout([], VIEWPORT)).toMatchObject({ scale: 1, contentSize: VIEWPORT });
  });
});

describe('calculateEditorScale', () => {
  it('includes the empty area before the first table', () => {
    expect(calculateEditorScale([buildFrame(0, 500)], VIEWPORT)).toBe(0.75);
  });

  it('keeps the smallest table as large as a touch target', () => {
    expect(calculateEditorScale([buildFrame(0, 5000)], VIEWPORT) * 80).toBe(48);
  });
});

describe('calculateCanvasSize', () => {
  it('has room for another table beyond the last one', () => {
    expect(calculateCanvasSize([buildFrame(0, 900)], 1, VIEWPORT).height).toBeGreaterThan(1120);
  });

  it('is at least minSize', () => {
    const minSize = { width: 2000, height: 3000 };

    expect(calculateCanvasSize([buildFrame(0, 0)], 1, minSize)).toEqual(minSize);
  });
});

it.each([
  { relation: 'overlaps a corner', other: buildFrame(180, 180), expected: false },
  { relation: 'covers the center', other: buildFrame(130, 100), expected: true },
  { relation: 'contains the frame', other: buildFrame(100, 100, 600), expected: true },
  { relation: 'lies in a corner', other: buildFrame(100, 100, 20), expected: true },
])('isEitherCenterCovered is $expected for a table that $relation', ({ other, expected }) => {
  expect(isEitherCenterCovered(buildFrame(100, 100), other)).toBe(expected);
});
