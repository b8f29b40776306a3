import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { playHaptic } from '../../adapters/haptics';
import { createThemedStyles, radius, size, spacing } from '../../styles/theme';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Fill, Row } from '../ui/Row';
import { Text } from '../ui/Text';

const DRAG_DELAY_MS = 200;

interface ReorderableRowProps {
  name: string;
  isFirst: boolean;
  isLast: boolean;
  onMove(offset: -1 | 1): void;
}

/** A row of a ReorderableList. Its buttons are the accessible alternative to dragging. */
export function ReorderableRow({
  name,
  isFirst,
  isLast,
  onMove,
}: ReorderableRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dragRow = useReorderableDrag();

  function startDrag(): void {
    playHaptic('tap');
    dragRow();
  }

  return (
    <Row style={styles.row}>
      <Pressable
        accessible={false}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={startDrag}
        style={styles.dragArea}
      >
        <Icon name="reorder-three" size={24} color="textMuted" />
        <Fill>
          <Text preset="bodyStrong">{name}</Text>
        </Fill>
      </Pressable>
      <IconButton
        icon="arrow-up"
        variant="neutral"
        accessibilityLabel={t('menu.order.moveUp', { name })}
        unavailableReason={isFirst && t('menu.order.alreadyFirst')}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        variant="neutral"
        accessibilityLabel={t('menu.order.moveDown', { name })}
        unavailableReason={isLast && t('menu.order.alreadyLast')}
        onPress={() => onMove(1)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    marginBottom: spacing.sm,
    paddingRight: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dragArea: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.listRowHeight + spacing.xs,
    paddingLeft: 14,
    paddingVertical: spacing.sm,
  },
}));
