import type { ReactElement } from 'react';
import type { Member } from '../../api/types';
import { useMembership } from '../../hooks/services';
import { Thumbnail } from '../ui/Thumbnail';

export function Avatar({ member, size = 44 }: { member: Member; size?: number }): ReactElement {
  const isCurrentMember = useMembership().member.id === member.id;
  if (member.status === 'invited')
    return <Thumbnail icon="mail-outline" tone="neutral" size={size} isRound />;
  // Destructuring reads a whole code point, where indexing would split a surrogate pair.
  const [initial] = member.displayName.toUpperCase();
  return (
    <Thumbnail text={initial} tone={isCurrentMember ? 'accent' : 'primary'} size={size} isRound />
  );
}
