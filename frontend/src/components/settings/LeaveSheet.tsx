import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveRestaurant } from '../../hooks/membership';
import { useOrders } from '../../hooks/outbox';
import { useMembership } from '../../hooks/services';
import { listUnsentTableLabels } from '../../stores/ordersStore';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { UnsentWorkBanner } from './UnsentWorkBanner';

export function LeaveSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { restaurant } = useMembership();
  const leaveRestaurant = useLeaveRestaurant();
  const tableLabels = useOrders(listUnsentTableLabels);
  return (
    <ConfirmationSheet
      title={t('settings.leave.title', { restaurant: restaurant.name })}
      message={t('settings.leave.message')}
      confirmLabel={t('settings.leave.action')}
      isDestructive
      isSubmitting={leaveRestaurant.isPending}
      error={leaveRestaurant.error}
      onConfirm={leaveRestaurant.mutate}
      onCancel={onClose}
    >
      <UnsentWorkBanner tableLabels={tableLabels} message={t('auth.unsentWork.sendFirst')} />
    </ConfirmationSheet>
  );
}
