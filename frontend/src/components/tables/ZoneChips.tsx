import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type ScrollView,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Zone } from '../../api/types';
import { joinLabelParts } from '../../domain/formatters';
import { useFloor } from '../../hooks/floor';
import { spacing, useColors } from '../../styles/theme';
import { Dot } from '../ui/Badge';
import { Chip, ChipBar } from '../ui/Chip';
import { Row } from '../ui/Row';

// This much of the window stays to the right of the selected chip, for the next chip or `action`.
const TRAILING_WIDTH_POINTS = 76;
// In a short window, the bar leaves its padding to the map.
const MAX_SHORT_WINDOW_HEIGHT_POINTS = 700;

interface ZoneChipsProps {
  selectedZoneId: string | undefined;
  onSelect(zoneId: string): void;
  /** Gives the selected chip a pencil, and handles a tap on that chip. */
  onEditSelected?(zone: Zone): void;
  /** A button after the chips, which does not scroll with them. */
  action?: ReactNode;
}

export function ZoneChips({
  selectedZoneId,
  onSelect,
  onEditSelected,
  action,
}: ZoneChipsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const zones = useFloor((floor) => floor.zones);
  const callingZoneIds = useFloor(({ tables }) =>
    tables.filter((table) => table.openCall).map((table) => table.zoneId),
  );
  const animated = !useReducedMotion();
  const chipBar = useRef<ScrollView>(null);
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();

  const maxChipWidth = windowWidth - TRAILING_WIDTH_POINTS - spacing.lg;

  function scrollToChip({ x, width }: LayoutRectangle): void {
    chipBar.current?.scrollTo({
      x: Math.max(0, x + width + TRAILING_WIDTH_POINTS - windowWidth),
      animated,
    });
  }

  // A single zone offers no choice, so the map takes the bar's height.
  if (zones.length === 1 && !onEditSelected) return <View style={styles.spacer} />;
  const chips = (
    <ChipBar ref={chipBar} isCompact={windowHeight <= MAX_SHORT_WINDOW_HEIGHT_POINTS}>
      {zones.map(({ id, name }) => {
        const isCalling = callingZoneIds.includes(id);
        const isEditable = onEditSelected !== undefined && id === selectedZoneId;
        return (
          <View
            key={id}
            style={{ maxWidth: maxChipWidth }}
            onLayout={({ nativeEvent }) =>
              id === selectedZoneId && scrollToChip(nativeEvent.layout)
            }
          >
            <Chip
              label={name}
              accessibilityLabel={joinLabelParts([
                name,
                isCalling && t('tables.status.openCall'),
                isEditable && t('tables.zone.edit'),
              ])}
              icon={isEditable ? 'pencil' : undefined}
              isSelected={id === selectedZoneId}
              trailing={isCalling && <Dot color={colors.openCall} />}
              onPress={() => (isEditable ? onEditSelected({ id, name }) : onSelect(id))}
            />
          </View>
        );
      })}
    </ChipBar>
  );
  if (!action) return chips;
  return (
    <Row gap="xs" style={styles.row}>
      <View style={styles.chips}>{chips}</View>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  spacer: { height: spacing.md },
  row: { paddingRight: spacing.lg },
  chips: { flexShrink: 1 },
});
