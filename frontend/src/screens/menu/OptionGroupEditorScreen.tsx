import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Menu } from '../../api/types';
import { ChoicesField } from '../../components/menu/ChoicesField';
import { DeleteGroupSheet } from '../../components/menu/DeletionSheets';
import { EditorFrame } from '../../components/menu/EditorFrame';
import { MenuScreenLoader } from '../../components/menu/MenuScreenLoader';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { FormSwitchRow } from '../../components/ui/FormSwitchRow';
import { FormTextField } from '../../components/ui/TextField';
import { countItemsWithGroup } from '../../domain/menu';
import { createGroupInput, createGroupSchema, type GroupValues } from '../../domain/menuForms';
import { useDiscardGuard } from '../../hooks/discardGuard';
import { useValidatedForm } from '../../hooks/forms';
import { useSaveOptionGroup } from '../../hooks/menuEditing';
import { useMembership } from '../../hooks/services';
import type { MemberScreenProps } from '../../navigation/routes';
import { showToast } from '../../stores/toastStore';

type ScreenProps = MemberScreenProps<'OptionGroupEditor'>;

export function OptionGroupEditorScreen(props: ScreenProps): ReactElement {
  return (
    <MenuScreenLoader>{(menu) => <OptionGroupEditor {...props} menu={menu} />}</MenuScreenLoader>
  );
}

function OptionGroupEditor({
  menu,
  navigation,
  route,
}: ScreenProps & { menu: Menu }): ReactElement {
  const { t } = useTranslation();
  const { currencyDecimals } = useMembership().restaurant;
  const { groupId, isForItem } = route.params;
  const [group] = useState(() => menu.optionGroups.find(({ id }) => id === groupId));
  const saveGroup = useSaveOptionGroup(groupId);
  const form = useValidatedForm({
    schema: createGroupSchema(currencyDecimals),
    defaultValues: createGroupInput(group, currencyDecimals),
    onSubmit: submitGroup,
  });
  const guard = useDiscardGuard(form.formState.isDirty);

  async function submitGroup(values: GroupValues): Promise<void> {
    const { id, name } = await saveGroup.mutateAsync(values);
    showToast(t('menu.saved', { name }));
    const returnToItem = (): void =>
      navigation.popTo('MenuItemEditor', { createdGroupId: id }, { merge: true });
    guard.leaveScreen(isForItem ? returnToItem : undefined);
  }

  return (
    <EditorFrame
      title={t(group ? 'menu.group.editTitle' : 'menu.group.new')}
      subtitle={group && t('menu.group.usage', { count: countItemsWithGroup(menu, group.id) })}
      guard={guard}
      errorMessage={form.errorMessage}
      buttons={
        <Button
          label={t('common.save')}
          isExpanded
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
      renderDeletionSheet={
        group && ((callbacks) => <DeleteGroupSheet target={group} {...callbacks} />)
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('menu.group.name')}
        isWrapping
        placeholder={t('menu.group.examples')}
        autoFocus={!group}
      />
      <ChoicesField control={form.control} />
      <ListCard>
        <FormSwitchRow
          control={form.control}
          name="isRequired"
          icon="alert-circle-outline"
          title={t('menu.group.required')}
          subtitle={t('menu.group.requiredHint')}
        />
        <FormSwitchRow
          control={form.control}
          name="allowsMultiple"
          icon="checkmark-done"
          title={t('menu.group.multiple')}
          subtitle={t('menu.group.multipleHint')}
        />
      </ListCard>
    </EditorFrame>
  );
}
