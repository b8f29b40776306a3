import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffMember } from '../../api/types';
import { joinDetails } from '../../domain/formatters';
import { useMembership } from '../../hooks/services';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Thumbnail } from '../ui/Thumbnail';
import { Avatar } from './Avatar';
import { ContactRow } from './ContactRow';

interface StaffSectionProps {
  title: string;
  members: StaffMember[];
  onSelect(memberId: string): void;
}

export function StaffSection({ title, members, onSelect }: StaffSectionProps): ReactElement | null {
  if (members.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {members.map((member) => {
          const MemberRow = member.status === 'active' ? ActiveMemberRow : ContactRow;
          return <MemberRow key={member.id} member={member} onPress={() => onSelect(member.id)} />;
        })}
      </ListCard>
    </Section>
  );
}

interface ActiveMemberRowProps {
  member: StaffMember;
  onPress(): void;
}

function ActiveMemberRow({ member, onPress }: ActiveMemberRowProps): ReactElement {
  const { t } = useTranslation();
  const isCurrentMember = useMembership().member.id === member.id;
  const { displayName, role, hasAlertsEnabled } = member;
  const roleName = t(`staff.roles.${role}.name`);
  const alertStatus = t(hasAlertsEnabled ? 'staff.alertsOn' : 'staff.alertsOff');
  return (
    <ListRow
      leading={<Avatar member={member} />}
      title={displayName}
      subtitle={joinDetails([isCurrentMember && t('common.you'), roleName, alertStatus])}
      trailing={
        <Thumbnail
          isRound
          tone={hasAlertsEnabled ? 'success' : 'neutral'}
          icon={hasAlertsEnabled ? 'notifications' : 'notifications-off-outline'}
        />
      }
      onPress={onPress}
    />
  );
}
