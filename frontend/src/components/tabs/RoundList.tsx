import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement, type Ref } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Line, Tab } from '../../api/types';
import { buildTabRows, type TabRow } from '../../domain/tabRows';
import { size, spacing } from '../../styles/theme';
import { CardSegment } from '../ui/Card';
import { RoundHeader } from './RoundHeader';
import { CancelledLineRow, SentLineRow } from './SentLineRow';

interface RoundListProps {
  tab: Tab;
  header?: ReactElement;
  /** Without the two handlers, the list is read-only. */
  onPressLine?(line: Line): void;
  onRepeat?(lines: Line[]): void;
  ref?: Ref<FlashListRef<TabRow>>;
}

export function RoundList({
  tab,
  header,
  onPressLine,
  onRepeat,
  ref,
}: RoundListProps): ReactElement {
  const rows = useMemo(() => buildTabRows(tab), [tab]);
  const sideMargin = Math.max(0, useWindowDimensions().width - size.maxContentWidth) / 2;

  const renderRow = useCallback(
    ({ item: row }: ListRenderItemInfo<TabRow>) => {
      if (row.kind === 'round') {
        return (
          <CardSegment isFirst isLast={false}>
            <RoundHeader tabId={tab.id} round={row.round} lines={row.lines} onRepeat={onRepeat} />
          </CardSegment>
        );
      }
      return (
        <CardSegment isFirst={false} isLast={row.isLast} hasDivider={!row.isFirst}>
          {row.line.status === 'sent' ? (
            <SentLineRow line={row.line} onPress={onPressLine} />
          ) : (
            <CancelledLineRow line={row.line} />
          )}
        </CardSegment>
      );
    },
    [onPressLine, onRepeat, tab.id],
  );

  return (
    <FlashList
      ref={ref}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...styles.list, paddingHorizontal: spacing.lg + sideMargin }}
    />
  );
}

const styles = StyleSheet.create({ list: { paddingTop: spacing.md } });
