import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Menu, Tab } from '../../api/types';
import { calculateDraftSubtotal } from '../../domain/drafts';
import { calculateTotals, listSentLines, sumQuantities } from '../../domain/totals';
import { useIsOnline } from '../../hooks/connection';
import { useDraftLines } from '../../hooks/drafts';
import type { TabOperation } from '../../hooks/tabSheets';
import { useHasLargeText } from '../../styles/fontScale';
import { CountBadge } from '../ui/Badge';
import { Button, type ButtonProps } from '../ui/Button';
import { Row } from '../ui/Row';
import { TapGuard } from '../ui/TapGuard';
import { TabTotals } from './TabTotals';

interface TabFooterProps {
  tab: Tab;
  menu: Menu;
  onAddItems(): void;
  onSend(): void;
  onRequestOperation(operation: TabOperation): void;
}

export function TabFooter({
  tab,
  menu,
  onAddItems,
  onSend,
  onRequestOperation,
}: TabFooterProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasLargeText = useHasLargeText();
  const draftLines = useDraftLines(tab.id, menu);
  const subtotalCents = tab.totals.subtotalCents + calculateDraftSubtotal(draftLines);
  const hasDraft = draftLines.length > 0;
  const hasItems = hasDraft || listSentLines(tab.lines).length > 0;
  const isReadyToClose = tab.status === 'checkPrinted' && !hasDraft;

  const addItemsAction: ButtonProps = {
    label: t('orders.addItems'),
    icon: 'add',
    onPress: onAddItems,
  };
  const closeAction: ButtonProps = {
    label: t('check.close.action'),
    icon: 'checkmark-done',
    unavailableReason: !isOnline && t('check.close.offline'),
    onPress: () => onRequestOperation('close'),
  };

  return (
    <>
      <TabTotals
        totals={calculateTotals(subtotalCents, tab.serviceFeePct, tab.guests)}
        serviceFeePct={tab.serviceFeePct}
      />
      <Row style={styles.actionRow}>
        <ActionButton
          label={t('transfers.action')}
          icon="swap-horizontal"
          unavailableReason={!isOnline && t('transfers.offline')}
          onPress={() => onRequestOperation('transfer')}
        />
        <ActionButton
          label={t('check.action')}
          icon="receipt-outline"
          unavailableReason={!hasItems && t('check.empty.message')}
          onPress={() => onRequestOperation('check')}
        />
        <ActionButton {...(isReadyToClose ? addItemsAction : closeAction)} />
      </Row>
      {hasDraft ? (
        <Row>
          <Button {...addItemsAction} variant="secondary" isExpanded />
          <Button label={t('orders.send.action')} isExpanded onPress={onSend}>
            {!hasLargeText && <CountBadge count={sumQuantities(draftLines)} />}
          </Button>
        </Row>
      ) : (
        <Row>
          <Button {...(isReadyToClose ? closeAction : addItemsAction)} isExpanded />
          <TapGuard />
        </Row>
      )}
    </>
  );
}

function ActionButton({ icon, ...buttonProps }: ButtonProps): ReactElement {
  // With enlarged text, the three labels need the width of their icons.
  const hasIcon = !useHasLargeText();
  return (
    <Button
      {...buttonProps}
      icon={hasIcon ? icon : undefined}
      variant="neutral"
      shape="action"
      style={styles.action}
    />
  );
}

const styles = StyleSheet.create({
  actionRow: { alignItems: 'stretch' },
  action: { flexGrow: 1, flexShrink: 1 },
});
