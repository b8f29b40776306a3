import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Line } from '../../api/types';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { useMembership } from '../../hooks/services';
import type { Cancellation } from '../../sync/orderActions';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Row';
import { FormSection } from '../ui/Section';
import { SheetContent } from '../ui/SheetContent';
import { Stepper } from '../ui/Stepper';
import { TextField } from '../ui/TextField';

const PRESET_REASON_KEYS = ['changedMind', 'mistake', 'soldOut', 'tooSlow'] as const;
// The confirm button would wrap with a longer name, which the title shows in full.
const MAX_BUTTON_NAME_LENGTH = 26;

interface CancelLineSheetProps {
  line: Line;
  onCancelLine(cancellation: Cancellation): void;
  onRepeat(): void;
  onClose(): void;
}

export function CancelLineSheet({
  line,
  onCancelLine,
  onRepeat,
  onClose,
}: CancelLineSheetProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useMembership().restaurant;
  const [qty, setQty] = useState(1);
  const [presetReason, setPresetReason] = useState('');
  const [typedReason, setTypedReason] = useState('');
  const reason = presetReason || typedReason.trim();
  const name = line.nameSnapshot;
  const isNameLong = name.length * useWindowDimensions().fontScale > MAX_BUTTON_NAME_LENGTH;

  function changeTypedReason(text: string): void {
    setTypedReason(text);
    setPresetReason('');
  }

  const repeatButton = (
    <Button
      label={t('orders.repeat.action')}
      accessibilityLabel={t('orders.repeat.line', { name })}
      variant="secondary"
      shape="small"
      onPress={onRepeat}
    />
  );
  const footer = (
    <Row>
      <Button label={t('orders.cancel.keep')} variant="secondary" onPress={onClose} />
      <Button
        label={
          isNameLong
            ? t('orders.cancel.confirmCount', { count: qty })
            : t('orders.cancel.confirm', { qty, name })
        }
        variant="danger"
        unavailableReason={!reason && t('orders.cancel.reasonRequired')}
        isExpanded
        onPress={() => onCancelLine({ qty, reason })}
      />
    </Row>
  );

  return (
    <SheetContent
      title={t('orders.cancel.title', { name })}
      subtitle={t('orders.cancel.subtitle')}
      accessory={repeatButton}
      footer={footer}
    >
      {line.qty > 1 && (
        <FormSection
          title={t('orders.cancel.quantityQuestion', { qty: line.qty })}
          accessory={
            <Stepper
              name={t('common.quantity')}
              value={qty}
              min={1}
              max={line.qty}
              onChange={setQty}
            />
          }
        />
      )}
      <FormSection title={t('orders.cancel.reason')}>
        <Row isWrapping>
          {PRESET_REASON_KEYS.map((key) => {
            // The kitchen reads it on the CANCELLED slip.
            const printedReason = t(`orders.cancel.reasons.${key}`, { lng: language });
            return (
              <Chip
                key={key}
                label={t(`orders.cancel.reasons.${key}`)}
                isSelected={printedReason === presetReason}
                onPress={() => setPresetReason(printedReason)}
              />
            );
          })}
        </Row>
      </FormSection>
      <TextField
        label={t('orders.cancel.otherReason')}
        isLabelInside
        isWrapping
        maxLength={MAX_NOTE_LENGTH}
        enterKeyHint="done"
        value={typedReason}
        onChangeText={changeTypedReason}
      />
    </SheetContent>
  );
}
