import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Table } from '../../api/types';
import { useFloor } from '../../hooks/floor';
import { useUpdateTable } from '../../hooks/tables';
import { showErrorToast } from '../../stores/toastStore';
import { useHasLargeText } from '../../styles/fontScale';
import { size, spacing } from '../../styles/theme';
import { Button, type ButtonProps } from '../ui/Button';
import { Row } from '../ui/Row';
import type { EditorSheet } from './EditorSheetContent';
import { ICONS_BY_SHAPE } from './tableShapes';

interface TableActionsProps extends Pick<ButtonProps, 'unavailableReason'> {
  table: Table;
  onOpenSheet(sheet: EditorSheet): void;
}

export function TableActions({
  table,
  unavailableReason,
  onOpenSheet,
}: TableActionsProps): ReactElement {
  const { t } = useTranslation();
  const hasOtherZones = useFloor(({ zones }) => zones.length > 1);
  const update = useUpdateTable(table.id);
  const hasLargeText = useHasLargeText();
  const otherShape = table.shape === 'round' ? 'square' : 'round';
  const occupiedReason =
    table.status !== 'free' && t('tables.deleteTable.occupied', { table: table.label });
  const sharedProps = {
    variant: 'neutral',
    shape: 'action',
    isExpanded: true,
    unavailableReason,
    style: styles.action,
  } as const;

  return (
    <Row gap={hasLargeText ? 'xs' : 'sm'}>
      <Button
        {...sharedProps}
        label={t('tables.editor.rename')}
        icon="text-outline"
        onPress={() => onOpenSheet({ kind: 'renameTable', table })}
      />
      <Button
        {...sharedProps}
        label={t(`tables.editor.changeShape.${otherShape}`)}
        icon={ICONS_BY_SHAPE[otherShape]}
        isLoading={update.isPending}
        onPress={() => update.mutate({ shape: otherShape }, { onError: showErrorToast })}
      />
      {hasOtherZones && (
        <Button
          {...sharedProps}
          label={t('tables.editor.zone')}
          accessibilityLabel={t('tables.editor.changeZone')}
          icon="swap-horizontal"
          onPress={() => onOpenSheet({ kind: 'changeZone', table })}
        />
      )}
      <Button
        {...sharedProps}
        label={t('common.delete')}
        icon="trash-outline"
        variant="dangerSoft"
        unavailableReason={occupiedReason || unavailableReason}
        onPress={() => onOpenSheet({ kind: 'deleteTable', table })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'column',
    gap: 2,
    minHeight: size.buttonHeight,
    paddingHorizontal: spacing.xs,
  },
});
