import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Menu, MenuCategory } from '../../api/types';
import { CategorySheet } from '../../components/menu/CategorySheet';
import { DeleteCategorySheet } from '../../components/menu/DeletionSheets';
import { MenuActionsSheet } from '../../components/menu/MenuActionsSheet';
import { MenuEditorList } from '../../components/menu/MenuEditorList';
import { MenuScreenLoader } from '../../components/menu/MenuScreenLoader';
import { AppScreen } from '../../components/shell/AppScreen';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Row';
import { SearchField } from '../../components/ui/SearchField';
import { useMenuSummary } from '../../hooks/menuSummary';

type Sheet =
  | { kind: 'actions' }
  | { kind: 'category'; category?: MenuCategory }
  | { kind: 'deleteCategory'; category: MenuCategory };

export function MenuEditorScreen(): ReactElement {
  return <MenuScreenLoader>{(menu) => <MenuEditor menu={menu} />}</MenuScreenLoader>;
}

function MenuEditor({ menu }: { menu: Menu }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useMenuSummary();
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery.trim());
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const hasCategories = menu.categories.length > 0;

  const closeSheet = (): void => setSheet(null);
  const addItem = (): void => navigation.navigate('MenuItemEditor', {});
  const openImport = (): void => navigation.navigate('MenuImport');
  const editCategory = useCallback(
    (categoryId: string) =>
      setSheet({ kind: 'category', category: menu.categories.find(({ id }) => id === categoryId) }),
    [menu],
  );

  function renderSheet(): ReactElement | null {
    switch (sheet?.kind) {
      case 'actions':
        return <MenuActionsSheet menu={menu} onClose={closeSheet} />;
      case 'category':
        return (
          <CategorySheet
            key={sheet.category?.id}
            category={sheet.category}
            onRequestDeletion={(category) => setSheet({ kind: 'deleteCategory', category })}
            onClose={closeSheet}
          />
        );
      case 'deleteCategory':
        return (
          <DeleteCategorySheet
            target={sheet.category}
            onDelete={closeSheet}
            onCancel={closeSheet}
          />
        );
      default:
        return null;
    }
  }

  return (
    <AppScreen
      title={t('menu.title')}
      subtitle={summary}
      actions={
        <>
          <IconButton
            icon="cloud-upload-outline"
            accessibilityLabel={t('menu.import.title')}
            onPress={openImport}
          />
          <IconButton
            icon="ellipsis-horizontal"
            accessibilityLabel={t('menu.actions')}
            onPress={() => setSheet({ kind: 'actions' })}
          />
        </>
      }
      headerContent={
        hasCategories && (
          <SearchField label={t('menu.search')} value={typedQuery} onChange={setTypedQuery} />
        )
      }
      footer={
        hasCategories && (
          <Row>
            <Button
              label={t('menu.category.add')}
              variant="secondary"
              isExpanded
              onPress={() => setSheet({ kind: 'category' })}
            />
            <Button label={t('menu.item.add')} icon="add" isExpanded onPress={addItem} />
          </Row>
        )
      }
    >
      {hasCategories ? (
        <MenuEditorList menu={menu} query={query} onEditCategory={editCategory} />
      ) : (
        <EmptyState
          icon="restaurant-outline"
          title={t('menu.emptyTitle')}
          message={t('menu.emptyMessage')}
        >
          <Button label={t('menu.item.add')} icon="add" onPress={addItem} />
          <Button label={t('menu.import.start')} variant="secondary" onPress={openImport} />
        </EmptyState>
      )}
      <BottomSheet onClose={closeSheet}>{renderSheet()}</BottomSheet>
    </AppScreen>
  );
}
