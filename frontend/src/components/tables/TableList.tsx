import { FlashList } from '@shopify/flash-list';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Table } from '../../api/types';
import { joinDetails } from '../../domain/formatters';
import { isServedBy } from '../../domain/tables';
import { useFloor, useZoneName } from '../../hooks/floor';
import { useFormatters } from '../../hooks/formatters';
import { useMembership } from '../../hooks/services';
import { useTableSummary } from '../../hooks/tableSummary';
import { radius, spacing, useColors } from '../../styles/theme';
import { Badge } from '../ui/Badge';
import { CardSegment } from '../ui/Card';
import { Chip, ChipBar } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { MAX_THUMBNAIL_LABEL_LENGTH } from '../ui/Thumbnail';
import { TEXT_COLORS_BY_STATUS } from './statusColors';

interface TableListProps {
  /** The height that banners cover at the bottom. The list scrolls further by as much. */
  bottomInset: number;
  onPressTable(table: Table): void;
}

/** Every zone's tables as rows, the open ones first. */
export function TableList({ bottomInset, onPressTable }: TableListProps): ReactElement {
  const { t } = useTranslation();
  const { member } = useMembership();
  const [isFiltered, setIsFiltered] = useState(false);
  const tables = useFloor((floor) =>
    floor.tables
      .filter((table) => !isFiltered || isServedBy(table, member.id))
      .sort((first, second) => Number(first.tab === null) - Number(second.tab === null)),
  );

  return (
    <>
      <ChipBar>
        <Chip
          label={t('tables.list.all')}
          isSelected={!isFiltered}
          onPress={() => setIsFiltered(false)}
        />
        <Chip
          label={t('tables.list.mine')}
          isSelected={isFiltered}
          onPress={() => setIsFiltered(true)}
        />
      </ChipBar>
      {tables.length === 0 ? (
        <EmptyState
          icon="person-outline"
          title={t('tables.list.emptyTitle')}
          message={t('tables.list.emptyMessage')}
        />
      ) : (
        <FlashList
          data={tables}
          keyExtractor={(table) => table.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ ...styles.list, paddingBottom: bottomInset }}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === tables.length - 1}>
              <TableRow table={item} onPress={onPressTable} />
            </CardSegment>
          )}
        />
      )}
    </>
  );
}

const TableRow = memo(function TableRow({
  table,
  onPress,
}: {
  table: Table;
  onPress(table: Table): void;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatMoney } = useFormatters();
  const zoneName = useZoneName(table.zoneId);
  const { status, elapsedMinutes, flag, accessibilityLabel } = useTableSummary(table);
  const { tab } = table;
  const isLabelShort = table.label.length <= MAX_THUMBNAIL_LABEL_LENGTH;
  const title = joinDetails([t(`tables.list.status.${status}`), tab?.customerName]);
  const color = TEXT_COLORS_BY_STATUS[status];
  return (
    <ListRow
      title={isLabelShort ? title : `${table.label}\n${title}`}
      subtitle={joinDetails([zoneName, tab && t('common.guestCount', { count: tab.guests })])}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress(table)}
      leading={
        <View style={[styles.label, { backgroundColor: colors[status] }]}>
          {isLabelShort ? (
            <Text preset="label" color={color}>
              {table.label}
            </Text>
          ) : (
            <Icon name="restaurant-outline" color={color} />
          )}
        </View>
      }
      trailing={
        tab && (
          <View style={styles.total}>
            <Text preset="bodyStrong" isTabular>
              {formatMoney(tab.totals.totalCents)}
            </Text>
            <Text preset="caption" color="textMuted" isTabular>
              {t('common.minutesShort', { minutes: elapsedMinutes })}
            </Text>
            {flag && <Badge {...flag} />}
          </View>
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  label: {
    minWidth: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
  },
  total: { alignItems: 'flex-end' },
});
