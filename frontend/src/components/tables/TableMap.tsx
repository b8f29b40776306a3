import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { Table } from '../../api/types';
import { calculateMapLayout } from '../../domain/mapGeometry';
import { useFloor } from '../../hooks/floor';
import { useMeasuredSize } from '../../hooks/layout';
import { useMapViewport } from '../../hooks/mapViewport';
import { EmptyState } from '../ui/EmptyState';
import { MapSurface } from './MapSurface';
import { MapTable } from './MapTable';

interface TableMapProps {
  zoneId: string | undefined;
  /** Must keep its identity between renders, or every table renders again. */
  onPressTable(table: Table): void;
  /** The height at the bottom that banners may cover. */
  bottomInset?: number;
  /** A transfer's source is dimmed and cannot be picked, and its target has a ring. */
  sourceTableId?: string;
  targetTableId?: string;
}

export function TableMap({
  zoneId,
  onPressTable,
  bottomInset = 0,
  sourceTableId,
  targetTableId,
}: TableMapProps): ReactElement {
  const { t } = useTranslation();
  const tables = useFloor((floor) => floor.tables.filter((table) => table.zoneId === zoneId));
  const { size, isMeasured, onLayout } = useMeasuredSize();
  const viewport = { width: size.width, height: size.height - bottomInset };
  const { contentSize, ...placement } = calculateMapLayout(tables, viewport);
  const { gesture, contentStyle } = useMapViewport(viewport, contentSize);

  if (tables.length === 0) {
    return (
      <MapSurface>
        <EmptyState
          icon="grid-outline"
          title={t('tables.emptyZone.title')}
          message={t('tables.emptyZone.message')}
        />
      </MapSurface>
    );
  }
  return (
    <MapSurface>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={onLayout}
          style={[styles.viewport, !isMeasured && styles.hidden]}
        >
          <Animated.View style={[styles.content, contentSize, contentStyle]}>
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
          </Animated.View>
        </View>
      </GestureDetector>
    </MapSurface>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  hidden: { opacity: 0 },
  content: { position: 'absolute', transformOrigin: 'top left' },
});
