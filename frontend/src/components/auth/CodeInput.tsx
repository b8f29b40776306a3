import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { createThemedStyles, radius } from '../../styles/theme';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  code: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** Six boxes over one invisible input, so that paste and autofill deliver the whole code. */
export function CodeInput({ label, code, isInvalid, onChange }: CodeInputProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_box, digitIndex) => (
          <View
            key={digitIndex}
            style={[
              styles.box,
              digitIndex === code.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <Text preset="amount" isTabular>
              {code[digitIndex]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        accessibilityLabel={label}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.freeBorder,
    backgroundColor: colors.background,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  // iOS delivers no touches to a view with an opacity below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
}));
