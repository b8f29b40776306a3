import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { QrCode } from '../../api/types';
import type { QrCodeSelection } from '../../hooks/qrCodeSelection';
import { spacing } from '../../styles/theme';
import { CARD_MARGIN_POINTS, QrCodeCard } from './QrCodeCard';

const MIN_COLUMN_WIDTH_POINTS = 175;

interface QrCodeGridProps {
  selection: QrCodeSelection;
  onReplace(qrCode: QrCode): void;
}

export function QrCodeGrid({ selection, onReplace }: QrCodeGridProps): ReactElement {
  const columnCount = Math.max(
    1,
    Math.floor(useWindowDimensions().width / MIN_COLUMN_WIDTH_POINTS),
  );
  return (
    <FlashList
      // A new key returns the list to its top when the zones change.
      key={selection.zoneIds.join()}
      data={selection.visibleQrCodes}
      numColumns={columnCount}
      keyExtractor={(qrCode) => qrCode.tableId}
      renderItem={({ item: qrCode }) => (
        <QrCodeCard
          qrCode={qrCode}
          isSelected={selection.tableIds.includes(qrCode.tableId)}
          onToggle={() => selection.toggleTable(qrCode.tableId)}
          onReplace={() => onReplace(qrCode)}
        />
      )}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - CARD_MARGIN_POINTS, paddingBottom: spacing.sm },
});
