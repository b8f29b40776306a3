import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Menu } from '../../api/types';
import { findLineProblem } from '../../domain/draftMenuRules';
import { useDraftLines } from '../../hooks/drafts';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { ListRow } from '../ui/ListRow';

interface UnavailableLinesSheetProps {
  tabId: string;
  menu: Menu;
  onSend(): void;
  onClose(): void;
}

export function UnavailableLinesSheet({
  tabId,
  menu,
  onSend,
  onClose,
}: UnavailableLinesSheetProps): ReactElement {
  const { t } = useTranslation();
  const lines = useDraftLines(tabId, menu);
  return (
    <ConfirmationSheet
      title={t('orders.send.problemTitle')}
      message={t('orders.send.problemMessage')}
      confirmLabel={t('orders.send.anyway')}
      cancelLabel={t('orders.send.edit')}
      onConfirm={onSend}
      onCancel={onClose}
    >
      <ListCard>
        {lines.map((line) => {
          const problem = findLineProblem(menu, line);
          return (
            problem && (
              <ListRow
                key={line.id}
                title={`${line.qty}× ${line.name}`}
                trailing={<Badge label={t(`orders.problem.${problem}`)} tone="danger" />}
              />
            )
          );
        })}
      </ListCard>
    </ConfirmationSheet>
  );
}
