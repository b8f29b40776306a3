import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFloor } from '../../hooks/floor';
import { useColors } from '../../styles/theme';
import { Dot } from '../ui/Badge';
import { Chip, ChipBar } from '../ui/Chip';

/** The selection falls back to the first zone, also when the selected one is deleted. */
export function useSelectedZone(
  initialZoneId?: string,
): [string | undefined, (zoneId: string) => void] {
  const [selectedZoneId, setSelectedZoneId] = useState(initialZoneId);
  const zoneId = useFloor(
    ({ zones }) => (zones.find(({ id }) => id === selectedZoneId) ?? zones[0])?.id,
  );
  return [zoneId, setSelectedZoneId];
}

interface ZoneChipsProps {
  selectedZoneId: string | undefined;
  onSelect(zoneId: string): void;
  /** Chips that follow the zones. */
  children?: ReactNode;
}

export function ZoneChips({ selectedZoneId, onSelect, children }: ZoneChipsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const zones = useFloor((floor) => floor.zones);
  const callingZoneIds = useFloor(({ tables }) =>
    tables.filter((table) => table.openCall).map((table) => table.zoneId),
  );
  return (
    <ChipBar>
      {zones.map(({ id, name }) => {
        const isCalling = callingZoneIds.includes(id);
        return (
          <Chip
            key={id}
            label={name}
            accessibilityLabel={isCalling ? `${name}, ${t('tables.status.openCall')}` : name}
            isSelected={id === selectedZoneId}
            trailing={isCalling && <Dot color={colors.openCall} />}
            onPress={() => onSelect(id)}
          />
        );
      })}
      {children}
    </ChipBar>
  );
}
