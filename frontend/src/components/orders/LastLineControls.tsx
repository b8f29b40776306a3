import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DraftLine } from '../../domain/drafts';
import { joinDetails } from '../../domain/formatters';
import { MAX_QTY } from '../../domain/limits';
import { useDraftActions } from '../../hooks/drafts';
import { FITTED_TEXT_PROPS, MAX_REGULAR_FONT_SCALE, useHasLargeText } from '../../styles/fontScale';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Fill, Row } from '../ui/Row';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';

interface LastLineControlsProps {
  tabId: string;
  line: DraftLine | undefined;
  onEditLine(line: DraftLine): void;
}

/** Stays mounted and hidden without a `line`, so that a round's first item shows as fast as the next. */
export function LastLineControls({ tabId, line, onEditLine }: LastLineControlsProps): ReactElement {
  const { t } = useTranslation();
  const { setLineQty } = useDraftActions(tabId);
  const hasLargeText = useHasLargeText();
  const { name = '', qty = 1, seat = null, note = '' } = line ?? {};
  const details = joinDetails([
    seat !== null && t('orders.seat.number', { seat }),
    note && t('orders.picker.hasNote'),
  ]);
  const noteLabel = t('orders.note.action');
  const editLine = (): void => line && onEditLine(line);
  return (
    <Row style={!line && styles.hidden}>
      <Fill>
        <Text preset="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_REGULAR_FONT_SCALE}>
          {name}
        </Text>
        <Text preset="caption" color="textMuted" {...FITTED_TEXT_PROPS}>
          {details || t('orders.picker.justAdded')}
        </Text>
      </Fill>
      {hasLargeText ? (
        <IconButton
          accessibilityLabel={noteLabel}
          icon="create-outline"
          variant="neutral"
          onPress={editLine}
        />
      ) : (
        <Button
          label={noteLabel}
          icon="create-outline"
          variant="secondary"
          shape="compact"
          onPress={editLine}
        />
      )}
      <Stepper
        name={name}
        value={qty}
        min={0}
        max={MAX_QTY}
        onChange={(newQty) => line && setLineQty(line, newQty)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
