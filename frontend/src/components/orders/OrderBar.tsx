import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { Menu } from '../../api/types';
import { calculateDraftSubtotal, type DraftLine } from '../../domain/drafts';
import { joinLabelParts } from '../../domain/formatters';
import { sumQuantities } from '../../domain/totals';
import { useDraftLines } from '../../hooks/drafts';
import { useFormatters } from '../../hooks/formatters';
import { useOrders } from '../../hooks/outbox';
import { findDraft } from '../../stores/ordersStore';
import { FITTED_TEXT_PROPS } from '../../styles/fontScale';
import { createThemedStyles, radius, size } from '../../styles/theme';
import { CountBadge } from '../ui/Badge';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { LastLineControls } from './LastLineControls';

// In a shorter window, the search results need the last line's height above the keyboard.
const MIN_HEIGHT_FOR_LAST_LINE_WITH_KEYBOARD_POINTS = 740;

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
  const isWindowShort =
    useWindowDimensions().height < MIN_HEIGHT_FOR_LAST_LINE_WITH_KEYBOARD_POINTS;
  const isLastLineHidden = (isKeyboardVisible && isWindowShort) || (!lastLine && !hasTiles);
  const reviewLabel = t('orders.picker.review');
  const count = sumQuantities(lines);
  const subtotal = useFormatters().formatMoney(calculateDraftSubtotal(lines));

  return (
    <>
      <View style={[styles.lastLine, isLastLineHidden && styles.hidden]}>
        <LastLineControls tabId={tabId} line={lastLine} onEditLine={onEditLine} />
        {!lastLine && hasTiles && (
          <Text preset="caption" color="textMuted" isCentered>
            {t('orders.picker.tileHint')}
          </Text>
        )}
      </View>
      <Touchable
        accessibilityLabel={joinLabelParts([
          reviewLabel,
          t('common.itemCount', { count }),
          subtotal,
        ])}
        onPress={onReview}
        style={styles.reviewButton}
      >
        <CountBadge count={count} />
        <Text
          preset="bodyStrong"
          color="onPrimary"
          style={styles.reviewLabel}
          {...FITTED_TEXT_PROPS}
        >
          {reviewLabel}
        </Text>
        <Text preset="bodyStrong" color="onPrimary" isTabular {...FITTED_TEXT_PROPS}>
          {subtotal}
        </Text>
      </Touchable>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  lastLine: { justifyContent: 'center', minHeight: size.compactButtonHeight },
  hidden: { display: 'none' },
  reviewLabel: { flex: 1 },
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
