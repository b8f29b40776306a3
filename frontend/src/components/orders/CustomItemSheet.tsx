import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createPriceRule, createTextRule } from '../../domain/fieldRules';
import { MAX_ITEM_NAME_LENGTH } from '../../domain/limits';
import { useDraftActions } from '../../hooks/drafts';
import { useValidatedForm } from '../../hooks/forms';
import { useAppServices, useMembership } from '../../hooks/services';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { SheetContent } from '../ui/SheetContent';
import { SwitchRow } from '../ui/Switch';
import { FormTextField } from '../ui/TextField';

interface CustomItemSheetProps {
  tabId: string;
  seat: number | null;
  initialName: string;
  onClose(): void;
}

export function CustomItemSheet({
  tabId,
  seat,
  initialName,
  onClose,
}: CustomItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const { adapters } = useAppServices();
  const { restaurant } = useMembership();
  const { saveLines } = useDraftActions(tabId);
  const [lineId] = useState(adapters.generateId);
  const [printToKitchen, setPrintToKitchen] = useState(true);
  const form = useValidatedForm({
    schema: z.object({
      name: createTextRule(MAX_ITEM_NAME_LENGTH),
      basePriceCents: createPriceRule(restaurant.currencyDecimals),
    }),
    defaultValues: { name: initialName, basePriceCents: '' },
    onSubmit(values) {
      saveLines([
        {
          ...values,
          id: lineId,
          menuItemId: null,
          options: [],
          printToKitchen,
          qty: 1,
          note: '',
          seat,
        },
      ]);
      onClose();
    },
  });

  return (
    <SheetContent
      title={t('orders.custom.title')}
      subtitle={t('orders.custom.subtitle')}
      footer={<Button label={t('orders.custom.submit')} onPress={form.submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('common.name')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('basePriceCents')}
      />
      <FormTextField
        control={form.control}
        name="basePriceCents"
        label={t('common.price')}
        suffix={restaurant.currency}
        inputMode="decimal"
        onSubmitEditing={form.submitForm}
      />
      <ListCard>
        <SwitchRow
          icon="print-outline"
          title={t('orders.custom.printToKitchen')}
          isOn={printToKitchen}
          onChange={setPrintToKitchen}
        />
      </ListCard>
    </SheetContent>
  );
}
