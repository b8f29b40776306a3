import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { MemberRole } from '../../api/types';
import { createTextRule, emailRule } from '../../domain/fieldRules';
import { MAX_DISPLAY_NAME_LENGTH } from '../../domain/limits';
import { useValidatedForm } from '../../hooks/forms';
import { useInviteMember } from '../../hooks/staff';
import { showToast } from '../../stores/toastStore';
import { FormSheet } from '../ui/FormSheet';
import { EMAIL_FIELD_PROPS, FormTextField } from '../ui/TextField';
import { RolePicker } from './RolePicker';

const invitationSchema = z.object({
  email: emailRule,
  displayName: createTextRule(MAX_DISPLAY_NAME_LENGTH, 0),
});

export function InviteSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const inviteMember = useInviteMember();
  const [role, setRole] = useState<MemberRole>('waiter');
  const form = useValidatedForm({
    schema: invitationSchema,
    defaultValues: { email: '', displayName: '' },
    async onSubmit({ email, displayName }) {
      await inviteMember.mutateAsync({ email, role, displayName: displayName || null });
      onClose();
      showToast(t('staff.invite.sent', { email }));
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('staff.invite.title')}
      subtitle={t('staff.invite.hint')}
      submitLabel={t('staff.invite.submit')}
    >
      <FormTextField
        control={form.control}
        name="email"
        label={t('staff.invite.email')}
        placeholder={t('auth.signIn.emailPlaceholder')}
        {...EMAIL_FIELD_PROPS}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('displayName')}
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('staff.invite.name')}
        icon="person-outline"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <RolePicker value={role} onChange={setRole} />
    </FormSheet>
  );
}
