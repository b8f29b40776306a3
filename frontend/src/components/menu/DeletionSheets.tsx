import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuCategory, MenuItem, OptionGroup } from '../../api/types';
import {
  useDeleteCategory,
  useDeleteItem,
  useDeleteOptionGroup,
  type MenuMutation,
} from '../../hooks/menuEditing';
import { showToast } from '../../stores/toastStore';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';

interface DeletionProps<Target> {
  target: Target;
  onDelete(): void;
  onCancel(): void;
}

export function DeleteCategorySheet(props: DeletionProps<MenuCategory>): ReactElement {
  const { t } = useTranslation();
  const { id, items } = props.target;
  const message =
    items.length > 0
      ? t('menu.category.deleteMessage', { count: items.length })
      : t('menu.category.deleteEmptyMessage');
  return <DeletionSheet {...props} message={message} deletion={useDeleteCategory(id)} />;
}

export function DeleteItemSheet(props: DeletionProps<MenuItem>): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeleteItem(props.target.id);
  return <DeletionSheet {...props} message={t('menu.item.deleteMessage')} deletion={deletion} />;
}

export function DeleteGroupSheet(props: DeletionProps<OptionGroup>): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeleteOptionGroup(props.target.id);
  return <DeletionSheet {...props} message={t('menu.group.deleteMessage')} deletion={deletion} />;
}

interface DeletionSheetProps extends DeletionProps<{ name: string }> {
  message: string;
  deletion: MenuMutation<void>;
}

function DeletionSheet({
  target: { name },
  message,
  deletion,
  onDelete,
  onCancel,
}: DeletionSheetProps): ReactElement {
  const { t } = useTranslation();

  function finishDeletion(): void {
    showToast(t('menu.deleted', { name }));
    onDelete();
  }

  return (
    <ConfirmationSheet
      title={t('common.deleteQuestion', { name })}
      message={message}
      confirmLabel={t('common.deleteNamed', { name })}
      isDestructive
      isSubmitting={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: finishDeletion })}
      onCancel={onCancel}
    />
  );
}
