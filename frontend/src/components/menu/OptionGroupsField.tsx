import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { OptionGroup } from '../../api/types';
import { MAX_GROUPS_PER_ITEM } from '../../domain/limits';
import type { ItemForm } from '../../hooks/menuItemForm';
import { showToast } from '../../stores/toastStore';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Row';
import { FormSection } from '../ui/Section';

interface OptionGroupsFieldProps {
  form: ItemForm;
  groups: OptionGroup[];
  /** The group that the user has just created from this field, which selects it. */
  createdGroupId: string | undefined;
}

export function OptionGroupsField({
  form: { control, getValues, setValue },
  groups,
  createdGroupId,
}: OptionGroupsFieldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { value: selectedIds, onChange } = useController({ control, name: 'optionGroupIds' }).field;
  const isFull = selectedIds.length >= MAX_GROUPS_PER_ITEM;
  useEffect(() => {
    if (!createdGroupId) return;
    setValue('optionGroupIds', [...getValues('optionGroupIds'), createdGroupId], {
      shouldDirty: true,
    });
  }, [createdGroupId, getValues, setValue]);

  function toggleGroup(groupId: string): void {
    if (selectedIds.includes(groupId)) onChange(selectedIds.filter((id) => id !== groupId));
    else if (isFull) showToast(t('errors.limit_exceeded'), 'info');
    else onChange([...selectedIds, groupId]);
  }

  return (
    <FormSection title={t('menu.group.listTitle')}>
      <Row isWrapping>
        {groups.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            isSelected={selectedIds.includes(id)}
            onPress={() => toggleGroup(id)}
          />
        ))}
        {!isFull && (
          <Chip
            label={t('menu.group.new')}
            icon="add"
            onPress={() => navigation.navigate('OptionGroupEditor', { isForItem: true })}
          />
        )}
      </Row>
    </FormSection>
  );
}
