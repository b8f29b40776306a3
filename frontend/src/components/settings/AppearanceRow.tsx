import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../domain/formatters';
import { LANGUAGE_NAMES } from '../../domain/locale';
import { useAppLocale, useDeviceSetting } from '../../hooks/deviceSettings';
import { ListRow } from '../ui/ListRow';

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [appearance] = useDeviceSetting('appearance');
  const { language } = useAppLocale();
  return (
    <ListRow
      icon="contrast"
      title={t('settings.appearance.row')}
      subtitle={joinDetails([
        t(`settings.appearance.themes.${appearance}`),
        LANGUAGE_NAMES[language],
      ])}
      onPress={() => navigation.navigate('Appearance')}
    />
  );
}
