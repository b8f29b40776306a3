import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Table } from '../../api/types';
import { createTextRule } from '../../domain/fieldRules';
import { MAX_TABLE_LABEL_LENGTH } from '../../domain/limits';
import { useFloor } from '../../hooks/floor';
import { useValidatedForm } from '../../hooks/forms';
import { useDeleteTable, useUpdateTable } from '../../hooks/tables';
import { ListCard } from '../ui/Card';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { RequestErrorText } from '../ui/ErrorText';
import { FormSheet } from '../ui/FormSheet';
import { ListRow } from '../ui/ListRow';
import { SheetContent } from '../ui/SheetContent';
import { Spinner } from '../ui/Spinner';
import { FormTextField } from '../ui/TextField';

const labelSchema = z.object({ label: createTextRule(MAX_TABLE_LABEL_LENGTH) });

interface TableSheetProps {
  table: Table;
  onClose(): void;
}

export function RenameTableSheet({ table, onClose }: TableSheetProps): ReactElement {
  const { t } = useTranslation();
  const update = useUpdateTable(table.id);
  const form = useValidatedForm({
    schema: labelSchema,
    defaultValues: { label: table.label },
    onSubmit: (values) => update.mutateAsync(values, { onSuccess: onClose }),
  });
  return (
    <FormSheet form={form} title={t('tables.renameTable.title', { table: table.label })}>
      <FormTextField
        control={form.control}
        name="label"
        label={t('tables.renameTable.label')}
        autoFocus
        autoCorrect={false}
        selectTextOnFocus
        maxLength={MAX_TABLE_LABEL_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}

interface ChangeZoneSheetProps {
  table: Table;
  onMoved(zoneId: string): void;
}

export function ChangeZoneSheet({ table, onMoved }: ChangeZoneSheetProps): ReactElement {
  const { t } = useTranslation();
  const otherZones = useFloor(({ zones }) => zones.filter((zone) => zone.id !== table.zoneId));
  const update = useUpdateTable(table.id);
  const pendingZoneId = update.isPending && update.variables.zoneId;
  return (
    <SheetContent
      title={t('tables.changeZone.title', { table: table.label })}
      footer={update.error && <RequestErrorText error={update.error} />}
    >
      <ListCard>
        {otherZones.map(({ id, name }) => (
          <ListRow
            key={id}
            title={name}
            accessibilityLabel={t('tables.changeZone.option', { zone: name })}
            icon="grid-outline"
            trailing={id === pendingZoneId && <Spinner />}
            onPress={() => update.mutate({ zoneId: id }, { onSuccess: () => onMoved(id) })}
          />
        ))}
      </ListCard>
    </SheetContent>
  );
}

export function DeleteTableSheet({ table, onClose }: TableSheetProps): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeleteTable(table.id);
  return (
    <ConfirmationSheet
      title={t('common.deleteQuestion', { name: table.label })}
      message={t('tables.deleteTable.message')}
      confirmLabel={t('common.deleteNamed', { name: table.label })}
      isDestructive
      isSubmitting={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
