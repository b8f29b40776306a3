import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Menu } from '../../api/types';
import { buildMenuEditorRows, type MenuEditorRow } from '../../domain/menuEditorRows';
import { getCategoryColor, size, spacing } from '../../styles/theme';
import { Dot } from '../ui/Badge';
import { CardSegment } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Fill, Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { LIST_CONTENT_STYLE } from '../ui/listStyle';
import { EditableItemRow } from './EditableItemRow';

interface MenuEditorListProps {
  menu: Menu;
  query: string;
  onEditCategory(categoryId: string): void;
}

export const MenuEditorList = memo(function MenuEditorList({
  menu,
  query,
  onEditCategory,
}: MenuEditorListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rows = useMemo(() => buildMenuEditorRows(menu, query), [menu, query]);
  const list = useRef<FlashListRef<MenuEditorRow>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  function renderRow({ item: row }: ListRenderItemInfo<MenuEditorRow>): ReactElement {
    if (row.kind === 'item') {
      return (
        <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
          <EditableItemRow menu={menu} item={row.item} />
        </CardSegment>
      );
    }
    const { id, name } = row.category;
    if (row.kind === 'placeholder') {
      return (
        <CardSegment isFirst isLast>
          <ListRow
            icon="add"
            title={t('menu.category.addItem')}
            titleColor="primary"
            accessibilityLabel={t('menu.category.addItemTo', { name })}
            onPress={() => navigation.navigate('MenuItemEditor', { categoryId: id })}
          />
        </CardSegment>
      );
    }
    return (
      <Row style={styles.heading}>
        <Dot color={getCategoryColor(row.categoryIndex)} />
        <Fill style={styles.categoryName}>
          <Text preset="label" role="heading">
            {name}
          </Text>
        </Fill>
        <Touchable
          accessibilityLabel={t('menu.editNamed', { name })}
          onPress={() => onEditCategory(id)}
          style={styles.editButton}
        >
          <Text preset="label" color="primary">
            {t('common.edit')}
          </Text>
        </Touchable>
      </Row>
    );
  }

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('common.noResults')}
        message={t('menu.noResultsMessage', { query })}
      />
    );
  }
  return (
    <FlashList
      ref={list}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
});

const styles = StyleSheet.create({
  // The button's touch target includes the margin above the heading.
  heading: { marginTop: -spacing.md },
  categoryName: { paddingVertical: spacing.md },
  editButton: {
    minWidth: size.minTouchTarget,
    minHeight: size.minTouchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
