import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DiscardGuard } from '../../hooks/discardGuard';
import { AppScreen } from '../shell/AppScreen';
import { BottomSheet } from '../ui/BottomSheet';
import { DiscardSheet } from '../ui/DiscardSheet';
import { ErrorText } from '../ui/ErrorText';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

interface EditorFrameProps {
  title: string;
  subtitle: string | undefined;
  guard: DiscardGuard;
  errorMessage: string | undefined;
  buttons: ReactNode;
  /** Undefined for a record that does not exist yet. */
  renderDeletionSheet?(callbacks: { onDelete(): void; onCancel(): void }): ReactElement;
  children: ReactNode;
}

/** The screen around a record's form, with the confirmations of deleting and of discarding. */
export function EditorFrame({
  guard,
  errorMessage,
  buttons,
  renderDeletionSheet,
  children,
  ...headerProps
}: EditorFrameProps): ReactElement {
  const { t } = useTranslation();
  const [isDeleting, setIsDeleting] = useState(false);

  function closeSheet(): void {
    setIsDeleting(false);
    guard.keepEditing();
  }

  function finishDeletion(): void {
    closeSheet();
    guard.leaveScreen();
  }

  const discardSheet = guard.isConfirming && (
    <DiscardSheet onDiscard={guard.discardInput} onKeepEditing={closeSheet} />
  );
  return (
    <AppScreen
      {...headerProps}
      actions={
        renderDeletionSheet && (
          <IconButton
            icon="trash-outline"
            accessibilityLabel={t('common.delete')}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
      footer={
        <>
          <ErrorText message={errorMessage} />
          <Row style={styles.buttons}>{buttons}</Row>
        </>
      }
      isScrollable
    >
      {children}
      <BottomSheet onClose={closeSheet}>
        {isDeleting
          ? renderDeletionSheet?.({ onDelete: finishDeletion, onCancel: closeSheet })
          : discardSheet}
      </BottomSheet>
    </AppScreen>
  );
}

const styles = StyleSheet.create({ buttons: { alignItems: 'stretch' } });
