import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { generateLabels } from '../../domain/tableLabels';
import { useCreateTables, useSuggestedLabelPrefix, useTableLabels } from '../../hooks/tables';
import { showErrorToast } from '../../stores/toastStore';
import { Button, type ButtonProps } from '../ui/Button';

interface AddTableButtonProps extends Pick<ButtonProps, 'isExpanded' | 'unavailableReason'> {
  /** Defaults to the first zone. */
  zoneId?: string;
  onAdded(tableId: string | undefined): void;
}

/** Adds a table with the next label in one tap. */
export function AddTableButton({
  zoneId,
  onAdded,
  ...buttonProps
}: AddTableButtonProps): ReactElement {
  const { t } = useTranslation();
  const usedLabels = useTableLabels();
  const prefix = useSuggestedLabelPrefix(zoneId);
  const creation = useCreateTables(onAdded);

  function addTable(): void {
    const labels = generateLabels(usedLabels, prefix, 1);
    creation.mutate({ labels, zoneId }, { onError: showErrorToast });
  }

  return (
    <Button
      {...buttonProps}
      label={t('tables.editor.addTable')}
      icon="add"
      isLoading={creation.isPending}
      onPress={addTable}
    />
  );
}
