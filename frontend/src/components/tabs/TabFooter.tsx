import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Menu, Tab } from '../../api/types';
import { calculateDraftSubtotal } from '../../domain/drafts';
import { calculateTotals, sumQuantities } from '../../domain/totals';
import { useDraftLines } from '../../hooks/drafts';
import { CountBadge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { TapGuard } from '../ui/TapGuard';
import { TabTotals } from './TabTotals';

interface TabFooterProps {
  tab: Tab;
  menu: Menu;
  onAddItems(): void;
  onSend(): void;
}

export function TabFooter({ tab, menu, onAddItems, onSend }: TabFooterProps): ReactElement {
  const { t } = useTranslation();
  const draftLines = useDraftLines(tab.id, menu);
  const subtotalCents = tab.totals.subtotalCents + calculateDraftSubtotal(draftLines);
  const hasDraft = draftLines.length > 0;
  return (
    <>
      <TabTotals
        totals={calculateTotals(subtotalCents, tab.serviceFeePct, tab.guests)}
        serviceFeePct={tab.serviceFeePct}
      />
      <Row>
        <Button
          label={t('orders.addItems')}
          icon="add"
          variant={hasDraft ? 'secondary' : 'primary'}
          isExpanded
          onPress={onAddItems}
        />
        {hasDraft ? (
          <Button label={t('orders.send.action')} isExpanded onPress={onSend}>
            <CountBadge count={sumQuantities(draftLines)} />
          </Button>
        ) : (
          <TapGuard />
        )}
      </Row>
    </>
  );
}
