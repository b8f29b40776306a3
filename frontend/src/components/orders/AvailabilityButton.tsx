import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../../api/types';
import { useIsOnline } from '../../hooks/connection';
import { useSetSoldOut } from '../../hooks/menu';
import { Button } from '../ui/Button';

export function AvailabilityButton({ item }: { item: MenuItem }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const setSoldOut = useSetSoldOut(item.id);
  return (
    <Button
      label={t(item.soldOut ? 'orders.item.markAvailable' : 'orders.item.markSoldOut')}
      variant={item.soldOut ? 'accent' : 'neutral'}
      shape="small"
      unavailableReason={!isOnline && t('common.needsConnection')}
      isLoading={setSoldOut.isPending}
      onPress={() => setSoldOut.mutate(!item.soldOut)}
    />
  );
}
