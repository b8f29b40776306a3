import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from './ConfirmationSheet';

interface DiscardSheetProps {
  onDiscard(): void;
  onKeepEditing(): void;
}

export function DiscardSheet({ onDiscard, onKeepEditing }: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}
