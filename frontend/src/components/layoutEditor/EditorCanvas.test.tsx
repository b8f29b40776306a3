import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { getAnimatedStyle } from 'react-native-reanimated';
import { buildTable } from '../../../test/factories';
import { createErrorResponse, type FakeServer } from '../../../test/fakes/FakeServer';
import { fireMapPinch, firePan } from '../../../test/gestures';
import { advanceTime, pressControl } from '../../../test/renderApp';
import { renderEditor, resizeCanvas } from '../../../test/renderEditor';
import { MAP_PADDING_POINTS } from '../../domain/mapGeometry';

const UPDATE_ROUTE = 'PATCH /tables/table-1';
const INITIAL_STYLE = {
  left: MAP_PADDING_POINTS,
  top: MAP_PADDING_POINTS,
  width: 100,
  height: 100,
};

let network: FakeServer;

beforeEach(async () => {
  network = await renderEditor([buildTable(), buildTable({ id: 'table-2', label: 'T2', x: 235 })]);
});

function getTableStyle(): unknown {
  return getAnimatedStyle(screen.getByTestId('frame-table-1'));
}

it('saves a dragged table at the nearest grid position', async () => {
  await firePan('move-table-1', 43, 157);

  expect(network.listRequestBodies(UPDATE_ROUTE)).toEqual([{ x: 40, y: 160, w: 100, h: 100 }]);
});

it('aligns a dragged table with its neighbor', async () => {
  await firePan('move-table-1', 241, 150);

  expect(network.listRequestBodies(UPDATE_ROUTE)).toMatchObject([{ x: 235 }]);
});

it.each([0.8, 2])('converts a drag at a zoom of %d to map units', async (zoom) => {
  await fireMapPinch(zoom);

  await firePan('move-table-1', 50 * zoom, 200 * zoom);

  expect(network.listRequestBodies(UPDATE_ROUTE)).toMatchObject([{ x: 50, y: 200 }]);
});

it('converts a drag on a narrow screen to map units', async () => {
  await resizeCanvas(0.75 * 340 + 2 * MAP_PADDING_POINTS);

  await firePan('move-table-1', 0, 150);

  expect(network.listRequestBodies(UPDATE_ROUTE)).toMatchObject([{ y: 200 }]);
});

it.each([0.8, 1, 2])('resizes the selected table at a zoom of %d', async (zoom) => {
  await fireMapPinch(zoom);
  await pressControl('T1, free');

  await firePan('resize-table-1', 62 * zoom, 38 * zoom);

  expect(network.listRequestBodies(UPDATE_ROUTE)).toEqual([{ x: 0, y: 0, w: 160, h: 140 }]);
});

it('keeps a table at its drop position while the save is pending', async () => {
  network.setHandler(UPDATE_ROUTE, () => new Promise(() => undefined));

  await firePan('move-table-1', 0, 200);

  expect(getTableStyle()).toMatchObject({ ...INITIAL_STYLE, top: MAP_PADDING_POINTS + 200 });
});

it('does not refit after a drop that enlarges the room', async () => {
  await firePan('move-table-1', 0, 900);

  expect(getTableStyle()).toMatchObject({ ...INITIAL_STYLE, top: MAP_PADDING_POINTS + 900 });
});

describe('a second drag while the first save is pending', () => {
  beforeEach(async () => {
    network.setHandler(UPDATE_ROUTE, () => new Promise(() => undefined));
    await firePan('move-table-1', 0, 200);
    await firePan('move-table-1', 0, 200);
  });

  it('sends no request yet', () => {
    expect(network.listRequestBodies(UPDATE_ROUTE)).toHaveLength(1);
  });

  it('starts from the first drop position', () => {
    expect(getTableStyle()).toMatchObject({ top: MAP_PADDING_POINTS + 400 });
  });
});

describe('a failed save', () => {
  beforeEach(async () => {
    network.setHandler(UPDATE_ROUTE, () => createErrorResponse(403, 'forbidden'));
    await firePan('move-table-1', 0, 200);
  });

  it("restores the table's position", () => {
    expect(getTableStyle()).toMatchObject(INITIAL_STYLE);
  });

  it('shows its cause', () => {
    expect(screen.getByText('T1 was put back. Only a manager can do this.')).toBeOnTheScreen();
  });
});

describe('a drag that would hide another table', () => {
  beforeEach(() => firePan('move-table-1', 220, 0));

  it('is reverted', () => {
    expect(getTableStyle()).toMatchObject(INITIAL_STYLE);
  });

  it('shows a message that names the other table', () => {
    expect(screen.getByText('T1 was put back. T2 is already there.')).toBeOnTheScreen();
  });
});

describe('a drag that the system cancels', () => {
  beforeEach(() => firePan('move-table-1', 0, 200, State.CANCELLED));

  it('is reverted', () => {
    expect(getTableStyle()).toMatchObject(INITIAL_STYLE);
  });

  it('is not saved', () => {
    expect(network.listRequestBodies(UPDATE_ROUTE)).toEqual([]);
  });
});

it('saves nothing when a drag ends at its start', async () => {
  await firePan('move-table-1', 3, 3);

  expect(network.listRequestBodies(UPDATE_ROUTE)).toEqual([]);
});

it('moves a table that another manager moved', async () => {
  act(() => network.emitEvent('table.changed', buildTable({ y: 300, revision: 2 })));
  await advanceTime();

  expect(getTableStyle()).toMatchObject({ top: MAP_PADDING_POINTS + 300 });
});

it('moves a table by an accessibility action', async () => {
  fireEvent(screen.getByRole('radio', { name: 'T1, free' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });
  await advanceTime();

  expect(network.listRequestBodies(UPDATE_ROUTE)).toMatchObject([{ x: 0, y: 20 }]);
});
