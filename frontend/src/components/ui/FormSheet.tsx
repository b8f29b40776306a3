import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ValidatedForm } from '../../hooks/forms';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { SheetContent, type SheetContentProps } from './SheetContent';

interface FormSheetProps extends Omit<SheetContentProps, 'footer'> {
  form: Pick<ValidatedForm<FieldValues, unknown>, 'errorMessage' | 'isSubmitting' | 'submitForm'>;
  submitLabel?: string;
}

/** A sheet whose footer has the submission error and the submit button of `form`. */
export function FormSheet({ form, submitLabel, ...contentProps }: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorText message={form.errorMessage} />
      <Button
        label={submitLabel ?? t('common.save')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
  return <SheetContent {...contentProps} footer={footer} />;
}
