import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallAlertsRow } from '../../components/calls/CallAlertsRow';
import { MenuSettingsRow } from '../../components/menu/MenuSettingsRow';
import { PrinterRow } from '../../components/printer/PrinterRow';
import { QrCodesRow } from '../../components/qrCodes/QrCodesRow';
import { AppearanceRow } from '../../components/settings/AppearanceRow';
import { RestaurantRow } from '../../components/settings/RestaurantRow';
import { SignOutSheet } from '../../components/settings/SignOutSheet';
import { AppScreen } from '../../components/shell/AppScreen';
import { ContactRow } from '../../components/staff/ContactRow';
import { StaffRow } from '../../components/staff/StaffRow';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { Section } from '../../components/ui/Section';
import { useIsManager, useMembership } from '../../hooks/services';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, restaurant } = useMembership();
  const isManager = useIsManager();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const closeSheet = (): void => setIsSigningOut(false);

  return (
    <AppScreen title={t('settings.title')} subtitle={restaurant.name} isScrollable>
      <ListCard>
        <ContactRow member={member} onPress={() => navigation.navigate('Profile')} />
      </ListCard>
      {isManager && (
        <Section title={t('settings.restaurantSection')}>
          <ListCard>
            <MenuSettingsRow />
            <StaffRow />
            <RestaurantRow />
            <QrCodesRow />
          </ListCard>
        </Section>
      )}
      <Section title={t('settings.phoneSection')}>
        <ListCard>
          <PrinterRow />
          <CallAlertsRow />
          <AppearanceRow />
        </ListCard>
      </Section>
      <Button
        label={t('auth.signOut.action')}
        icon="log-out-outline"
        variant="neutral"
        onPress={() => setIsSigningOut(true)}
      />
      <BottomSheet onClose={closeSheet}>
        {isSigningOut && <SignOutSheet onClose={closeSheet} />}
      </BottomSheet>
    </AppScreen>
  );
}
