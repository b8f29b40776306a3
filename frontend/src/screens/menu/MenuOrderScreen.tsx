import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
  reorderItems,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';
import type { Menu } from '../../api/types';
import { MenuScreenLoader } from '../../components/menu/MenuScreenLoader';
import { ReorderableRow } from '../../components/menu/ReorderableRow';
import { AppScreen } from '../../components/shell/AppScreen';
import { Button } from '../../components/ui/Button';
import { NoticeBar } from '../../components/ui/NoticeBar';
import { LIST_CONTENT_STYLE } from '../../components/ui/listStyle';
import { useSaveMenuOrder } from '../../hooks/menuEditing';
import type { MemberScreenProps } from '../../navigation/routes';
import { showErrorToast } from '../../stores/toastStore';

interface ReorderableEntry {
  id: string;
  name: string;
}

export function MenuOrderScreen({
  navigation,
  route,
}: MemberScreenProps<'MenuOrder'>): ReactElement {
  return (
    <MenuScreenLoader>
      {(menu) => (
        <MenuOrder menu={menu} categoryId={route.params.categoryId} onDone={navigation.goBack} />
      )}
    </MenuScreenLoader>
  );
}

interface MenuOrderProps {
  menu: Menu;
  categoryId: string | undefined;
  onDone(): void;
}

function MenuOrder({ menu, categoryId, onDone }: MenuOrderProps): ReactElement {
  const { t } = useTranslation();
  const saveOrder = useSaveMenuOrder(categoryId);
  const [unsavedEntries, setUnsavedEntries] = useState<ReorderableEntry[] | null>(null);
  // Activates on vertical movement only, which leaves the back swipe to the navigator.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetY([-4, 4]));
  const category = menu.categories.find(({ id }) => id === categoryId);
  const savedEntries = categoryId ? (category?.items ?? []) : menu.categories;
  const entries: ReorderableEntry[] = unsavedEntries ?? savedEntries;

  function moveEntry({ from, to }: ReorderableListReorderEvent): void {
    const nextEntries = reorderItems(entries, from, to);
    setUnsavedEntries(nextEntries);
    saveOrder.mutate(
      { ids: nextEntries.map(({ id }) => id) },
      { onError: showErrorToast, onSettled: () => setUnsavedEntries(null) },
    );
  }

  return (
    <AppScreen
      title={t(categoryId ? 'menu.order.items' : 'menu.order.categories')}
      subtitle={category?.name ?? t('menu.order.categoriesHint')}
      footer={<Button label={t('common.done')} isLoading={saveOrder.isPending} onPress={onDone} />}
    >
      <NoticeBar icon="hand-left-outline" tone="primary" message={t('menu.order.hint')} />
      <ReorderableList
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { name }, index }) => (
          <ReorderableRow
            name={name}
            isFirst={index === 0}
            isLast={index === entries.length - 1}
            onMove={(offset) => moveEntry({ from: index, to: index + offset })}
          />
        )}
        onReorder={moveEntry}
        panGesture={panGesture}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </AppScreen>
  );
}
