import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Table } from '../../api/types';
import { MAP_PADDING_POINTS } from '../../domain/mapGeometry';
import { GRID_SIZE_MAP_UNITS, moveFrame, resizeFrame } from '../../domain/snapping';
import { useEditableFrame, type CanvasState } from '../../hooks/editableFrame';
import { createThemedStyles, radius, size } from '../../styles/theme';
import { TableLabel, useTableShapeStyles } from '../tables/TableShape';
import { TEXT_COLORS_BY_STATUS } from '../tables/statusColors';
import { Touchable } from '../ui/Touchable';

const STEP_MAP_UNITS = 2 * GRID_SIZE_MAP_UNITS;
// A screen reader offers these actions instead of the two gestures.
const FRAME_ACTIONS = [
  { name: 'moveLeft', transformFrame: moveFrame, delta: { x: -STEP_MAP_UNITS, y: 0 } },
  { name: 'moveRight', transformFrame: moveFrame, delta: { x: STEP_MAP_UNITS, y: 0 } },
  { name: 'moveUp', transformFrame: moveFrame, delta: { x: 0, y: -STEP_MAP_UNITS } },
  { name: 'moveDown', transformFrame: moveFrame, delta: { x: 0, y: STEP_MAP_UNITS } },
  { name: 'enlarge', transformFrame: resizeFrame, delta: { x: STEP_MAP_UNITS, y: STEP_MAP_UNITS } },
  {
    name: 'shrink',
    transformFrame: resizeFrame,
    delta: { x: -STEP_MAP_UNITS, y: -STEP_MAP_UNITS },
  },
] as const;

interface EditableTableProps {
  table: Table;
  canvas: CanvasState;
  isSelected: boolean;
  onSelect(tableId: string): void;
}

export const EditableTable = memo(function EditableTable({
  table,
  canvas,
  isSelected,
  onSelect,
}: EditableTableProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const shapeStyles = useTableShapeStyles();
  const { scale } = canvas;
  const { displayedFrame, moveGesture, resizeGesture, stepFrame } = useEditableFrame(
    table,
    canvas,
    onSelect,
  );
  const frameStyle = useAnimatedStyle(() => {
    const { x, y, w, h } = displayedFrame.get();
    return {
      left: x * scale + MAP_PADDING_POINTS,
      top: y * scale + MAP_PADDING_POINTS,
      width: w * scale,
      height: h * scale,
    };
  });

  function runAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = FRAME_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action) stepFrame(action.transformFrame, action.delta);
  }

  return (
    <Animated.View
      testID={`frame-${table.id}`}
      style={[styles.frame, isSelected && styles.selectedFrame, frameStyle]}
    >
      <GestureDetector gesture={moveGesture}>
        <View collapsable={false} style={styles.fill}>
          <Touchable
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={`${table.label}, ${t(`tables.status.${table.status}`)}`}
            accessibilityActions={FRAME_ACTIONS.map(({ name }) => ({
              name,
              label: t(`tables.editor.actions.${name}`),
            }))}
            onAccessibilityAction={runAction}
            onPress={() => onSelect(table.id)}
            style={[
              styles.fill,
              shapeStyles.table,
              shapeStyles[table.shape],
              isSelected ? styles.selectedTable : shapeStyles[table.status],
            ]}
          >
            <TableLabel
              label={table.label}
              tableWidth={table.w * scale}
              color={isSelected ? 'primary' : TEXT_COLORS_BY_STATUS[table.status]}
            />
          </Touchable>
        </View>
      </GestureDetector>
      {isSelected && (
        <GestureDetector gesture={resizeGesture}>
          <View collapsable={false} testID="resize-handle" style={styles.handleTarget}>
            <View style={styles.handle} />
          </View>
        </GestureDetector>
      )}
    </Animated.View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  frame: { position: 'absolute' },
  selectedFrame: { zIndex: 1 },
  fill: { flex: 1 },
  selectedTable: {
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primarySoft,
  },
  handleTarget: {
    position: 'absolute',
    right: -20,
    bottom: -20,
    width: size.minTouchTarget,
    height: size.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
