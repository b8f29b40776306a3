import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAccountSheet } from '../../components/settings/DeleteAccountSheet';
import { LastManagerSheet } from '../../components/settings/LastManagerSheet';
import { LeaveSheet } from '../../components/settings/LeaveSheet';
import { NameSheet } from '../../components/settings/NameSheet';
import { ProfileCard } from '../../components/settings/ProfileCard';
import { UnsentWorkBanner } from '../../components/settings/UnsentWorkBanner';
import { AppScreen } from '../../components/shell/AppScreen';
import { Banner } from '../../components/ui/Banner';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { ListCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { Thumbnail } from '../../components/ui/Thumbnail';
import { createTextRule } from '../../domain/fieldRules';
import { MAX_DISPLAY_NAME_LENGTH } from '../../domain/limits';
import { isLastManager, isOnlyMember } from '../../domain/staff';
import { useUpdateDisplayName } from '../../hooks/membership';
import { useOrders } from '../../hooks/outbox';
import { useMembership } from '../../hooks/services';
import { useStaffQuery } from '../../hooks/staff';
import { listUnsentTableLabels } from '../../stores/ordersStore';

type SheetName = 'name' | 'leave' | 'deleteAccount' | 'lastManager';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { member, restaurant } = useMembership();
  const updateDisplayName = useUpdateDisplayName();
  const tableLabels = useOrders(listUnsentTableLabels);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheetName(null);

  // Without the staff list, the server's refusal gives the same explanation.
  const { data: staff } = useStaffQuery();
  const canLeave = !staff || !isLastManager(member, staff);
  const isRestaurantClosing = staff !== undefined && isOnlyMember(member, staff);
  const canDeleteAccount = canLeave || isRestaurantClosing;

  const sheetsByName = {
    name: (
      <NameSheet
        title={t('settings.profile.name')}
        subtitle={t('settings.profile.nameHint')}
        initialName={member.displayName}
        nameRule={createTextRule(MAX_DISPLAY_NAME_LENGTH)}
        onSave={updateDisplayName.mutateAsync}
        onClose={closeSheet}
      />
    ),
    leave: <LeaveSheet onClose={closeSheet} />,
    deleteAccount: (
      <DeleteAccountSheet email={member.email} onClose={closeSheet}>
        {isRestaurantClosing && (
          <Banner
            tone="danger"
            icon="storefront-outline"
            title={t('auth.deletion.onlyMemberTitle', { restaurant: restaurant.name })}
            message={t('auth.deletion.onlyMemberMessage')}
          />
        )}
        <UnsentWorkBanner tableLabels={tableLabels} message={t('auth.unsentWork.sendFirst')} />
      </DeleteAccountSheet>
    ),
    lastManager: <LastManagerSheet onClose={closeSheet} />,
  };

  return (
    <AppScreen title={t('settings.profile.title')} subtitle={restaurant.name} isScrollable>
      <ProfileCard member={member} onEditName={() => setSheetName('name')} />
      <Section title={t('settings.profile.accountSection')}>
        <ListCard>
          <ListRow
            icon="exit-outline"
            title={t('settings.leave.action')}
            subtitle={t('settings.leave.hint')}
            onPress={() => setSheetName(canLeave ? 'leave' : 'lastManager')}
          />
          <ListRow
            leading={<Thumbnail icon="trash-outline" tone="danger" />}
            title={t('auth.deletion.action')}
            titleColor="danger"
            subtitle={t('auth.deletion.hint')}
            onPress={() => setSheetName(canDeleteAccount ? 'deleteAccount' : 'lastManager')}
          />
        </ListCard>
      </Section>
      <BottomSheet onClose={closeSheet}>{sheetName && sheetsByName[sheetName]}</BottomSheet>
    </AppScreen>
  );
}
