import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Zone } from '../../api/types';
import { createTextRule } from '../../domain/fieldRules';
import { MAX_ZONE_NAME_LENGTH } from '../../domain/limits';
import { useFloor, useZoneTables } from '../../hooks/floor';
import { useValidatedForm } from '../../hooks/forms';
import { useDeleteZone, useSaveZone } from '../../hooks/zones';
import { Button } from '../ui/Button';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { ErrorText } from '../ui/ErrorText';
import { Row } from '../ui/Row';
import { SheetContent } from '../ui/SheetContent';
import { FormTextField } from '../ui/TextField';

const zoneSchema = z.object({ name: createTextRule(MAX_ZONE_NAME_LENGTH) });

interface ZoneSheetProps {
  /** Undefined for a new zone. */
  zone: Zone | undefined;
  onSaved(zone: Zone): void;
  onDelete(zone: Zone): void;
}

export function ZoneSheet({ zone, onSaved, onDelete }: ZoneSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnlyZone = useFloor(({ zones }) => zones.length === 1);
  const saving = useSaveZone(zone?.id);
  const form = useValidatedForm({
    schema: zoneSchema,
    defaultValues: { name: zone?.name ?? '' },
    onSubmit: (values) => saving.mutateAsync(values, { onSuccess: onSaved }),
  });
  const footer = (
    <Row>
      {zone && (
        <Button
          label={t('tables.zone.delete')}
          variant="dangerSoft"
          unavailableReason={isOnlyZone && t('errors.last_zone')}
          onPress={() => onDelete(zone)}
        />
      )}
      <Button
        label={t('common.save')}
        isExpanded
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </Row>
  );
  return (
    <SheetContent title={t(zone ? 'tables.zone.edit' : 'tables.zone.new')} footer={footer}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('common.name')}
        placeholder={t('tables.zone.placeholder')}
        autoFocus={!zone}
        maxLength={MAX_ZONE_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <ErrorText message={form.errorMessage} />
    </SheetContent>
  );
}

export function DeleteZoneSheet({ zone, onClose }: { zone: Zone; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const count = useZoneTables(zone.id).length;
  const targetZoneName = useFloor(({ zones }) => zones.find(({ id }) => id !== zone.id)?.name);
  const deletion = useDeleteZone(zone.id);
  return (
    <ConfirmationSheet
      title={t('common.deleteQuestion', { name: zone.name })}
      message={
        count === 0
          ? t('tables.zone.isEmpty')
          : t('tables.zone.tablesMove', { count, zone: targetZoneName })
      }
      confirmLabel={t('common.deleteNamed', { name: zone.name })}
      isDestructive
      isSubmitting={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
