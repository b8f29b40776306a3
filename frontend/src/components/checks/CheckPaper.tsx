import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CheckRow, CheckSummary } from '../../domain/checkSummary';
import { joinDetails } from '../../domain/formatters';
import { ColorSchemeContext, spacing, useColors } from '../../styles/theme';
import type { TextPreset } from '../../styles/typography';
import { DashedRule } from '../tickets/DashedRule';
import { PaperFrame } from '../tickets/PaperFrame';
import { Logo } from '../ui/Logo';
import { Fill, Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { keepDetailsUnbroken } from '../ui/lineBreaks';

const PRESETS_BY_EMPHASIS: Record<CheckRow['emphasis'], TextPreset> = {
  none: 'body',
  strong: 'bodyStrong',
  total: 'amount',
};

export function CheckPaper({ summary }: { summary: CheckSummary }): ReactElement {
  return (
    <PaperFrame>
      {/* The paper is white in both color schemes. */}
      <ColorSchemeContext value="light">
        <View style={styles.heading}>
          <Logo width={36} color="primary" />
          <Text preset="title" isCentered style={styles.restaurantName}>
            {summary.restaurantName}
          </Text>
          <Text preset="caption" color="textMuted" isCentered>
            {keepDetailsUnbroken(joinDetails([summary.party, summary.dateTime]))}
          </Text>
        </View>
        {summary.sections.map((rows, sectionIndex) => (
          <CheckSection key={sectionIndex} rows={rows} />
        ))}
        <Text preset="caption" color="textMuted" isCentered style={styles.disclaimer}>
          {summary.disclaimer}
        </Text>
      </ColorSchemeContext>
    </PaperFrame>
  );
}

function CheckSection({ rows }: { rows: CheckRow[] }): ReactElement {
  return (
    <View>
      <DashedRule color={useColors().freeBorder} />
      {rows.map(({ label, amount, emphasis }, rowIndex) => (
        <Row
          key={rowIndex}
          gap="md"
          accessible
          accessibilityLabel={`${label}, ${amount}`}
          style={styles.row}
        >
          <Fill>
            <Text preset={PRESETS_BY_EMPHASIS[emphasis]}>{label}</Text>
          </Fill>
          <Text preset={PRESETS_BY_EMPHASIS[emphasis]} isTabular>
            {amount}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xs },
  restaurantName: { alignSelf: 'stretch' },
  row: { alignItems: 'flex-start', paddingVertical: spacing.xs },
  disclaimer: { marginTop: spacing.md, marginBottom: spacing.xs },
});
