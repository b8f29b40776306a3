import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, spacing } from '../../styles/theme';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Row';

interface SeatChipsProps {
  guests: number;
  selectedSeat: number | null;
  onSelect(seat: number | null): void;
}

export function SeatChips({ guests, selectedSeat, onSelect }: SeatChipsProps): ReactElement {
  const { t } = useTranslation();
  // A line keeps its seat when the guest count is lowered.
  const seats = Array.from(
    { length: Math.max(guests, selectedSeat ?? 0) },
    (_seat, seatIndex) => seatIndex + 1,
  );
  return (
    <Row isWrapping>
      <View style={styles.anySeat}>
        <Chip
          label={t('orders.seat.anyShort')}
          accessibilityLabel={t('orders.seat.any')}
          isSelected={selectedSeat === null}
          onPress={() => onSelect(null)}
        />
      </View>
      {seats.map((seat) => (
        <Chip
          key={seat}
          label={String(seat)}
          accessibilityLabel={t('orders.seat.number', { seat })}
          isSelected={seat === selectedSeat}
          isRound
          onPress={() => onSelect(seat)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // As wide as two seats, so that the rows of a large party form columns.
  anySeat: { minWidth: 2 * size.chipHeight + spacing.sm },
});
