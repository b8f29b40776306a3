import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { Table } from '../../api/types';
import {
  calculateCanvasSize,
  calculateEditorScale,
  getPaddedCanvasFrame,
  type Size,
} from '../../domain/mapGeometry';
import { NO_GUIDES } from '../../domain/snapping';
import type { TableFrame } from '../../hooks/editableFrame';
import { useMeasuredSize } from '../../hooks/layout';
import { useMapViewport } from '../../hooks/mapViewport';
import { MapContent, MapSurface } from '../tables/MapSurface';
import { Fill } from '../ui/Row';
import { EditableTable } from './EditableTable';
import { SnapGuide } from './SnapGuide';

interface EditorCanvasProps {
  tables: Table[];
  selectedTableId: string | undefined;
  /** The canvas pans to this table when the ID changes. */
  revealedTableId: string | undefined;
  /** Must keep its identity between renders, or every table renders again. */
  onSelect(tableId: string): void;
}

/** Key it by zone ID. */
export function EditorCanvas(props: EditorCanvasProps): ReactElement {
  const { size, isMeasured, onLayout } = useMeasuredSize();
  return (
    <MapSurface>
      <Fill testID="editor-canvas" onLayout={onLayout}>
        {isMeasured && <MeasuredCanvas key={size.width} viewport={size} {...props} />}
      </Fill>
    </MapSurface>
  );
}

/**
 * Fits the tables once. After that the scale and the origin are fixed and the canvas only grows, so
 * that no edit displaces a table on the screen.
 */
function MeasuredCanvas({
  tables,
  selectedTableId,
  revealedTableId,
  onSelect,
  viewport,
}: EditorCanvasProps & { viewport: Size }): ReactElement {
  const [scale] = useState(() => calculateEditorScale(tables, viewport));
  const [minSize, setMinSize] = useState(viewport);
  const canvasSize = calculateCanvasSize(tables, scale, minSize);
  if (canvasSize.width > minSize.width || canvasSize.height > minSize.height) {
    setMinSize(canvasSize);
  }

  const mapViewport = useMapViewport(viewport, canvasSize);
  const { zoom, revealFrame } = mapViewport;
  const guides = useSharedValue(NO_GUIDES);
  const tableFrames = useSharedValue(listTableFrames(tables));
  const canvas = useMemo(
    () => ({ scale, zoom, tableFrames, guides }),
    [scale, zoom, tableFrames, guides],
  );
  useEffect(() => tableFrames.set(listTableFrames(tables)), [tableFrames, tables]);

  const revealTable = useEffectEvent((tableId: string | undefined) => {
    const table = tables.find(({ id }) => id === tableId);
    if (table) revealFrame(getPaddedCanvasFrame(table, scale));
  });
  useEffect(() => revealTable(revealedTableId), [revealedTableId]);

  return (
    <MapContent viewport={mapViewport} size={canvasSize}>
      <SnapGuide canvas={canvas} axis="x" />
      <SnapGuide canvas={canvas} axis="y" />
      {tables.map((table) => (
        <EditableTable
          key={table.id}
          table={table}
          canvas={canvas}
          isSelected={table.id === selectedTableId}
          onSelect={onSelect}
        />
      ))}
    </MapContent>
  );
}

/** Omits the tabs, which the UI thread does not need a copy of. */
function listTableFrames(tables: Table[]): TableFrame[] {
  return tables.map(({ id, label, x, y, w, h }) => ({ id, label, x, y, w, h }));
}
