import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutSheet } from '../../components/settings/SignOutSheet';
import { AppScreen } from '../../components/shell/AppScreen';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { useIsManager, useMembership } from '../../hooks/services';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { member, restaurant } = useMembership();
  const isManager = useIsManager();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const closeSheet = (): void => setIsSigningOut(false);

  return (
    <AppScreen title={t('settings.title')} subtitle={restaurant.name} isScrollable>
      <ListCard>
        <ListRow icon="person-outline" title={member.displayName} subtitle={member.email} />
      </ListCard>
      {isManager && (
        <Section title={t('settings.restaurantSection')}>
          <ListCard>{null}</ListCard>
        </Section>
      )}
      <Section title={t('settings.phoneSection')}>
        <ListCard>{null}</ListCard>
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
