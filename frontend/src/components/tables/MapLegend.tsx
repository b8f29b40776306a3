import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DISPLAY_STATUSES, getDisplayStatus, type DisplayStatus } from '../../domain/tables';
import { useFloor } from '../../hooks/floor';
import { spacing, useColors } from '../../styles/theme';
import { Dot } from '../ui/Badge';
import { NOTICE_BAR_HEIGHT } from '../ui/NoticeBar';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function MapLegend({ zoneId }: { zoneId: string | undefined }): ReactElement {
  return (
    <Row style={styles.legend}>
      {DISPLAY_STATUSES.map((status) => (
        <LegendEntry key={status} zoneId={zoneId} status={status} />
      ))}
    </Row>
  );
}

function LegendEntry({
  zoneId,
  status,
}: {
  zoneId: string | undefined;
  status: DisplayStatus;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const count = useFloor(
    ({ tables }) =>
      tables.filter((table) => table.zoneId === zoneId && getDisplayStatus(table) === status)
        .length,
  );
  return (
    <Row gap="xs" style={styles.shrinking}>
      <Dot color={colors[status === 'free' ? 'freeBorder' : status]} />
      <Text
        preset="caption"
        color="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.shrinking}
      >
        {t(`tables.legend.${status}`, { count })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  // As high as the offline notice that replaces it, so that the tables do not shift.
  legend: { justifyContent: 'center', height: NOTICE_BAR_HEIGHT, paddingHorizontal: spacing.xs },
  shrinking: { flexShrink: 1 },
});
