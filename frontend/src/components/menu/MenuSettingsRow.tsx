import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMenuSummary } from '../../hooks/menuSummary';
import { ListRow } from '../ui/ListRow';

export function MenuSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useMenuSummary();
  return (
    <ListRow
      icon="restaurant-outline"
      title={t('menu.title')}
      subtitle={summary}
      onPress={() => navigation.navigate('MenuEditor')}
    />
  );
}
