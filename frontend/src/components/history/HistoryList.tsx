import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DaySummary } from '../../api/types';
import { buildHistoryRows, HISTORY_VIEWS, type HistoryView } from '../../domain/history';
import type { ClosedTabsQuery } from '../../hooks/history';
import { size, spacing } from '../../styles/theme';
import { Button } from '../ui/Button';
import { CardSegment } from '../ui/Card';
import { Chip, ChipBar } from '../ui/Chip';
import { RequestErrorText } from '../ui/ErrorText';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { DaySummaryCards } from './DaySummaryCards';
import { HistoryListRow } from './HistoryListRow';

interface HistoryListProps {
  tabsQuery: ClosedTabsQuery;
  /** Null for a waiter, who sees only the closed tabs. */
  summary: DaySummary | null;
  view: HistoryView;
  onChangeView(view: HistoryView): void;
}

export function HistoryList({ tabsQuery, ...headerProps }: HistoryListProps): ReactElement {
  const { t } = useTranslation();
  const { summary, view } = headerProps;
  const tabs = tabsQuery.data?.tabs;
  const rows = useMemo(() => buildHistoryRows(view, tabs ?? [], summary), [view, tabs, summary]);
  const hasNextPage = rows[0]?.kind === 'tab' && tabsQuery.hasNextPage;

  function loadNextPage(): void {
    if (hasNextPage && !tabsQuery.isFetching) void tabsQuery.fetchNextPage();
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item, index }) => (
        <View style={styles.column}>
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <HistoryListRow row={item} />
          </CardSegment>
        </View>
      )}
      ListHeaderComponent={<ListHeader {...headerProps} />}
      ListEmptyComponent={
        <Text color="textMuted" isCentered style={[styles.column, styles.message]}>
          {t('history.noCancellations')}
        </Text>
      }
      ListFooterComponent={
        hasNextPage ? (
          <View style={[styles.column, styles.footer]}>
            <RequestErrorText error={tabsQuery.error} />
            <Button
              label={t('history.loadMore')}
              variant="secondary"
              shape="compact"
              isLoading={tabsQuery.isFetching}
              onPress={loadNextPage}
            />
          </View>
        ) : null
      }
      onEndReached={loadNextPage}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

function ListHeader({
  summary,
  view,
  onChangeView,
}: Omit<HistoryListProps, 'tabsQuery'>): ReactElement {
  const { t } = useTranslation();
  if (!summary) {
    return (
      <View style={[styles.column, styles.header, styles.waiterHeader]}>
        <Section title={t('history.views.tabs')} />
      </View>
    );
  }
  return (
    <View style={styles.centered}>
      <View style={[styles.column, styles.header]}>
        <DaySummaryCards summary={summary} />
      </View>
      <ChipBar>
        {HISTORY_VIEWS.map((option) => (
          <Chip
            key={option}
            label={t(option === 'tabs' ? 'history.summary.tabs' : `history.views.${option}`)}
            accessibilityLabel={t(`history.views.${option}`)}
            isSelected={option === view}
            onPress={() => onChangeView(option)}
          />
        ))}
      </ChipBar>
    </View>
  );
}

const CENTERED_STYLE = {
  width: '100%',
  maxWidth: size.maxContentWidth,
  alignSelf: 'center',
} as const;

const styles = StyleSheet.create({
  centered: CENTERED_STYLE,
  column: { ...CENTERED_STYLE, paddingHorizontal: spacing.lg },
  header: { paddingTop: spacing.md },
  waiterHeader: { paddingBottom: spacing.sm },
  message: { paddingVertical: spacing.xl },
  footer: { gap: spacing.sm, paddingBottom: spacing.md },
});
