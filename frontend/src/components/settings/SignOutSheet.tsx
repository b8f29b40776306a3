import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../hooks/account';
import { useOrders } from '../../hooks/outbox';
import { listUnsentTableLabels } from '../../stores/ordersStore';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { UnsentWorkBanner } from './UnsentWorkBanner';

export function SignOutSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const tableLabels = useOrders(listUnsentTableLabels);
  return (
    <ConfirmationSheet
      title={t('auth.signOut.title')}
      message={t('auth.signOut.message')}
      confirmLabel={t('auth.signOut.action')}
      isDestructive={tableLabels.length > 0}
      isSubmitting={signOut.isPending}
      onConfirm={signOut.mutate}
      onCancel={onClose}
    >
      <UnsentWorkBanner tableLabels={tableLabels} message={t('auth.signOut.pendingMessage')} />
    </ConfirmationSheet>
  );
}
