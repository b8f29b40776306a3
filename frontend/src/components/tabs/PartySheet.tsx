import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tab } from '../../api/types';
import {
  MAX_ALLERGY_NOTE_LENGTH,
  MAX_CUSTOMER_NAME_LENGTH,
  MAX_GUESTS_AT_OPENING,
  MAX_NOTE_LENGTH,
} from '../../domain/limits';
import type { TabChanges } from '../../domain/outbox';
import { useMemberServices } from '../../hooks/services';
import { updateTab } from '../../sync/orderActions';
import { Button } from '../ui/Button';
import { FormSection } from '../ui/Section';
import { SheetContent } from '../ui/SheetContent';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

/** Edits a tab's guest count, customer name and allergy note. */
export function PartySheet({ tab, onClose }: { tab: Tab; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const services = useMemberServices();
  // Only the edited fields are sent, so another waiter's change to the others survives.
  const [changes, setChanges] = useState<TabChanges>({});
  const values = { ...tab, ...changes };
  // A merge joins the notes of two tabs, which may then exceed the length of one.
  const isJoinedNote = (tab.allergyNote?.length ?? 0) > MAX_NOTE_LENGTH;

  function changeAllergyNote(allergyNote: string): void {
    setChanges({ expectedAllergyNote: tab.allergyNote ?? '', ...changes, allergyNote });
  }

  function saveChanges(): void {
    if (Object.keys(changes).length > 0) updateTab(services, tab, changes);
    onClose();
  }

  return (
    <SheetContent
      title={t('orders.party.title', { table: tab.tableLabel })}
      footer={<Button label={t('common.save')} onPress={saveChanges} />}
    >
      <FormSection
        title={t('common.guests')}
        accessory={
          <Stepper
            name={t('common.guests')}
            value={values.guests}
            min={1}
            max={Math.max(MAX_GUESTS_AT_OPENING, tab.guests)}
            onChange={(guests) => setChanges({ ...changes, guests })}
          />
        }
      />
      <TextField
        label={t('orders.party.customerName')}
        icon="person-outline"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_CUSTOMER_NAME_LENGTH}
        value={values.customerName ?? ''}
        onChangeText={(customerName) => setChanges({ ...changes, customerName })}
      />
      <TextField
        label={t('orders.party.allergies')}
        placeholder={t('orders.party.allergyPlaceholder')}
        icon="warning-outline"
        isWrapping
        enterKeyHint="done"
        maxLength={isJoinedNote ? MAX_ALLERGY_NOTE_LENGTH : MAX_NOTE_LENGTH}
        value={values.allergyNote ?? ''}
        onChangeText={changeAllergyNote}
      />
      <Text preset="caption" color="textMuted">
        {t('orders.party.allergyHint')}
      </Text>
    </SheetContent>
  );
}
