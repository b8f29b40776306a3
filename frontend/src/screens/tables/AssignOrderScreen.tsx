import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Table } from '../../api/types';
import { AppScreen } from '../../components/shell/AppScreen';
import { UnassignedOrderCard } from '../../components/sync/UnassignedOrderCard';
import { TableMap } from '../../components/tables/TableMap';
import { ZoneChips } from '../../components/tables/ZoneChips';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { Button } from '../../components/ui/Button';
import { ConfirmationSheet } from '../../components/ui/ConfirmationSheet';
import { EmptyState } from '../../components/ui/EmptyState';
import { Fill, Row } from '../../components/ui/Row';
import { calculateDraftSubtotal } from '../../domain/drafts';
import { findTable } from '../../domain/floor';
import { joinDetails } from '../../domain/formatters';
import { listRoundLines, type UnassignedOrder } from '../../domain/unassignedOrders';
import { useFloor } from '../../hooks/floor';
import { useFormatters } from '../../hooks/formatters';
import { useUnassignedOrders } from '../../hooks/outbox';
import { useMemberServices } from '../../hooks/services';
import { useSelectedZone } from '../../hooks/zones';
import type { MemberScreenProps } from '../../navigation/routes';
import { showToast } from '../../stores/toastStore';
import { spacing } from '../../styles/theme';
import { assignOrder, cancelOrder } from '../../sync/unassignedOrderActions';

type AssignOrderScreenProps = MemberScreenProps<'AssignOrder'>;

/** Resolves items whose tab is gone: the waiter puts them on a table or cancels them. */
export function AssignOrderScreen({ navigation, route }: AssignOrderScreenProps): ReactElement {
  const { t } = useTranslation();
  const order = useUnassignedOrders().find(({ tab }) => tab.id === route.params.tabId);
  if (order) return <OrderAssignment order={order} navigation={navigation} />;
  return (
    <AppScreen title={t('sync.assign.title')}>
      <EmptyState
        icon="checkmark"
        title={t('sync.assign.doneTitle')}
        message={t('sync.assign.doneMessage')}
      />
    </AppScreen>
  );
}

function OrderAssignment({
  order,
  navigation,
}: { order: UnassignedOrder } & Pick<AssignOrderScreenProps, 'navigation'>): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const services = useMemberServices();
  const originalTable = useFloor((floor) => findTable(floor, order.tab.tableId));
  const [zoneId, selectZone] = useSelectedZone(originalTable?.zoneId);
  const [sheet, setSheet] = useState<Table | 'cancel' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const amount = formatMoney(
    calculateDraftSubtotal([...listRoundLines(order), ...order.draftLines]),
  );

  function confirmTable(tableId: string): void {
    closeSheet();
    const table = findTable(services.floorStore.getState(), tableId);
    if (table) navigation.replace('TabDetail', { tabId: assignOrder(services, order, table) });
    else showToast(t('errors.table_changed'), 'error');
  }

  function confirmCancellation(): void {
    navigation.goBack();
    cancelOrder(services, order);
    showToast(t('sync.assign.cancelled'));
  }

  function renderSheet(): ReactElement | null {
    if (sheet === null) return null;
    if (sheet === 'cancel') {
      return (
        <ConfirmationSheet
          title={t('sync.assign.cancelTitle')}
          message={t('sync.assign.cancelMessage')}
          confirmLabel={joinDetails([t('sync.assign.cancel'), amount])}
          cancelLabel={t('common.back')}
          isDestructive
          onConfirm={confirmCancellation}
          onCancel={closeSheet}
        />
      );
    }
    return (
      <ConfirmationSheet
        title={t('sync.assign.putOn', { table: sheet.label })}
        message={t(sheet.tab ? 'sync.assign.joinMessage' : 'sync.assign.openMessage', {
          table: sheet.label,
        })}
        confirmLabel={joinDetails([t('sync.assign.putOn', { table: sheet.label }), amount])}
        onConfirm={() => confirmTable(sheet.id)}
        onCancel={closeSheet}
      />
    );
  }

  const footer = (
    <Row>
      <Button
        label={t('sync.assign.cancel')}
        variant="dangerSoft"
        isExpanded
        onPress={() => setSheet('cancel')}
      />
      {originalTable && (
        <Button
          label={t('sync.assign.putOn', { table: originalTable.label })}
          isExpanded
          onPress={() => confirmTable(originalTable.id)}
        />
      )}
    </Row>
  );

  return (
    <AppScreen
      title={t('sync.assign.title')}
      subtitle={t('sync.unassigned.message', { table: order.tab.tableLabel })}
      footer={footer}
    >
      <ScrollView style={styles.lines} contentContainerStyle={styles.linesContent}>
        <UnassignedOrderCard order={order} />
      </ScrollView>
      <ZoneChips selectedZoneId={zoneId} onSelect={selectZone} />
      <Fill style={styles.map}>
        <TableMap
          key={zoneId}
          zoneId={zoneId}
          targetTableId={sheet === 'cancel' ? undefined : sheet?.id}
          onPressTable={setSheet}
        />
      </Fill>
      <BottomSheet onClose={closeSheet}>{renderSheet()}</BottomSheet>
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  lines: { flexGrow: 0, maxHeight: '35%' },
  linesContent: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  map: { paddingBottom: spacing.md },
});
