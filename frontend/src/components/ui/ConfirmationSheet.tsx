import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../styles/theme';
import { Button } from './Button';
import { RequestErrorText } from './ErrorText';
import { Row } from './Row';
import { SheetContent } from './SheetContent';
import { Text } from './Text';

// The characters of both labels that fit one row at 360 points. Longer labels get a row each.
const MAX_ROW_CHARACTER_COUNT = 32;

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
  const { fontScale } = useWindowDimensions();
  const dismissalLabel = cancelLabel ?? t('common.cancel');
  const isStacked =
    (dismissalLabel.length + confirmLabel.length) * fontScale > MAX_ROW_CHARACTER_COUNT;
  const footer = (
    <>
      <RequestErrorText error={error} />
      <Row style={isStacked && styles.stackedButtons}>
        <Button label={dismissalLabel} variant="secondary" onPress={onCancel} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isSubmitting}
          isExpanded={!isStacked}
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
