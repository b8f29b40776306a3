import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { MenuCategory } from '../../api/types';
import { menuNameRule } from '../../domain/menuForms';
import { useValidatedForm } from '../../hooks/forms';
import { useSaveCategory } from '../../hooks/menuEditing';
import { showToast } from '../../stores/toastStore';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { FormSheet } from '../ui/FormSheet';
import { ListRow } from '../ui/ListRow';
import { FormTextField } from '../ui/TextField';

interface CategorySheetProps {
  /** Undefined for a new category. */
  category?: MenuCategory;
  onRequestDeletion(category: MenuCategory): void;
  onClose(): void;
}

export function CategorySheet({
  category,
  onRequestDeletion,
  onClose,
}: CategorySheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveCategory = useSaveCategory(category?.id);
  const form = useValidatedForm({
    schema: z.object({ name: menuNameRule }),
    defaultValues: { name: category?.name ?? '' },
    async onSubmit(values) {
      await saveCategory.mutateAsync(values);
      showToast(t('menu.saved', values));
      onClose();
    },
  });

  function openScreen(screenName: 'MenuItemEditor' | 'MenuOrder'): void {
    onClose();
    navigation.navigate(screenName, { categoryId: category?.id });
  }

  return (
    <FormSheet
      form={form}
      title={t(category ? 'menu.category.editTitle' : 'menu.category.new')}
      subtitle={category && t('common.itemCount', { count: category.items.length })}
      accessory={
        category && (
          <Button
            label={t('common.delete')}
            icon="trash-outline"
            variant="dangerSoft"
            shape="small"
            onPress={() => onRequestDeletion(category)}
          />
        )
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('menu.category.name')}
        isWrapping
        autoFocus={!category}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      {category && (
        <ListCard>
          <ListRow
            icon="add"
            title={t('menu.category.addItem')}
            onPress={() => openScreen('MenuItemEditor')}
          />
          {category.items.length > 1 && (
            <ListRow
              icon="swap-vertical"
              title={t('menu.order.items')}
              onPress={() => openScreen('MenuOrder')}
            />
          )}
        </ListCard>
      )}
    </FormSheet>
  );
}
