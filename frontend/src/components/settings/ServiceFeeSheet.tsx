import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { serviceFeeRule } from '../../domain/fieldRules';
import { summarizeFloor } from '../../domain/floor';
import { useFloor } from '../../hooks/floor';
import { useFormatters } from '../../hooks/formatters';
import { useValidatedForm } from '../../hooks/forms';
import { useUpdateRestaurant } from '../../hooks/restaurants';
import { useMembership } from '../../hooks/services';
import { Banner } from '../ui/Banner';
import { Chip } from '../ui/Chip';
import { FormSheet } from '../ui/FormSheet';
import { Row } from '../ui/Row';
import { FormTextField } from '../ui/TextField';

const PRESET_PERCENTAGES = [0, 10, 12.5, 15];

const serviceFeeSchema = z.object({ serviceFeePct: serviceFeeRule });

export function ServiceFeeSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t, i18n } = useTranslation();
  const { formatPercent } = useFormatters();
  const { restaurant } = useMembership();
  const updateRestaurant = useUpdateRestaurant();
  const formatInput = (percentage: number): string => percentage.toLocaleString(i18n.language);
  const form = useValidatedForm({
    schema: serviceFeeSchema,
    defaultValues: { serviceFeePct: formatInput(restaurant.serviceFeePct) },
    onSubmit: (changes) => updateRestaurant.mutateAsync(changes).then(onClose),
  });
  const inputText = useWatch({ control: form.control, name: 'serviceFeePct' });
  const enteredPercentage = serviceFeeRule.safeParse(inputText).data;

  return (
    <FormSheet form={form} title={t('settings.fee.title')} subtitle={t('settings.fee.hint')}>
      <FormTextField
        control={form.control}
        name="serviceFeePct"
        label={t('settings.fee.percentage')}
        suffix="%"
        inputMode="decimal"
        selectTextOnFocus
        onSubmitEditing={form.submitForm}
      />
      <Row isWrapping>
        {PRESET_PERCENTAGES.map((percentage) => (
          <Chip
            key={percentage}
            label={percentage === 0 ? t('settings.fee.none') : formatPercent(percentage)}
            isSelected={percentage === enteredPercentage}
            onPress={() =>
              form.setValue('serviceFeePct', formatInput(percentage), { shouldValidate: true })
            }
          />
        ))}
      </Row>
      <OpenTabsBanner />
    </FormSheet>
  );
}

function OpenTabsBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { openTableCount } = useFloor(summarizeFloor);
  const printedCheckLabels = useFloor(({ tables }) =>
    tables
      .filter(({ status }) => status === 'checkPrinted')
      .map(({ label }) => label)
      .join(', '),
  );
  if (openTableCount === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="receipt-outline"
      title={t('settings.fee.openTabs', { count: openTableCount })}
      message={
        printedCheckLabels && t('settings.fee.printedChecks', { tables: printedCheckLabels })
      }
    />
  );
}
