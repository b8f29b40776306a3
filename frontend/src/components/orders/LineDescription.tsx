import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Line } from '../../api/types';
import { joinDetails } from '../../domain/formatters';
import { Fill } from '../ui/Row';
import { Text } from '../ui/Text';
import { keepDetailsUnbroken } from '../ui/lineBreaks';

const MAX_SHORT_TEXT_LENGTH = 30;

type LineDetails = Pick<Line, 'options' | 'seat' | 'note'>;

interface LineDescriptionProps {
  name: string;
  line: LineDetails;
  /** A muted last line, such as the reason of a cancellation. */
  remark?: string | false;
  isCancelled?: boolean;
  children?: ReactNode;
}

export function useLineDetails(line: LineDetails): string {
  const { t } = useTranslation();
  const seatLabel = line.seat !== null && t('orders.seat.number', { seat: line.seat });
  return joinDetails([...line.options.map((option) => option.name), seatLabel]);
}

/** A long line needs its row's full width, with the amount or the stepper below it. */
export function isLineLong(
  name: string,
  line: LineDetails & Partial<Pick<Line, 'cancelReason'>>,
): boolean {
  return [name, line.note, line.cancelReason].some(
    (text) => text && text.length > MAX_SHORT_TEXT_LENGTH,
  );
}

export function LineDescription({
  name,
  line,
  remark,
  isCancelled,
  children,
}: LineDescriptionProps): ReactElement {
  const details = useLineDetails(line);
  const color = isCancelled ? 'textMuted' : 'text';
  return (
    <Fill>
      <Text
        preset={isCancelled ? 'body' : 'bodyStrong'}
        color={color}
        style={isCancelled && styles.cancelledName}
      >
        {name}
      </Text>
      {details ? (
        <Text preset="caption" color="textMuted">
          {keepDetailsUnbroken(details)}
        </Text>
      ) : null}
      {line.note ? (
        <Text preset="label" color={color}>
          {line.note}
        </Text>
      ) : null}
      {remark ? (
        <Text preset="caption" color="textMuted">
          {remark}
        </Text>
      ) : null}
      {children}
    </Fill>
  );
}

const styles = StyleSheet.create({ cancelledName: { textDecorationLine: 'line-through' } });
