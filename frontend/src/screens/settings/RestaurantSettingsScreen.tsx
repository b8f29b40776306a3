import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NameSheet } from '../../components/settings/NameSheet';
import { ServiceFeeSheet } from '../../components/settings/ServiceFeeSheet';
import { TicketLanguageSheet } from '../../components/settings/TicketLanguageSheet';
import { AppScreen } from '../../components/shell/AppScreen';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { ListCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { restaurantNameRule } from '../../domain/fieldRules';
import { LANGUAGE_NAMES } from '../../domain/locale';
import { useFormatters } from '../../hooks/formatters';
import { useCurrencyName, useTimeZoneName } from '../../hooks/regionalData';
import { useUpdateRestaurant } from '../../hooks/restaurants';
import { useMembership } from '../../hooks/services';
import type { MemberScreenProps } from '../../navigation/routes';

export function RestaurantSettingsScreen({
  navigation,
}: MemberScreenProps<'RestaurantSettings'>): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { restaurant } = useMembership();
  const updateRestaurant = useUpdateRestaurant();
  const currencyName = useCurrencyName(restaurant.currency);
  const timeZoneName = useTimeZoneName(restaurant.timeZone);
  const [sheetName, setSheetName] = useState<'name' | 'fee' | 'language' | null>(null);
  const closeSheet = (): void => setSheetName(null);

  const sheetsByName = {
    name: (
      <NameSheet
        title={t('auth.restaurant.name')}
        subtitle={t('settings.restaurant.nameHint')}
        initialName={restaurant.name}
        nameRule={restaurantNameRule}
        onSave={(name) => updateRestaurant.mutateAsync({ name })}
        onClose={closeSheet}
      />
    ),
    fee: <ServiceFeeSheet onClose={closeSheet} />,
    language: <TicketLanguageSheet onClose={closeSheet} />,
  };

  return (
    <AppScreen
      title={t('settings.restaurant.title')}
      subtitle={t('settings.restaurant.subtitle')}
      isScrollable
    >
      <ListCard>
        <ListRow
          icon="storefront-outline"
          title={t('auth.restaurant.name')}
          subtitle={restaurant.name}
          onPress={() => setSheetName('name')}
        />
      </ListCard>
      <Section title={t('settings.restaurant.amountsSection')}>
        <ListCard>
          <ListRow
            icon="pricetag-outline"
            title={t('settings.fee.title')}
            subtitle={formatPercent(restaurant.serviceFeePct)}
            onPress={() => setSheetName('fee')}
          />
          <ListRow
            icon="cash-outline"
            title={t('settings.currency.title')}
            subtitle={currencyName}
            onPress={() => navigation.navigate('Currency')}
          />
        </ListCard>
      </Section>
      <Section title={t('settings.restaurant.regionSection')}>
        <ListCard>
          <ListRow
            icon="time-outline"
            title={t('settings.timeZone.title')}
            subtitle={timeZoneName}
            onPress={() => navigation.navigate('TimeZone')}
          />
          <ListRow
            icon="language-outline"
            title={t('settings.ticketLanguage.title')}
            subtitle={LANGUAGE_NAMES[restaurant.language]}
            onPress={() => setSheetName('language')}
          />
        </ListCard>
      </Section>
      <BottomSheet onClose={closeSheet}>{sheetName && sheetsByName[sheetName]}</BottomSheet>
    </AppScreen>
  );
}
