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
  const hasUnsentWork = tableLabels.length > 0;
  return (
    <ConfirmationSheet
      title={t('auth.signOut.title')}
      message={t('auth.signOut.message')}
      confirmLabel={t('auth.signOut.action')}
      isDestructive={hasUnsentWork}
      isSubmitting={signOut.isPending}
      onConfirm={signOut.mutate}
      onCancel={onClose}
    >
      {hasUnsentWork && (
        <UnsentWorkBanner tableLabels={tableLabels} message={t('auth.signOut.pendingMessage')} />
      )}
    </ConfirmationSheet>
  );
}
