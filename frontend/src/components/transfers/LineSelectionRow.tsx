import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Line } from '../../api/types';
import { joinDetails } from '../../domain/formatters';
import { useFormatters } from '../../hooks/formatters';
import { size, spacing } from '../../styles/theme';
import { isLineLong, LineDescription, useLineDetails } from '../orders/LineDescription';
import { Checkmark } from '../ui/Checkmark';
import { Row } from '../ui/Row';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { keepDetailsUnbroken } from '../ui/lineBreaks';

interface LineSelectionRowProps {
  line: Line;
  selectedQty: number;
  onChange(selectedQty: number): void;
}

export function LineSelectionRow({
  line,
  selectedQty,
  onChange,
}: LineSelectionRowProps): ReactElement {
  const { t } = useTranslation();
  const amount = useFormatters().formatMoney(line.priceCentsSnapshot * line.qty);
  const details = useLineDetails(line);
  const title = `${line.qty}× ${line.nameSnapshot}`;
  const isSelected = selectedQty > 0;
  const hasStepper = isSelected && line.qty > 1;
  const partTitle = t('transfers.lines.part', {
    name: line.nameSnapshot,
    qty: selectedQty,
    totalQty: line.qty,
  });
  const isLong = isLineLong(line.nameSnapshot, line);
  const isStepperBelow = hasStepper && isLong;
  const amountText = !hasStepper && (
    <Text isTabular style={isLong && styles.amountBelow}>
      {amount}
    </Text>
  );
  return (
    <Row isWrapping={isStepperBelow} style={[styles.row, isStepperBelow && styles.longRow]}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        accessibilityLabel={joinDetails([title, details, line.note, amount])}
        onPress={() => onChange(isSelected ? 0 : line.qty)}
        style={[styles.checkbox, isLong && styles.longCheckbox]}
      >
        <Checkmark isChecked={isSelected} />
        <LineDescription name={hasStepper ? keepDetailsUnbroken(partTitle) : title} line={line}>
          {isLong && amountText}
        </LineDescription>
        {!isLong && amountText}
      </Touchable>
      {hasStepper && (
        <Stepper
          name={line.nameSnapshot}
          value={selectedQty}
          min={1}
          max={line.qty}
          onChange={onChange}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: 14 },
  longRow: { justifyContent: 'flex-end', rowGap: 0, paddingBottom: spacing.sm },
  longCheckbox: { flexBasis: '100%', alignItems: 'flex-start' },
  amountBelow: { alignSelf: 'flex-end', marginTop: spacing.xs },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.listRowHeight,
    paddingLeft: 14,
    paddingVertical: spacing.sm,
  },
});
