import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tab } from '../../api/types';
import { useFormatters } from '../../hooks/formatters';
import { useTabPrintStatus } from '../../hooks/tabPrintStatus';
import { createThemedStyles, radius, size, spacing } from '../../styles/theme';
import { Icon } from '../ui/Icon';
import { Fill, Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** Shows the tab's total as the printed one, since any change to it clears `checkPrintedAt`. */
export function CheckStatusCard({ tab }: { tab: Tab }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney, formatTime } = useFormatters();
  const { isCheckPrinted } = useTabPrintStatus(tab);
  if (tab.checkPrintedAt === null) return null;

  const title = isCheckPrinted
    ? t('check.printedAt', { time: formatTime(tab.checkPrintedAt) })
    : t('check.notPrintedYet');
  const total = formatMoney(tab.totals.totalCents);
  return (
    <Row gap="md" accessible accessibilityLabel={`${title}, ${total}`} style={styles.card}>
      <Icon name="receipt-outline" size={22} color="onCheckPrinted" />
      <Fill>
        <Text preset="label" color="onCheckPrinted">
          {title}
        </Text>
      </Fill>
      <Text preset="bodyStrong" color="onCheckPrinted" isTabular>
        {total}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: size.minTouchTarget,
    marginBottom: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.checkPrinted,
  },
}));
