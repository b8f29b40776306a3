import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Menu } from '../../api/types';
import { findLineProblem } from '../../domain/draftMenuRules';
import { calculateDraftSubtotal, getUnitPrice, type DraftLine } from '../../domain/drafts';
import { joinDetails } from '../../domain/formatters';
import { MAX_QTY } from '../../domain/limits';
import { useDraftActions, useDraftLines } from '../../hooks/drafts';
import { useFormatters } from '../../hooks/formatters';
import { createThemedStyles, radius, size, spacing } from '../../styles/theme';
import { isLineLong, LineDescription, useLineDetails } from '../orders/LineDescription';
import { Badge } from '../ui/Badge';
import { Fill, Row } from '../ui/Row';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { keepDetailsUnbroken } from '../ui/lineBreaks';

export interface DraftCardProps {
  tabId: string;
  menu: Menu;
  onEditLine(line: DraftLine): void;
}

export function DraftCard({
  style,
  ...props
}: DraftCardProps & { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const lines = useDraftLines(props.tabId, props.menu);
  if (lines.length === 0) return null;
  return (
    <View style={[styles.card, style]}>
      <Row style={styles.header}>
        <Fill>
          <Text preset="label" color="accentText" role="heading">
            {keepDetailsUnbroken(t('orders.draft.title'))}
          </Text>
        </Fill>
        <Text preset="label" color="accentText" isTabular>
          {formatMoney(calculateDraftSubtotal(lines))}
        </Text>
      </Row>
      {lines.map((line, lineIndex) => (
        <View key={line.id} style={lineIndex > 0 && styles.dividedRow}>
          <DraftLineControls {...props} line={line} />
        </View>
      ))}
    </View>
  );
}

function DraftLineControls({
  tabId,
  menu,
  line,
  onEditLine,
}: DraftCardProps & { line: DraftLine }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { setLineQty } = useDraftActions(tabId);
  const price = useFormatters().formatMoney(getUnitPrice(line));
  const problem = findLineProblem(menu, line);
  const problemLabel = problem && t(`orders.problem.${problem}`);
  const details = joinDetails([useLineDetails(line), line.note, problemLabel]);
  const isLong = isLineLong(line.name, line);
  return (
    <Row isWrapping={isLong} style={[styles.row, isLong && styles.longRow]}>
      <Touchable
        accessibilityLabel={joinDetails([
          t('orders.draft.edit', { qty: line.qty, name: line.name }),
          details,
        ])}
        onPress={() => onEditLine(line)}
        style={[styles.description, isLong && styles.longDescription]}
      >
        <LineDescription
          name={line.name}
          line={line}
          remark={!details && t('orders.draft.unitPrice', { price })}
        >
          {problemLabel && (
            <Row style={styles.problem}>
              <Badge label={problemLabel} tone="danger" icon="alert-circle" />
            </Row>
          )}
        </LineDescription>
      </Touchable>
      <Stepper
        name={line.name}
        value={line.qty}
        min={0}
        max={MAX_QTY}
        onChange={(qty) => setLineQty(line, qty)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    marginBottom: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentSoft,
  },
  header: { alignItems: 'flex-start', paddingHorizontal: 14, paddingTop: 10 },
  row: { paddingHorizontal: 14 },
  longRow: { justifyContent: 'flex-end', rowGap: 0, paddingBottom: spacing.sm },
  longDescription: { flexBasis: '100%' },
  problem: { marginVertical: spacing.xs },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.accentBorder },
  description: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.listRowHeight,
    paddingVertical: 6,
  },
}));
