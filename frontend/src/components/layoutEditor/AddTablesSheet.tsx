import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import type { Table } from '../../api/types';
import { MAX_TABLE_COUNT } from '../../domain/limits';
import { generateLabels, MAX_LABEL_PREFIX_LENGTH } from '../../domain/tableLabels';
import { useValidatedForm } from '../../hooks/forms';
import { useCreateTables, useSuggestedLabelPrefix, useTableLabels } from '../../hooks/tables';
import { Chip } from '../ui/Chip';
import { FormSheet } from '../ui/FormSheet';
import { Fill, Row } from '../ui/Row';
import { FormTextField } from '../ui/TextField';
import { ICONS_BY_SHAPE, TABLE_SHAPES } from './tableShapes';

const DEFAULT_TABLE_COUNT = 12;

interface AddTablesSheetProps {
  zoneId: string | undefined;
  onAdded(lastTableId: string | undefined): void;
}

export function AddTablesSheet({ zoneId, onAdded }: AddTablesSheetProps): ReactElement {
  const { t } = useTranslation();
  const usedLabels = useTableLabels();
  const creation = useCreateTables(onAdded);
  const [shape, setShape] = useState<Table['shape']>('square');

  const maxCount = MAX_TABLE_COUNT - usedLabels.length;
  const error = t('tables.batch.countRange', { maxCount });
  const schema = z
    .object({
      count: z.string().transform(Number).pipe(z.int({ error }).min(1).max(maxCount)),
      prefix: z.string(),
    })
    .transform(({ count, prefix }) => ({
      // A trailing space is part of the prefix, as in "Bar 1".
      labels: generateLabels(usedLabels, prefix.trimStart(), count),
    }));
  const form = useValidatedForm({
    schema,
    defaultValues: { count: String(DEFAULT_TABLE_COUNT), prefix: useSuggestedLabelPrefix(zoneId) },
    onSubmit: ({ labels }) => creation.mutateAsync({ labels, shape, zoneId }),
  });
  const labels = schema.safeParse(useWatch({ control: form.control })).data?.labels ?? [];
  const preview = { count: labels.length, first: labels[0], last: labels.at(-1) };
  const isValid = labels.length > 0;

  return (
    <FormSheet
      form={form}
      title={t('tables.batch.title')}
      subtitle={isValid ? t('tables.batch.preview', preview) : t('tables.batch.hint')}
      submitLabel={isValid ? t('tables.batch.submit', preview) : t('common.add')}
    >
      <Row gap="md" style={styles.fields}>
        <Fill>
          <FormTextField
            control={form.control}
            name="count"
            label={t('tables.batch.count')}
            inputMode="numeric"
            maxLength={String(MAX_TABLE_COUNT).length}
            selectTextOnFocus
          />
        </Fill>
        <Fill>
          <FormTextField
            control={form.control}
            name="prefix"
            label={t('tables.batch.prefix')}
            autoCorrect={false}
            maxLength={MAX_LABEL_PREFIX_LENGTH}
            selectTextOnFocus
          />
        </Fill>
      </Row>
      <Row role="radiogroup" isWrapping>
        {TABLE_SHAPES.map((option) => (
          <Chip
            key={option}
            label={t(`tables.batch.shapes.${option}`)}
            icon={ICONS_BY_SHAPE[option]}
            isSelected={option === shape}
            onPress={() => setShape(option)}
          />
        ))}
      </Row>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start' } });
