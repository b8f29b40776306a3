import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DISPLAY_STATUSES, getDisplayStatus, type DisplayStatus } from '../../domain/tables';
import { useFloor } from '../../hooks/floor';
import { spacing, useColors } from '../../styles/theme';
import { Dot } from '../ui/Badge';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { BANNER_STACK_HEIGHT_POINTS } from './BannerStack';

// The legend has a fixed height.
const MAX_FONT_SCALE = 1.3;

interface MapLegendProps {
  /** Omit it to count the tables of every zone. */
  zoneId?: string;
}

/** Counts the tables by status. It reserves the banners' area, so that none shifts a table. */
export function MapLegend({ zoneId }: MapLegendProps): ReactElement {
  return (
    <Row style={styles.legend}>
      {DISPLAY_STATUSES.map((status) => (
        <LegendEntry key={status} zoneId={zoneId} status={status} />
      ))}
    </Row>
  );
}

function LegendEntry({ zoneId, status }: MapLegendProps & { status: DisplayStatus }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const count = useFloor(
    ({ tables }) =>
      tables
        .filter((table) => zoneId === undefined || table.zoneId === zoneId)
        .filter((table) => getDisplayStatus(table) === status).length,
  );
  const label = t(`tables.legend.${status}`, { count });
  return (
    <View accessible accessibilityLabel={`${count} ${label}`} style={styles.entry}>
      <Row style={styles.count}>
        <Dot color={colors[status === 'free' ? 'freeBorder' : status]} />
        <Text
          preset="heading"
          color={count > 0 ? 'text' : 'textMuted'}
          isTabular
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {count}
        </Text>
      </Row>
      <Text preset="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'space-evenly', gap: spacing.xs, height: BANNER_STACK_HEIGHT_POINTS },
  entry: { alignItems: 'center', minWidth: 64 },
  count: { gap: 6 },
});
