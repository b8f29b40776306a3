import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateDraftSubtotal } from '../../domain/drafts';
import { listRoundLines, type UnassignedOrder } from '../../domain/unassignedOrders';
import { useFormatters } from '../../hooks/formatters';
import { LineDescription } from '../orders/LineDescription';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Thumbnail } from '../ui/Thumbnail';

export function UnassignedOrderCard({ order }: { order: UnassignedOrder }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Card>
      {[...listRoundLines(order), ...order.draftLines].map((line) => (
        <Row key={line.id} gap="md">
          <Thumbnail text={String(line.qty)} size={30} />
          <LineDescription
            name={line.name}
            line={line}
            remark={order.draftLines.includes(line) && t('tables.notSent')}
          />
          <Text isTabular>{formatMoney(calculateDraftSubtotal([line]))}</Text>
        </Row>
      ))}
    </Card>
  );
}
