import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Table } from '../../api/types';
import { MAX_CUSTOMER_NAME_LENGTH, MAX_GUESTS_AT_OPENING } from '../../domain/limits';
import { useZoneName } from '../../hooks/floor';
import { useHasLargeText } from '../../styles/fontScale';
import { createThemedStyles, radius, size } from '../../styles/theme';
import type { Party } from '../../sync/orderActions';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { FormSection } from '../ui/Section';
import { SheetContent } from '../ui/SheetContent';
import { Stepper } from '../ui/Stepper';
import { TapGuard } from '../ui/TapGuard';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';

const KEYPAD_GUEST_COUNTS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];

interface OpenTableSheetProps {
  table: Table;
  onOpen(party: Party): void;
}

export function OpenTableSheet({ table, onOpen }: OpenTableSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const zoneName = useZoneName(table.zoneId);
  const hasLargeText = useHasLargeText();
  const [customerName, setCustomerName] = useState('');
  // Null while the keypad shows instead of the stepper.
  const [stepperGuests, setStepperGuests] = useState<number | null>(null);

  function openTable(guests: number): void {
    onOpen({ guests, customerName: customerName.trim() || null });
  }

  // Enlarged text leaves no width for the hint beside the question.
  const hint = !hasLargeText && (
    <Text preset="caption" color="textMuted">
      {t('tables.open.hint')}
    </Text>
  );
  return (
    <SheetContent title={t('tables.open.title', { table: table.label })} subtitle={zoneName}>
      <TextField
        label={t('tables.open.customerName')}
        isLabelInside
        icon="person-outline"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        maxLength={MAX_CUSTOMER_NAME_LENGTH}
        value={customerName}
        onChangeText={setCustomerName}
      />
      <FormSection
        title={t('tables.open.guestQuestion')}
        accessory={stepperGuests === null && hint}
      >
        {stepperGuests === null ? (
          <Row isWrapping>
            {KEYPAD_GUEST_COUNTS.map((count) => (
              <Touchable
                key={count}
                accessibilityLabel={t('common.guestCount', { count })}
                onPress={() => openTable(count)}
                style={styles.key}
              >
                <Text preset="heading">{count}</Text>
              </Touchable>
            ))}
            <Touchable
              accessibilityLabel={t('tables.open.moreGuests')}
              onPress={() => setStepperGuests(KEYPAD_GUEST_COUNTS.length + 1)}
              style={styles.key}
            >
              <Text preset="bodyStrong">{t('tables.open.more')}</Text>
            </Touchable>
          </Row>
        ) : (
          <Row>
            <Stepper
              name={t('common.guests')}
              isLarge
              value={stepperGuests}
              min={1}
              max={MAX_GUESTS_AT_OPENING}
              onChange={setStepperGuests}
            />
            <Button
              label={t('tables.open.submit', { count: stepperGuests })}
              isExpanded
              onPress={() => openTable(stepperGuests)}
            />
            <TapGuard />
          </Row>
        )}
      </FormSection>
    </SheetContent>
  );
}

const useStyles = createThemedStyles((colors) => ({
  key: {
    flexGrow: 1,
    flexBasis: '21%',
    minHeight: size.buttonHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
