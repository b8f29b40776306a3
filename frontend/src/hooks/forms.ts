import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { playHaptic } from '../adapters/haptics';
import { ApiError, getErrorMessage } from '../api/errors';

interface ValidatedFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  onSubmit(values: Output): Promise<unknown> | void;
}

export interface ValidatedForm<Input extends FieldValues, Output> extends UseFormReturn<
  Input,
  unknown,
  Output
> {
  submitForm(): Promise<void>;
  isSubmitting: boolean;
  /** The message of a failed submission that names none of the form's fields. */
  errorMessage: string | undefined;
}

/** A form that validates inline, shows the server's error at its field, and keeps its input. */
export function useValidatedForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: ValidatedFormOptions<Input, Output>): ValidatedForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  // A second tap can arrive before isSubmitting has rendered.
  const isSubmissionActive = useRef(false);

  function showSubmissionError(error: unknown): void {
    const fieldNames = error instanceof ApiError ? error.fieldNames : [];
    const fieldName = fieldNames.find((name): name is Path<Input> => name in defaultValues);
    form.setError(fieldName ?? 'root', { message: getErrorMessage(error) });
    playHaptic('failure');
  }

  async function submitForm(): Promise<void> {
    if (isSubmissionActive.current) return;
    isSubmissionActive.current = true;
    await form
      .handleSubmit((values) => onSubmit(values))()
      .catch(showSubmissionError);
    isSubmissionActive.current = false;
  }

  const { isSubmitting, errors } = form.formState;
  return { ...form, submitForm, isSubmitting, errorMessage: errors.root?.message };
}
