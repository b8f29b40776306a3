import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '../../components/shell/AppScreen';
import { InviteSheet } from '../../components/staff/InviteSheet';
import { MemberSheet } from '../../components/staff/MemberSheet';
import { StaffSection } from '../../components/staff/StaffSection';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryContent } from '../../components/ui/QueryContent';
import { filterByStatus } from '../../domain/staff';
import { useIsOnline } from '../../hooks/connection';
import { useStaffQuery, useStaffSummary } from '../../hooks/staff';

export function StaffScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const staffQuery = useStaffQuery();
  const summary = useStaffSummary();
  const [isInviting, setIsInviting] = useState(false);
  const [selectedMemberId, setSelectedMemberId] = useState<string | null>(null);
  const staff = staffQuery.data ?? [];
  const isLoaded = staffQuery.data !== undefined;
  // The sheet closes by itself when another manager removes its member.
  const selectedMember = staff.find(({ id }) => id === selectedMemberId);

  function closeSheet(): void {
    setIsInviting(false);
    setSelectedMemberId(null);
  }

  function renderStaff(): ReactElement {
    return (
      <>
        <StaffSection
          title={t('staff.activeSection')}
          members={filterByStatus(staff, 'active')}
          onSelect={setSelectedMemberId}
        />
        <StaffSection
          title={t('staff.invitedSection')}
          members={filterByStatus(staff, 'invited')}
          onSelect={setSelectedMemberId}
        />
        {staff.length === 1 && (
          <EmptyState
            icon="people-outline"
            title={t('staff.empty.title')}
            message={t('staff.empty.message')}
          />
        )}
      </>
    );
  }

  const inviteButton = (
    <Button
      label={t('staff.invite.title')}
      icon="person-add-outline"
      unavailableReason={!isOnline && t('common.needsConnection')}
      onPress={() => setIsInviting(true)}
    />
  );
  return (
    <AppScreen
      title={t('staff.title')}
      subtitle={summary}
      footer={isLoaded && inviteButton}
      isScrollable={isLoaded}
    >
      <QueryContent query={staffQuery}>{renderStaff}</QueryContent>
      <BottomSheet onClose={closeSheet}>
        {isInviting ? (
          <InviteSheet onClose={closeSheet} />
        ) : (
          selectedMember && (
            <MemberSheet
              key={selectedMember.id}
              member={selectedMember}
              staff={staff}
              onClose={closeSheet}
            />
          )
        )}
      </BottomSheet>
    </AppScreen>
  );
}
