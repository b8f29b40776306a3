import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, View, type StyleProp, type TextStyle } from 'react-native';
import type { TicketRow, TicketTextStyle } from '../../printing/ticketRows';
import { fixedColors, spacing } from '../../styles/theme';
import { DashedRule } from './DashedRule';
import { PaperFrame } from './PaperFrame';

export function Printout({ rows }: { rows: TicketRow[] }): ReactElement {
  return (
    <PaperFrame>
      {rows.map((row, rowIndex) => (
        <PrintoutRow key={rowIndex} row={row} />
      ))}
    </PaperFrame>
  );
}

function PrintoutRow({ row }: { row: TicketRow }): ReactElement {
  switch (row.type) {
    case 'text':
      return (
        <Text
          style={[
            getInkStyle(row),
            row.isCentered && styles.centered,
            row.isIndented && styles.indented,
          ]}
        >
          {row.prefix}
          {row.text}
        </Text>
      );
    case 'columns':
      return (
        <View accessible style={styles.columns}>
          <Text style={[getInkStyle(row), styles.label]}>{row.label}</Text>
          <Text style={getInkStyle(row)}>{row.value}</Text>
        </View>
      );
    case 'rule':
      return <DashedRule color={fixedColors.ink} />;
  }
}

function getInkStyle({
  size = 'normal',
  isBold,
  isInverted,
}: TicketTextStyle): StyleProp<TextStyle> {
  return [styles.ink, styles[size], isBold && styles.bold, isInverted && styles.inverted];
}

const styles = StyleSheet.create({
  ink: { color: fixedColors.ink, fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' },
  normal: { fontSize: 14, lineHeight: 20 },
  large: { fontSize: 18, lineHeight: 24, marginTop: 2 },
  huge: { fontSize: 34, lineHeight: 44 },
  bold: { fontWeight: 'bold' },
  inverted: {
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    color: fixedColors.paper,
    backgroundColor: fixedColors.ink,
  },
  centered: { textAlign: 'center' },
  indented: { paddingLeft: spacing.xl },
  columns: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
});
