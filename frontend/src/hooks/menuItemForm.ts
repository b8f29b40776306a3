import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Menu, MenuItem } from '../api/types';
import {
  createItemInput,
  createItemSchema,
  getChangedFields,
  type ItemInput,
  type ItemValues,
} from '../domain/menuForms';
import { showToast } from '../stores/toastStore';
import { useValidatedForm, type ValidatedForm } from './forms';
import { useCreateCategory, useCreateItem, useUpdateItem } from './menuEditing';
import { useAppServices, useMembership } from './services';

export type ItemForm = ValidatedForm<ItemInput, ItemValues>;

interface ItemFormOptions {
  menu: Menu;
  /** The item as it was when the form opened. Undefined for a new item. */
  item: MenuItem | undefined;
  initialCategoryId: string | undefined;
  onSave(): void;
}

export function useItemForm({ menu, item, initialCategoryId, onSave }: ItemFormOptions): ItemForm {
  const { t } = useTranslation();
  const { currencyDecimals } = useMembership().restaurant;
  const createCategory = useCreateCategory();
  const createItem = useCreateItem();
  const updateItem = useUpdateItem();
  const { generateId } = useAppServices().adapters;
  const generateNewIds = () => ({ categoryId: generateId(), itemId: generateId() });
  // A retry sends the same IDs, so that a lost response does not double a record.
  const [newIds, setNewIds] = useState(generateNewIds);
  const [defaultValues] = useState(() => {
    const category =
      menu.categories.find(({ id }) => id === initialCategoryId) ?? menu.categories[0];
    const newCategory = { id: null, name: t('menu.suggestedCategories.starters') };
    return createItemInput(item, category ?? newCategory, currencyDecimals);
  });
  const form = useValidatedForm({
    schema: createItemSchema(currencyDecimals),
    defaultValues,
    onSubmit: saveItem,
  });

  async function saveNewCategory(name: string): Promise<string> {
    const { id } = await createCategory.mutateAsync({ id: newIds.categoryId, name });
    // A retry or the next item must not create the category again.
    form.setValue('category', { id, name });
    return id;
  }

  async function saveItem({ category, ...values }: ItemValues): Promise<void> {
    const body = {
      ...values,
      categoryId: category.id ?? (await saveNewCategory(category.name)),
      // Another manager may have deleted a selected group.
      optionGroupIds: values.optionGroupIds.filter((id) =>
        menu.optionGroups.some((group) => group.id === id),
      ),
    };
    if (item) await updateItem.mutateAsync({ id: item.id, ...getChangedFields(item, body) });
    else await createItem.mutateAsync({ ...body, id: newIds.itemId });
    setNewIds(generateNewIds());
    showToast(t('menu.saved', { name: values.name }));
    onSave();
  }

  return form;
}
