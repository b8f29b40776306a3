import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAccount } from '../../hooks/account';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';

interface DeleteAccountSheetProps {
  email: string;
  onClose(): void;
  /** Warnings that apply to a member. */
  children?: ReactNode;
}

export function DeleteAccountSheet({
  email,
  onClose,
  children,
}: DeleteAccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const deleteAccount = useDeleteAccount();
  return (
    <ConfirmationSheet
      title={t('auth.deletion.title')}
      message={t('auth.deletion.message', { email })}
      confirmLabel={t('auth.deletion.confirm')}
      isDestructive
      isSubmitting={deleteAccount.isPending}
      error={deleteAccount.error}
      onConfirm={deleteAccount.mutate}
      onCancel={onClose}
    >
      {children}
    </ConfirmationSheet>
  );
}
