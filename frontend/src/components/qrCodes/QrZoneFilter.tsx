import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFloor } from '../../hooks/floor';
import type { QrCodeSelection } from '../../hooks/qrCodeSelection';
import { Chip, ChipBar } from '../ui/Chip';

export function QrZoneFilter({ selection }: { selection: QrCodeSelection }): ReactElement {
  const { t } = useTranslation();
  const zonesWithTables = useFloor(({ zones, tables }) =>
    zones.filter((zone) => tables.some((table) => table.zoneId === zone.id)),
  );
  return (
    <ChipBar>
      <Chip
        role="checkbox"
        label={t('qrCodes.allTables')}
        isSelected={selection.zoneIds.length === 0 && selection.tableIds.length === 0}
        onPress={selection.clearSelection}
      />
      {zonesWithTables.map(({ id, name }) => (
        <Chip
          key={id}
          role="checkbox"
          label={name}
          isSelected={selection.zoneIds.includes(id)}
          onPress={() => selection.toggleZone(id)}
        />
      ))}
    </ChipBar>
  );
}
