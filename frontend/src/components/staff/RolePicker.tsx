import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberRole } from '../../api/types';
import { ListCard } from '../ui/Card';
import { RadioRow } from '../ui/RadioRow';
import { FormSection } from '../ui/Section';

const ROLES: MemberRole[] = ['waiter', 'manager'];

interface RolePickerProps {
  value: MemberRole;
  /** Explains why `value` cannot change. */
  unavailableReason?: string | false;
  onChange(role: MemberRole): void;
}

export function RolePicker({ value, unavailableReason, onChange }: RolePickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSection title={t('staff.role')}>
      <ListCard>
        {ROLES.map((role) => (
          <RadioRow
            key={role}
            title={t(`staff.roles.${role}.name`)}
            subtitle={t(`staff.roles.${role}.description`)}
            isSelected={role === value}
            unavailableReason={role !== value && unavailableReason}
            onPress={() => onChange(role)}
          />
        ))}
      </ListCard>
    </FormSection>
  );
}
