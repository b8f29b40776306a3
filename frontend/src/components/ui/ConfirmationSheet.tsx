import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../styles/theme';
import { Button } from './Button';
import { RequestErrorText } from './ErrorText';
import { Row } from './Row';
import { SheetContent } from './SheetContent';
import { Text } from './Text';

// A longer label gets the sheet's full width, so that its object and amount stay visible.
const MAX_SHORT_LABEL_LENGTH = 26;

interface ConfirmationSheetProps {
  title: string;
  message?: string;
  /** Names the action and its object, as in "Close T1 · $68.20". */
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isSubmitting?: boolean;
  error?: Error | null;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isSubmitting,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  const isLabelLong =
    confirmLabel.length * useWindowDimensions().fontScale > MAX_SHORT_LABEL_LENGTH;
  const footer = (
    <>
      <RequestErrorText error={error} />
      <Row style={isLabelLong && styles.stackedButtons}>
        <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onCancel} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isSubmitting}
          isExpanded={!isLabelLong}
          onPress={onConfirm}
        />
      </Row>
    </>
  );
  return (
    <SheetContent title={title} footer={footer}>
      {message ? (
        <Text color="textMuted" style={!children && { marginBottom: spacing.sm }}>
          {message}
        </Text>
      ) : null}
      {children}
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  stackedButtons: { flexDirection: 'column', alignItems: 'stretch' },
});
