import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DaySummary } from '../../api/types';
import { HistoryList } from '../../components/history/HistoryList';
import { AppScreen } from '../../components/shell/AppScreen';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { QueryContent } from '../../components/ui/QueryContent';
import { shiftDay, type HistoryView } from '../../domain/history';
import { useFormatters } from '../../hooks/formatters';
import { useClosedTabsQuery, useDaySummaryQuery, useHistoryRefetch } from '../../hooks/history';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const [dayOffset, setDayOffset] = useState(0);
  const [view, setView] = useState<HistoryView>('tabs');
  const currentDay = useClosedTabsQuery(undefined).data?.day;
  const day = currentDay && shiftDay(currentDay, dayOffset);
  const isToday = dayOffset === 0;
  const requestedDay = isToday ? undefined : day;
  const tabsQuery = useClosedTabsQuery(requestedDay);
  const summaryQuery = useDaySummaryQuery(requestedDay);
  const refetch = useHistoryRefetch();
  const dayQuery = {
    data: tabsQuery.data && summaryQuery.data,
    error: tabsQuery.error ?? summaryQuery.error,
    refetch,
  };

  function describeDay(date: string): string {
    if (isToday) return t('history.today', { date });
    return dayOffset === -1 ? t('history.yesterday', { date }) : date;
  }

  function renderDay(summary: DaySummary | null): ReactElement {
    if (tabsQuery.data?.tabs.length === 0) {
      return (
        <EmptyState
          icon="time-outline"
          title={t(isToday ? 'history.empty.todayTitle' : 'history.empty.pastTitle')}
          message={t(isToday ? 'history.empty.todayMessage' : 'history.empty.pastMessage')}
        />
      );
    }
    return (
      <HistoryList
        key={day}
        tabsQuery={tabsQuery}
        summary={summary}
        view={view}
        onChangeView={setView}
      />
    );
  }

  const actions = (
    <>
      <IconButton
        icon="chevron-back"
        accessibilityLabel={t('history.previousDay')}
        unavailableReason={!day && t(tabsQuery.error ? 'common.needsConnection' : 'common.loading')}
        onPress={() => setDayOffset(dayOffset - 1)}
      />
      <IconButton
        icon="chevron-forward"
        accessibilityLabel={t('history.nextDay')}
        unavailableReason={isToday && t('history.noLaterDay')}
        onPress={() => setDayOffset(dayOffset + 1)}
      />
    </>
  );
  return (
    <AppScreen
      title={t('history.title')}
      subtitle={day && describeDay(formatDay(day))}
      actions={actions}
    >
      <QueryContent query={dayQuery}>{renderDay}</QueryContent>
    </AppScreen>
  );
}
