import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffMember } from '../../api/types';
import { joinDetails } from '../../domain/formatters';
import { useMembership } from '../../hooks/services';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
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
  const details = joinDetails([t(`staff.roles.${role}.name`), isCurrentMember && t('staff.you')]);
  const alertStatus = t(hasAlertsEnabled ? 'staff.alertsOn' : 'staff.alertsOff');
  return (
    <ListRow
      leading={<Avatar member={member} />}
      title={displayName}
      subtitle={details}
      trailing={
        <Badge
          label={alertStatus}
          tone={hasAlertsEnabled ? 'success' : 'neutral'}
          icon={hasAlertsEnabled ? 'notifications' : 'notifications-off-outline'}
        />
      }
      accessibilityLabel={`${displayName}, ${details}, ${alertStatus}`}
      onPress={onPress}
    />
  );
}
