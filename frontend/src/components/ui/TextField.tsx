import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useHasLargeText } from '../../styles/fontScale';
import { createThemedStyles, radius, spacing, useColors } from '../../styles/theme';
import { INPUT_TEXT_STYLE } from '../../styles/typography';
import { ErrorText } from './ErrorText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { CanFocusContext, FocusedFieldContext } from './keyboardContexts';
import { useUnsavedInput } from './unsavedInput';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shows `label` as the placeholder instead of above the field. */
  isLabelInside?: boolean;
  icon?: IconName;
  /** A unit or a character count at the end of the field. */
  suffix?: string;
  /** Wraps a long value and grows with it. The value stays one paragraph. */
  isWrapping?: boolean;
  errorMessage?: string;
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

export const EMAIL_FIELD_PROPS = {
  icon: 'mail-outline',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;

export function TextField({
  label,
  isLabelInside,
  icon,
  suffix,
  isWrapping,
  errorMessage,
  autoFocus,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const container = useRef<View>(null);
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);

  const [initialValue] = useState(inputProps.value);
  useUnsavedInput(inputProps.value !== initialValue);

  const canFocus = useContext(CanFocusContext);
  const [isAutoFocused] = useState(autoFocus);
  useEffect(() => {
    if (isAutoFocused && canFocus) input.current?.focus();
  }, [canFocus, isAutoFocused]);

  const setFocusedField = useContext(FocusedFieldContext);
  useEffect(() => {
    if (!isFocused) return undefined;
    setFocusedField(container.current);
    return () => setFocusedField(null);
  }, [isFocused, setFocusedField]);

  const wrappingStyle = useHasLargeText() ? styles.largeWrappingInput : styles.wrappingInput;
  const wrappingProps: TextInputProps = {
    multiline: true,
    submitBehavior: inputProps.submitBehavior ?? 'blurAndSubmit',
    // Pasted text can contain line breaks.
    onChangeText: (text) => inputProps.onChangeText?.(text.replace(/[\r\n]+/g, ' ')),
  };

  return (
    <View ref={container} collapsable={false} style={styles.container}>
      {!isLabelInside && <Text preset="label">{label}</Text>}
      <Row
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          Boolean(errorMessage) && styles.invalidFrame,
        ]}
      >
        {icon && <Icon name={icon} color="textMuted" />}
        <TextInput
          ref={input}
          accessibilityLabel={label}
          placeholder={isLabelInside ? label : undefined}
          placeholderTextColor={colors.textMuted}
          {...inputProps}
          {...(isWrapping && wrappingProps)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, isWrapping && wrappingStyle]}
        />
        {suffix ? (
          <Text preset="caption" color="textMuted" isTabular>
            {suffix}
          </Text>
        ) : null}
      </Row>
      <ErrorText message={errorMessage} />
    </View>
  );
}

interface FormTextFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'ref'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
}

/** A TextField whose value and error belong to a form from useValidatedForm. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Input, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      errorMessage={fieldState.error?.message}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.sm },
  frame: {
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.freeBorder,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.primary },
  invalidFrame: { borderColor: colors.danger },
  input: { ...INPUT_TEXT_STYLE, minHeight: 50, color: colors.text },
  // iOS aligns the text of a multiline input to the top, so the padding centers a single line.
  wrappingInput: { paddingTop: 15, paddingBottom: 15 },
  largeWrappingInput: { paddingTop: 12, paddingBottom: 12 },
}));
