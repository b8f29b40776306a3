import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsManager } from '../../hooks/services';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface EmptyMenuProps {
  query: string;
  onAddCustomItem(): void;
}

export function EmptyMenu({ query, onAddCustomItem }: EmptyMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useIsManager();
  const customItemButton = (
    <Button label={t('orders.custom.add')} variant="secondary" onPress={onAddCustomItem} />
  );
  if (query) {
    return (
      <EmptyState
        icon="search"
        title={t('common.noResults')}
        message={t('orders.picker.noResultsMessage', { query })}
      >
        {customItemButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="restaurant-outline"
      title={t('orders.picker.emptyTitle')}
      message={t(
        isManager ? 'orders.picker.emptyManagerMessage' : 'orders.picker.emptyWaiterMessage',
      )}
    >
      {isManager && (
        <Button label={t('menu.openEditor')} onPress={() => navigation.navigate('MenuEditor')} />
      )}
      {customItemButton}
    </EmptyState>
  );
}
