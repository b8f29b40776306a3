import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateDraftSubtotal, type DraftLine } from '../../domain/drafts';
import { useFormatters } from '../../hooks/formatters';
import { useHasLargeText } from '../../styles/fontScale';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';
import { SheetContent } from '../ui/SheetContent';
import { Text } from '../ui/Text';

interface UnsentDraftSheetProps {
  lines: DraftLine[];
  onSend(): void;
  onDiscard(): void;
}

export function UnsentDraftSheet({
  lines,
  onSend,
  onDiscard,
}: UnsentDraftSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const hasLargeText = useHasLargeText();
  const buttons = (
    <>
      <Button label={t('check.draft.discard')} variant="dangerSoft" onPress={onDiscard} />
      <Button label={t('check.draft.send')} isExpanded={!hasLargeText} onPress={onSend} />
    </>
  );
  return (
    <SheetContent
      title={t('check.draft.title')}
      footer={hasLargeText ? buttons : <Row>{buttons}</Row>}
    >
      <Text color="textMuted">{t('check.draft.message')}</Text>
      <ListCard>
        {lines.map((line) => (
          <ListRow
            key={line.id}
            title={`${line.qty}× ${line.name}`}
            trailing={<Text isTabular>{formatMoney(calculateDraftSubtotal([line]))}</Text>}
          />
        ))}
      </ListCard>
    </SheetContent>
  );
}
