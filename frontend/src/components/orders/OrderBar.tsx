import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { Menu } from '../../api/types';
import { calculateDraftSubtotal, type DraftLine } from '../../domain/drafts';
import { joinDetails, joinLabelParts } from '../../domain/formatters';
import { MAX_QTY } from '../../domain/limits';
import { sumQuantities } from '../../domain/totals';
import { useDraftActions, useDraftLines } from '../../hooks/drafts';
import { useFormatters } from '../../hooks/formatters';
import { useOrders } from '../../hooks/outbox';
import { findDraft } from '../../stores/ordersStore';
import { createThemedStyles, radius, size } from '../../styles/theme';
import { CountBadge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Fill, Row } from '../ui/Row';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useLineDetails } from './LineDescription';

// In a shorter window, the search results need the last line's height above the keyboard.
const MIN_HEIGHT_FOR_LAST_LINE_WITH_KEYBOARD = 740;

interface OrderBarProps {
  tabId: string;
  menu: Menu;
  onEditLine(line: DraftLine): void;
  onReview(): void;
}

/** Edits the last item and leads back to the tab. An added item does not change its height. */
export function OrderBar({ tabId, menu, onEditLine, onReview }: OrderBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const lines = useDraftLines(tabId, menu);
  const lastLineId = useOrders((state) => findDraft(state, tabId)?.lastLineId);
  const lastLine = lines.find((line) => line.id === lastLineId);
  const hasTiles = menu.categories.some(({ items }) => items.some((item) => item.active));
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isWindowShort = useWindowDimensions().height < MIN_HEIGHT_FOR_LAST_LINE_WITH_KEYBOARD;
  const count = sumQuantities(lines);
  const subtotal = useFormatters().formatMoney(calculateDraftSubtotal(lines));

  return (
    <>
      <Row style={[styles.lastLine, isKeyboardVisible && isWindowShort && styles.hidden]}>
        {lastLine ? (
          <LastLineControls tabId={tabId} line={lastLine} onEditLine={onEditLine} />
        ) : (
          <Fill>
            <Text preset="caption" color="textMuted" isCentered>
              {hasTiles && t('orders.picker.tileHint')}
            </Text>
          </Fill>
        )}
      </Row>
      <Touchable
        accessibilityLabel={joinLabelParts([
          t('orders.picker.review'),
          t('common.itemCount', { count }),
          subtotal,
        ])}
        onPress={onReview}
        style={styles.reviewButton}
      >
        <CountBadge count={count} />
        <Fill>
          <Text preset="bodyStrong" color="onPrimary">
            {t('orders.picker.review')}
          </Text>
        </Fill>
        <Text preset="bodyStrong" color="onPrimary" isTabular>
          {subtotal}
        </Text>
      </Touchable>
    </>
  );
}

function LastLineControls({
  tabId,
  line,
  onEditLine,
}: Pick<OrderBarProps, 'tabId' | 'onEditLine'> & { line: DraftLine }): ReactElement {
  const { t } = useTranslation();
  const { setLineQty } = useDraftActions(tabId);
  const details = joinDetails([
    useLineDetails({ ...line, options: [] }),
    line.note && t('orders.picker.hasNote'),
  ]);
  return (
    <>
      <Fill>
        <Text preset="bodyStrong" numberOfLines={1}>
          {line.name}
        </Text>
        <Text preset="caption" color="textMuted" numberOfLines={1}>
          {details || t('orders.picker.justAdded')}
        </Text>
      </Fill>
      <Button
        label={t('orders.note.action')}
        icon="create-outline"
        variant="secondary"
        shape="compact"
        onPress={() => onEditLine(line)}
      />
      <Stepper
        name={line.name}
        value={line.qty}
        min={0}
        max={MAX_QTY}
        onChange={(qty) => setLineQty(line, qty)}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  lastLine: { minHeight: size.compactButtonHeight },
  hidden: { display: 'none' },
  reviewButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: size.buttonHeight,
    paddingLeft: 15,
    paddingRight: 20,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
