import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { MAX_REGULAR_FONT_SCALE } from '../../styles/fontScale';
import { createThemedStyles, radius, size, spacing, useColors } from '../../styles/theme';
import { INPUT_TEXT_STYLE } from '../../styles/typography';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
  onFocus?(): void;
  /** Keeps the button while the field is empty, where it calls this instead of clearing. */
  onClose?(): void;
}

/** The search box inside a Header. */
export function SearchField({
  label,
  value,
  onChange,
  onFocus,
  onClose,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isEmpty = value === '';
  return (
    <Row style={styles.frame}>
      <Icon name="search" color="onHeaderMuted" />
      <TextInput
        role="searchbox"
        accessibilityLabel={label}
        placeholder={label}
        placeholderTextColor={colors.onHeaderMuted}
        selectionColor={colors.accent}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_REGULAR_FONT_SCALE}
        value={value}
        onChangeText={onChange}
        onFocus={onFocus}
        style={styles.input}
      />
      {(!isEmpty || onClose) && (
        <Touchable
          accessibilityLabel={isEmpty ? t('common.closeSearch') : t('common.clearSearch')}
          hitSlop={14}
          onPress={() => (isEmpty ? onClose?.() : onChange(''))}
        >
          <Icon name="close-circle" color="onHeaderMuted" />
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.headerControl,
  },
  input: { ...INPUT_TEXT_STYLE, minHeight: size.minTouchTarget, color: colors.onHeader },
}));
