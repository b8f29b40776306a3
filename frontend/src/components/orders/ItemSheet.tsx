import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { playHaptic } from '../../adapters/haptics';
import type { Menu, Tab } from '../../api/types';
import { findChoice, findMissingGroup, toggleChoice } from '../../domain/draftMenuRules';
import { calculateDraftSubtotal, type DraftLine } from '../../domain/drafts';
import { joinDetails } from '../../domain/formatters';
import { MAX_QTY } from '../../domain/limits';
import { findMenuItem, listOptionGroups } from '../../domain/menu';
import { useDraftActions } from '../../hooks/drafts';
import { useFormatters } from '../../hooks/formatters';
import { useOrders } from '../../hooks/outbox';
import { findDraft } from '../../stores/ordersStore';
import { useHasLargeText } from '../../styles/fontScale';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { Row } from '../ui/Row';
import { FormSection } from '../ui/Section';
import { SheetContent } from '../ui/SheetContent';
import { Stepper } from '../ui/Stepper';
import { AvailabilityButton } from './AvailabilityButton';
import { NoteField } from './NoteField';
import { NoteScopeSheet } from './NoteScopeSheet';
import { OptionGroupChips } from './OptionGroupChips';
import { SeatChips } from './SeatChips';

// The characters of large text that fit the button beside the stepper at 360 points.
const MAX_SINGLE_LINE_LABEL_LENGTH = 16;

interface ItemSheetProps {
  tab: Tab;
  menu: Menu;
  /** A line of the draft to edit, or a new one to add. */
  initialLine: DraftLine;
  onClose(): void;
}

export function ItemSheet({ tab, menu, initialLine, onClose }: ItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const hasLargeText = useHasLargeText();
  const { saveLines } = useDraftActions(tab.id);
  const isInDraft = useOrders((state) =>
    findDraft(state, tab.id)?.lines.some(({ id }) => id === initialLine.id),
  );
  const [isNew] = useState(!isInDraft);
  const [editedLine, setEditedLine] = useState(initialLine);
  const [step, setStep] = useState<'editing' | 'incomplete' | 'noteScope'>('editing');

  const item = findMenuItem(menu, initialLine.menuItemId);
  const groups = item ? listOptionGroups(menu, item) : [];
  // A choice that has left the menu has no chip to deselect it.
  const options = editedLine.options.filter((option) => !item || findChoice(groups, option.id));
  const line = { ...editedLine, options, note: editedLine.note.trim() };
  const missingGroup = findMissingGroup(groups, options);
  const reportedGroup = step === 'incomplete' ? missingGroup : undefined;

  function changeLine(changes: Partial<DraftLine>): void {
    setEditedLine({ ...editedLine, ...changes });
  }

  function saveAndClose(lines: DraftLine[]): void {
    saveLines(lines);
    onClose();
  }

  function submitLine(): void {
    const hasNewNote = line.note !== '' && line.note !== initialLine.note;
    if (missingGroup) {
      playHaptic('failure');
      setStep('incomplete');
    } else if (hasNewNote && line.qty > 1) {
      setStep('noteScope');
    } else {
      saveAndClose([line]);
    }
  }

  if (step === 'noteScope')
    return <NoteScopeSheet line={line} previousNote={initialLine.note} onSave={saveAndClose} />;

  const action = t(isNew ? 'common.add' : 'common.save');
  const amount = formatMoney(calculateDraftSubtotal([line]));
  const submitLabel = joinDetails([action, amount]);
  const isAmountBelow = hasLargeText && submitLabel.length > MAX_SINGLE_LINE_LABEL_LENGTH;
  const footer = (
    <>
      <ErrorText
        message={reportedGroup && t('orders.options.missing', { group: reportedGroup.name })}
      />
      <Row>
        <Stepper
          name={t('common.quantity')}
          isLarge
          value={line.qty}
          min={1}
          max={MAX_QTY}
          onChange={(qty) => changeLine({ qty })}
        />
        <Button
          label={isAmountBelow ? `${action}\n${amount}` : submitLabel}
          accessibilityLabel={submitLabel}
          unavailableReason={
            isNew && item?.soldOut && t('orders.item.isSoldOut', { name: line.name })
          }
          isExpanded
          onPress={submitLine}
        />
      </Row>
    </>
  );

  return (
    <SheetContent
      title={line.name}
      subtitle={joinDetails([
        formatMoney(line.basePriceCents),
        item?.soldOut && t('orders.problem.soldOut'),
      ])}
      accessory={item && <AvailabilityButton item={item} />}
      footer={footer}
    >
      {groups.map((group) => (
        <OptionGroupChips
          key={group.id}
          group={group}
          selectedOptions={options}
          isMissing={group === reportedGroup}
          onToggle={(choiceId) => changeLine({ options: toggleChoice(groups, options, choiceId) })}
        />
      ))}
      <FormSection title={t('orders.seat.title')}>
        <SeatChips
          guests={tab.guests}
          selectedSeat={line.seat}
          onSelect={(seat) => changeLine({ seat })}
        />
      </FormSection>
      <NoteField item={item} note={editedLine.note} onChange={(note) => changeLine({ note })} />
    </SheetContent>
  );
}
