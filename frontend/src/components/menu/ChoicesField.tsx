import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_CHOICES_PER_GROUP } from '../../domain/limits';
import { EMPTY_CHOICE, type GroupInput, type GroupValues } from '../../domain/menuForms';
import { useFormatters } from '../../hooks/formatters';
import type { ValidatedForm } from '../../hooks/forms';
import { useHasLargeText } from '../../styles/fontScale';
import { spacing } from '../../styles/theme';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { FormSection } from '../ui/Section';
import { FormTextField } from '../ui/TextField';

export function ChoicesField({
  control,
}: Pick<ValidatedForm<GroupInput, GroupValues>, 'control'>): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { fields, append, remove } = useFieldArray({ control, name: 'choices' });
  // With large text, a name and a price do not fit in one row.
  const isStacked = useHasLargeText();

  return (
    <FormSection title={t('menu.choice.listTitle')}>
      {fields.map((field, index) => (
        <Row
          key={field.id}
          isWrapping={isStacked}
          style={[styles.row, isStacked && styles.stackedRow]}
        >
          <View style={isStacked ? styles.fullWidth : styles.freeWidth}>
            <FormTextField
              control={control}
              name={`choices.${index}.name`}
              label={t('menu.choice.name', { number: index + 1 })}
              isLabelInside
              isWrapping
            />
          </View>
          <View style={isStacked ? styles.freeWidth : styles.price}>
            <FormTextField
              control={control}
              name={`choices.${index}.priceCents`}
              label={t('menu.choice.price', { number: index + 1 })}
              isLabelInside
              placeholder={`+${formatMoney(0)}`}
              inputMode="decimal"
            />
          </View>
          <View style={styles.removal}>
            <IconButton
              icon="trash-outline"
              variant="neutral"
              accessibilityLabel={t('menu.choice.remove', { number: index + 1 })}
              unavailableReason={fields.length === 1 && t('menu.choice.minimum')}
              onPress={() => remove(index)}
            />
          </View>
        </Row>
      ))}
      <Button
        label={t('menu.choice.add')}
        icon="add"
        variant="secondary"
        shape="action"
        unavailableReason={fields.length >= MAX_CHOICES_PER_GROUP && t('errors.limit_exceeded')}
        onPress={() => append(EMPTY_CHOICE)}
      />
    </FormSection>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  stackedRow: { marginBottom: spacing.md },
  fullWidth: { width: '100%' },
  freeWidth: { flex: 1 },
  price: { width: 104 },
  removal: { paddingTop: 4 },
});
