import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaffSummary } from '../../hooks/staff';
import { ListRow } from '../ui/ListRow';

export function StaffRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="people-outline"
      title={t('staff.title')}
      subtitle={useStaffSummary()}
      onPress={() => navigation.navigate('Staff')}
    />
  );
}
