import type { ComponentProps, ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { SwitchRow } from './Switch';

interface FormSwitchRowProps<Input extends FieldValues, Output> extends Omit<
  ComponentProps<typeof SwitchRow>,
  'isOn' | 'onChange'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, boolean>;
}

/** A SwitchRow whose value belongs to a form from useValidatedForm. */
export function FormSwitchRow<Input extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FormSwitchRowProps<Input, Output>): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow {...rowProps} isOn={value} onChange={onChange} />;
}
