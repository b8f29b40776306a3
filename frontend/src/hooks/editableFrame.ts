import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playHaptic } from '../adapters/haptics';
import { getErrorMessage } from '../api/errors';
import type { Table } from '../api/types';
import { isEitherCenterCovered, isSameFrame, type Frame, type Point } from '../domain/mapGeometry';
import {
  moveFrame,
  NO_GUIDES,
  resizeFrame,
  type FrameTransform,
  type Guides,
} from '../domain/snapping';
import { showToast } from '../stores/toastStore';
import { ANIMATION_DURATION_MS } from '../styles/theme';
import { useUpdateTable } from './tables';

// Less than the distance at which the map pans, so that a touch on a table drags the table.
const DRAG_START_DISTANCE_POINTS = 4;
const SNAP_DISTANCE_POINTS = 8;

export type TableFrame = Frame & Pick<Table, 'id' | 'label'>;

/** The state that the tables of one editor canvas share. */
export interface CanvasState {
  /** Points per map unit at a zoom of 1. */
  scale: number;
  zoom: SharedValue<number>;
  tableFrames: SharedValue<TableFrame[]>;
  guides: SharedValue<Guides>;
}

interface EditableFrame {
  displayedFrame: SharedValue<Frame>;
  moveGesture: PanGesture;
  resizeGesture: PanGesture;
  /** Changes the frame without a gesture, for a screen reader. */
  stepFrame(transformFrame: FrameTransform, delta: Point): void;
}

function animateFrame(displayedFrame: SharedValue<Frame>, target: Frame): void {
  'worklet';
  displayedFrame.set(withTiming(target, { duration: ANIMATION_DURATION_MS }));
}

/** Moves and resizes a table on the UI thread, and saves its frame when the gesture ends. */
export function useEditableFrame(
  table: Table,
  { scale, zoom, tableFrames, guides }: CanvasState,
  onSelect: (tableId: string) => void,
): EditableFrame {
  const { t } = useTranslation();
  const { id: tableId, label } = table;
  const { mutate, variables, isPending, error } = useUpdateTable(tableId);
  const { x, y, w, h } = isPending ? { ...table, ...variables } : table;
  const restingFrame = { x, y, w, h };
  const displayedFrame = useSharedValue(restingFrame);
  const gestureStartFrame = useSharedValue<Frame | null>(null);

  // `error` is a dependency because a save can fail before its pending state has rendered.
  useEffect(() => {
    if (gestureStartFrame.get() === null) animateFrame(displayedFrame, { x, y, w, h });
  }, [displayedFrame, gestureStartFrame, x, y, w, h, error]);

  function saveFrame(frame: Frame): void {
    if (isSameFrame(frame, restingFrame)) return;
    const coveredTable = tableFrames
      .get()
      .find((other) => other.id !== tableId && isEitherCenterCovered(frame, other));
    if (coveredTable) {
      animateFrame(displayedFrame, restingFrame);
      showRevertToast(t('tables.editor.overlap', { table: coveredTable.label }));
      return;
    }
    playHaptic('tap');
    mutate(frame, { onError: (saveError) => showRevertToast(getErrorMessage(saveError)) });
  }

  function showRevertToast(reason: string): void {
    showToast(t('tables.editor.reverted', { table: label, reason }), 'error');
  }

  function createGesture(transformFrame: FrameTransform): PanGesture {
    return Gesture.Pan()
      .minDistance(DRAG_START_DISTANCE_POINTS)
      .maxPointers(1)
      .onStart(() => {
        gestureStartFrame.set(restingFrame);
        // Ends a running animation, whose intermediate values must not be saved.
        displayedFrame.set(restingFrame);
        scheduleOnRN(onSelect, tableId);
      })
      .onUpdate(({ translationX, translationY }) => {
        const pointsPerUnit = scale * zoom.get();
        const result = transformFrame(
          gestureStartFrame.get() ?? restingFrame,
          { x: translationX / pointsPerUnit, y: translationY / pointsPerUnit },
          {
            neighbors: tableFrames.get().filter((other) => other.id !== tableId),
            maxDistance: SNAP_DISTANCE_POINTS / pointsPerUnit,
          },
        );
        displayedFrame.set(result.frame);
        guides.set(result.guides);
      })
      .onEnd((_event, isCompleted) => {
        gestureStartFrame.set(null);
        guides.set(NO_GUIDES);
        if (isCompleted) scheduleOnRN(saveFrame, displayedFrame.get());
        else animateFrame(displayedFrame, restingFrame);
      });
  }

  return {
    displayedFrame,
    moveGesture: createGesture(moveFrame).withTestId(`move-${tableId}`),
    resizeGesture: createGesture(resizeFrame).withTestId(`resize-${tableId}`),
    stepFrame: (transformFrame, delta) =>
      saveFrame(transformFrame(restingFrame, delta, { neighbors: [], maxDistance: 0 }).frame),
  };
}
