import { useNavigation } from '@react-navigation/native';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClosedTab, Schemas } from '../../api/types';
import { joinDetails } from '../../domain/formatters';
import type { HistoryRow } from '../../domain/history';
import { useFormatters } from '../../hooks/formatters';
import { useHasLargeText } from '../../styles/fontScale';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { MAX_THUMBNAIL_LABEL_LENGTH, Thumbnail } from '../ui/Thumbnail';

export function HistoryListRow({ row }: { row: HistoryRow }): ReactElement {
  switch (row.kind) {
    case 'tab':
      return <ClosedTabRow tab={row.tab} />;
    case 'waiter':
      return <WaiterRow waiter={row.waiter} />;
    case 'cancellation':
      return <CancellationRow line={row.cancellation} />;
  }
}

function ClosedTabRow({ tab }: { tab: ClosedTab }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useFormatters();
  const isLabelShort = tab.tableLabel.length <= MAX_THUMBNAIL_LABEL_LENGTH;
  const title = joinDetails([
    formatTime(tab.closedAt),
    t('common.guestCount', { count: tab.guests }),
  ]);
  const minutes = differenceInMinutes(tab.closedAt, tab.openedAt);
  return (
    <AmountRow
      leading={
        isLabelShort ? <Thumbnail text={tab.tableLabel} /> : <Thumbnail icon="receipt-outline" />
      }
      title={isLabelShort ? title : `${tab.tableLabel}\n${title}`}
      accessibilityTitle={joinDetails([tab.tableLabel, title])}
      subtitle={joinDetails([
        tab.openedByName,
        t('common.minutesShort', { minutes }),
        tab.customerName,
      ])}
      amount={tab.hasLines ? formatMoney(tab.totalCents) : t('history.noOrder.title')}
      tabId={tab.id}
    />
  );
}

function WaiterRow({ waiter }: { waiter: Schemas['WaiterTotalResponse'] }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <AmountRow
      leading={<Thumbnail icon="person" isRound />}
      title={waiter.name}
      subtitle={joinDetails([
        t('history.tabCount', { count: waiter.tabCount }),
        t('common.guestCount', { count: waiter.guestCount }),
        waiter.feeCents > 0 && t('history.fee', { fee: formatMoney(waiter.feeCents) }),
      ])}
      amount={formatMoney(waiter.totalCents)}
    />
  );
}

function CancellationRow({ line }: { line: Schemas['CancellationResponse'] }): ReactElement {
  const { formatMoney, formatTime } = useFormatters();
  const origin = joinDetails([line.cancelledByName, line.tableLabel, formatTime(line.cancelledAt)]);
  return (
    <AmountRow
      leading={<Thumbnail icon="close" tone="danger" />}
      title={`${line.qty}× ${line.nameSnapshot}`}
      subtitle={`${line.cancelReason}\n${origin}`}
      amount={formatMoney(line.amountCents)}
      tabId={line.tabId}
    />
  );
}

interface AmountRowProps {
  leading: ReactNode;
  title: string;
  accessibilityTitle?: string;
  subtitle: string;
  amount: string;
  /** The closed tab that a tap opens. */
  tabId?: string;
}

function AmountRow({
  accessibilityTitle,
  amount,
  tabId,
  ...rowProps
}: AmountRowProps): ReactElement {
  const navigation = useNavigation();
  // Beside an amount, large text would leave the title one word per line.
  const isAmountBelowTitle = useHasLargeText();
  return (
    <ListRow
      {...rowProps}
      title={isAmountBelowTitle ? `${rowProps.title}\n${amount}` : rowProps.title}
      accessibilityLabel={joinDetails([
        accessibilityTitle ?? rowProps.title,
        rowProps.subtitle,
        amount,
      ])}
      trailing={
        !isAmountBelowTitle && (
          <Text preset="bodyStrong" isTabular>
            {amount}
          </Text>
        )
      }
      onPress={tabId ? () => navigation.navigate('ClosedTab', { tabId }) : undefined}
    />
  );
}
