import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../api/types';
import { joinDetails, joinLabelParts } from '../../domain/formatters';
import { ListRow } from '../ui/ListRow';
import { addEmailBreakPoints } from '../ui/lineBreaks';
import { Avatar } from './Avatar';

/** A member's name, role and e-mail address. */
export function ContactRow({ member, onPress }: { member: Member; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const roleName = t(`staff.roles.${member.role}.name`);
  return (
    <ListRow
      leading={<Avatar member={member} />}
      title={member.displayName}
      subtitle={`${roleName}\n${addEmailBreakPoints(member.email)}`}
      accessibilityLabel={joinLabelParts([
        member.displayName,
        joinDetails([roleName, member.email]),
      ])}
      onPress={onPress}
    />
  );
}
