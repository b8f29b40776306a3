import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';

export function LastManagerSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openStaff(): void {
    onClose();
    navigation.navigate('Staff');
  }

  return (
    <ConfirmationSheet
      title={t('settings.lastManager.title')}
      message={t('errors.last_manager')}
      confirmLabel={t('settings.lastManager.action')}
      onConfirm={openStaff}
      onCancel={onClose}
    />
  );
}
