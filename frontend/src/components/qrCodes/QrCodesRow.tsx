import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';

export function QrCodesRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="qr-code-outline"
      title={t('qrCodes.title')}
      subtitle={t('qrCodes.summary')}
      onPress={() => navigation.navigate('QrCodes')}
    />
  );
}
