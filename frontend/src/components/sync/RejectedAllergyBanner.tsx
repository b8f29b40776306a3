import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findTable } from '../../domain/floor';
import type { EntryOfKind } from '../../domain/outbox';
import { useFloor } from '../../hooks/floor';
import { useMemberServices } from '../../hooks/services';
import { removeEntry } from '../../stores/ordersStore';
import { addAllergyNote } from '../../sync/unassignedOrderActions';
import { Banner } from '../ui/Banner';

/** Shows an allergy note whose tab is gone, and offers to add it to its table's current tab. */
export function RejectedAllergyBanner({
  entry,
}: {
  entry: EntryOfKind<'updateTab'>;
}): ReactElement {
  const { t } = useTranslation();
  const services = useMemberServices();
  const currentTab = useFloor((floor) => findTable(floor, entry.tab.tableId)?.tab);
  const { allergyNote = '' } = entry.changes;

  function resolveNotice(): void {
    if (currentTab) addAllergyNote(services, currentTab, allergyNote);
    services.ordersStore.setState((state) => removeEntry(state, entry));
  }

  return (
    <Banner
      tone="danger"
      icon="warning"
      title={t('sync.rejected.allergy', { table: entry.tab.tableLabel })}
      message={allergyNote}
      action={{
        label: t(currentTab ? 'common.add' : 'common.acknowledge'),
        onPress: resolveNotice,
      }}
    />
  );
}
