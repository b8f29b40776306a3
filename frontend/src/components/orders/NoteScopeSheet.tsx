import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftLine } from '../../domain/drafts';
import { useAppServices } from '../../hooks/services';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { SheetContent } from '../ui/SheetContent';
import { Thumbnail } from '../ui/Thumbnail';
import { useUnsavedInput } from '../ui/unsavedInput';
import { LineDescription } from './LineDescription';

interface NoteScopeSheetProps {
  /** Has the new note and a quantity of 2 or more. */
  line: DraftLine;
  previousNote: string;
  onSave(lines: DraftLine[]): void;
}

export function NoteScopeSheet({ line, previousNote, onSave }: NoteScopeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { adapters } = useAppServices();
  useUnsavedInput(true);

  function saveNoteForOne(): void {
    const remainder = { ...line, qty: line.qty - 1, note: previousNote };
    onSave([remainder, { ...line, id: adapters.generateId(), qty: 1 }]);
  }

  const footer = (
    <Row>
      <Button
        label={t('orders.note.forOne')}
        variant="secondary"
        isExpanded
        onPress={saveNoteForOne}
      />
      <Button
        label={t('orders.note.forAll', { qty: line.qty })}
        isExpanded
        onPress={() => onSave([line])}
      />
    </Row>
  );
  return (
    <SheetContent title={t('orders.note.scopeQuestion')} footer={footer}>
      <Card>
        <Row gap="md">
          <Thumbnail text={String(line.qty)} size={30} />
          <LineDescription name={line.name} line={line} />
        </Row>
      </Card>
    </SheetContent>
  );
}
