import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Table } from '../../api/types';
import { calculateMapLayout } from '../../domain/mapGeometry';
import { useZoneTables } from '../../hooks/floor';
import { useMeasuredSize } from '../../hooks/layout';
import { useMapViewport } from '../../hooks/mapViewport';
import { EmptyZone } from './EmptyZone';
import { MapContent, MapSurface } from './MapSurface';
import { MapTable } from './MapTable';

interface TableMapProps {
  zoneId: string | undefined;
  /** Must keep its identity between renders, or every table renders again. */
  onPressTable(table: Table): void;
  /** A transfer's source is dimmed and cannot be picked, and its target has a ring. */
  sourceTableId?: string;
  targetTableId?: string;
  /** The height that banners cover at the bottom. The map pans further by as much. */
  bottomInset?: number;
}

export function TableMap({
  zoneId,
  onPressTable,
  sourceTableId,
  targetTableId,
  bottomInset = 0,
}: TableMapProps): ReactElement {
  const { t } = useTranslation();
  const tables = useZoneTables(zoneId);
  const { size: viewport, isMeasured, onLayout } = useMeasuredSize();
  const { contentSize, ...placement } = calculateMapLayout(tables, viewport);
  const mapViewport = useMapViewport(
    { ...viewport, height: viewport.height - bottomInset },
    contentSize,
  );

  if (tables.length === 0) return <EmptyZone message={t('tables.emptyZone.message')} />;
  return (
    <MapSurface>
      <MapContent
        viewport={mapViewport}
        size={contentSize}
        onLayout={onLayout}
        style={!isMeasured && styles.hidden}
      >
        {tables.map((table) => (
          <MapTable
            key={table.id}
            table={table}
            {...placement}
            isSource={table.id === sourceTableId}
            isTarget={table.id === targetTableId}
            onPress={onPressTable}
          />
        ))}
      </MapContent>
    </MapSurface>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
