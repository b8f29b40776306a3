import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member, MemberRole } from '../../api/types';
import { isLastManager } from '../../domain/staff';
import { useMembership } from '../../hooks/services';
import { useChangeRole, useRemoveMember, useResendInvitation } from '../../hooks/staff';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { Button } from '../ui/Button';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { SheetContent } from '../ui/SheetContent';
import { Avatar } from './Avatar';
import { RolePicker } from './RolePicker';

interface MemberSheetProps {
  member: Member;
  staff: Member[];
  onClose(): void;
}

/** The actions on one member or invitation, and their confirmations. */
export function MemberSheet({ member, staff, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const isCurrentMember = useMembership().member.id === member.id;
  const [newRole, setNewRole] = useState<MemberRole | null>(null);
  const [isRemoving, setIsRemoving] = useState(false);

  if (newRole) return <RoleConfirmation member={member} role={newRole} onClose={onClose} />;
  if (isRemoving) return <RemovalConfirmation member={member} onClose={onClose} />;

  const footer = !isCurrentMember && (
    <>
      {member.status === 'invited' && <ResendButton member={member} />}
      <Button
        label={t(`staff.removal.${member.status}.action`)}
        variant="dangerSoft"
        onPress={() => setIsRemoving(true)}
      />
    </>
  );
  return (
    <SheetContent
      title={member.displayName}
      subtitle={member.email}
      accessory={<Avatar member={member} />}
      footer={footer}
    >
      <RolePicker
        value={member.role}
        unavailableReason={isLastManager(member, staff) && t('errors.last_manager')}
        onChange={(role) => setNewRole(role === member.role ? null : role)}
      />
    </SheetContent>
  );
}

type ConfirmationProps = Omit<MemberSheetProps, 'staff'>;

function RoleConfirmation({
  member,
  role,
  onClose,
}: ConfirmationProps & { role: MemberRole }): ReactElement {
  const { t } = useTranslation();
  const changeRole = useChangeRole(member.id);
  return (
    <ConfirmationSheet
      title={t(`staff.roles.${role}.changeTitle`, { name: member.displayName })}
      message={t(`staff.roles.${role}.changeMessage`)}
      confirmLabel={t(`staff.roles.${role}.changeAction`)}
      isSubmitting={changeRole.isPending}
      error={changeRole.error}
      onConfirm={() => changeRole.mutate(role, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}

function RemovalConfirmation({ member, onClose }: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const removeMember = useRemoveMember(member.id);
  const { displayName: name, status } = member;
  return (
    <ConfirmationSheet
      title={t(`staff.removal.${status}.title`, { name })}
      message={t(`staff.removal.${status}.message`)}
      confirmLabel={t(`staff.removal.${status}.confirm`, { name })}
      isDestructive
      isSubmitting={removeMember.isPending}
      error={removeMember.error}
      onConfirm={() => removeMember.mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}

function ResendButton({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const resendInvitation = useResendInvitation(member.id);
  const showSentToast = (): void => showToast(t('staff.invite.sent', { email: member.email }));
  return (
    <Button
      label={t('staff.invite.resend')}
      icon="mail-outline"
      variant="secondary"
      isLoading={resendInvitation.isPending}
      onPress={() =>
        resendInvitation.mutate(undefined, { onSuccess: showSentToast, onError: showErrorToast })
      }
    />
  );
}
