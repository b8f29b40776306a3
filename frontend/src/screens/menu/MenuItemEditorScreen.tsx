import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Menu } from '../../api/types';
import { CategoryField } from '../../components/menu/CategoryField';
import { DeleteItemSheet } from '../../components/menu/DeletionSheets';
import { EditorFrame } from '../../components/menu/EditorFrame';
import { MenuScreenLoader } from '../../components/menu/MenuScreenLoader';
import { OptionGroupsField } from '../../components/menu/OptionGroupsField';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { FormSwitchRow } from '../../components/ui/FormSwitchRow';
import { FormTextField } from '../../components/ui/TextField';
import { findMenuItem } from '../../domain/menu';
import { useDiscardGuard } from '../../hooks/discardGuard';
import { useItemForm } from '../../hooks/menuItemForm';
import { useMembership } from '../../hooks/services';
import type { MemberScreenProps } from '../../navigation/routes';
import { spacing } from '../../styles/theme';

type ScreenProps = MemberScreenProps<'MenuItemEditor'>;

export function MenuItemEditorScreen(props: ScreenProps): ReactElement {
  return <MenuScreenLoader>{(menu) => <MenuItemEditor {...props} menu={menu} />}</MenuScreenLoader>;
}

function MenuItemEditor({ menu, route }: ScreenProps & { menu: Menu }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useMembership().restaurant;
  const { itemId = null, categoryId, createdGroupId } = route.params;
  const [item] = useState(() => findMenuItem(menu, itemId));
  const shouldAddAnother = useRef(false);
  const form = useItemForm({
    menu,
    item,
    initialCategoryId: item?.categoryId ?? categoryId,
    onSave: () => (shouldAddAnother.current ? startNextItem() : guard.leaveScreen()),
  });
  const guard = useDiscardGuard(form.formState.isDirty);

  function saveItem({ addAnother }: { addAnother: boolean }): void {
    shouldAddAnother.current = addAnother;
    void form.submitForm();
  }

  function startNextItem(): void {
    form.reset(
      {
        ...form.getValues(),
        name: '',
        priceCents: '',
        active: true,
        soldOut: false,
        optionGroupIds: [],
      },
      { keepFieldsRef: true },
    );
    form.setFocus('name');
  }

  return (
    <EditorFrame
      title={t(item ? 'menu.item.editTitle' : 'menu.item.newTitle')}
      subtitle={item?.name}
      guard={guard}
      errorMessage={form.errorMessage}
      buttons={
        <>
          {!item && (
            <Button
              label={t('menu.item.saveAndAdd')}
              variant="secondary"
              isExpanded
              onPress={() => saveItem({ addAnother: true })}
            />
          )}
          <Button
            label={t('common.save')}
            isExpanded
            isLoading={form.isSubmitting}
            style={styles.saveButton}
            onPress={() => saveItem({ addAnother: false })}
          />
        </>
      }
      renderDeletionSheet={
        item && ((callbacks) => <DeleteItemSheet target={item} {...callbacks} />)
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('common.name')}
        isWrapping
        autoFocus={!item}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('priceCents')}
      />
      <FormTextField
        control={form.control}
        name="priceCents"
        label={t('common.price')}
        suffix={currency}
        inputMode="decimal"
      />
      <CategoryField form={form} categories={menu.categories} />
      <OptionGroupsField form={form} groups={menu.optionGroups} createdGroupId={createdGroupId} />
      <ListCard>
        <FormSwitchRow
          control={form.control}
          name="printToKitchen"
          icon="print-outline"
          title={t('menu.item.printToKitchen')}
        />
        <FormSwitchRow
          control={form.control}
          name="active"
          icon="eye-outline"
          title={t('menu.item.show')}
        />
        <FormSwitchRow
          control={form.control}
          name="soldOut"
          icon="ban-outline"
          title={t('menu.item.soldOut')}
        />
      </ListCard>
    </EditorFrame>
  );
}

// The label is one word, so the other button wraps instead.
const styles = StyleSheet.create({ saveButton: { flexShrink: 0, paddingHorizontal: spacing.lg } });
