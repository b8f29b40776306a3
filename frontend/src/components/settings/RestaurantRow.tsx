import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../domain/formatters';
import { useFormatters } from '../../hooks/formatters';
import { useCurrencyName } from '../../hooks/regionalData';
import { useMembership } from '../../hooks/services';
import { ListRow } from '../ui/ListRow';

export function RestaurantRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPercent } = useFormatters();
  const { serviceFeePct, currency } = useMembership().restaurant;
  const currencyName = useCurrencyName(currency);
  return (
    <ListRow
      icon="pricetag-outline"
      title={t('settings.restaurant.row')}
      subtitle={joinDetails([formatPercent(serviceFeePct), currencyName])}
      onPress={() => navigation.navigate('RestaurantSettings')}
    />
  );
}
