import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useValidatedForm } from '../../hooks/forms';
import { FormSheet } from '../ui/FormSheet';
import { FormTextField } from '../ui/TextField';

interface NameSheetProps {
  title: string;
  subtitle: string;
  initialName: string;
  nameRule: z.ZodString;
  onSave(name: string): Promise<unknown>;
  onClose(): void;
}

export function NameSheet({
  title,
  subtitle,
  initialName,
  nameRule,
  onSave,
  onClose,
}: NameSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema: z.object({ name: nameRule }),
    defaultValues: { name: initialName },
    onSubmit: ({ name }) => onSave(name).then(onClose),
  });
  return (
    <FormSheet form={form} title={title} subtitle={subtitle}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('common.name')}
        isWrapping
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
