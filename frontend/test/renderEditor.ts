import { fireEvent, screen } from '@testing-library/react-native';
import type { Table } from '../src/api/types';
import { MAP_PADDING_POINTS } from '../src/domain/mapGeometry';
import { buildSnapshot } from './factories';
import type { FakeServer } from './fakes/FakeServer';
import { advanceTime, renderScreen } from './renderApp';

// At this size the canvas draws three default tables in a row at one point per map unit.
const CANVAS_LAYOUT = { width: 340 + 2 * MAP_PADDING_POINTS, height: 600 };

export const ZONES = [
  { id: 'zone-1', name: 'Main room' },
  { id: 'zone-2', name: 'Terrace' },
];

/** Renders Edit layout with a server that accepts every update of `tables`. */
export async function renderEditor(tables: Table[], zones = ZONES): Promise<FakeServer> {
  const snapshot = buildSnapshot(tables, { zones });
  const { network } = await renderScreen('EditLayout', undefined, { snapshot });
  let { revision } = snapshot;
  for (const table of tables) {
    network.setHandler(`PATCH /tables/${table.id}`, (changes: Partial<Table>) => {
      revision += 1;
      return { tables: [{ ...table, ...changes, revision }], tickets: [] };
    });
  }
  await resizeCanvas(CANVAS_LAYOUT.width);
  return network;
}

export async function resizeCanvas(width: number): Promise<void> {
  const layout = { ...CANVAS_LAYOUT, width };
  fireEvent(screen.getByTestId('editor-canvas'), 'layout', { nativeEvent: { layout } });
  await advanceTime();
}
