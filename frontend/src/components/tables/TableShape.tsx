import type { ReactElement } from 'react';
import { FITTED_TEXT_PROPS } from '../../styles/fontScale';
import { createThemedStyles, radius, type ColorName } from '../../styles/theme';
import { Text } from '../ui/Text';

// The width of a wide character in the preset `heading`.
const LABEL_CHARACTER_WIDTH_POINTS = 13;

interface TableLabelProps {
  label: string;
  color: ColorName;
  tableWidth: number;
  /** The table is large enough for larger text, as on a tablet. */
  isSpacious?: boolean;
}

export function TableLabel({
  label,
  color,
  tableWidth,
  isSpacious,
}: TableLabelProps): ReactElement {
  const isLabelLong = label.length * LABEL_CHARACTER_WIDTH_POINTS > tableWidth;
  const shortLabelPreset = isSpacious ? 'amount' : 'heading';
  const longLabelPreset = isSpacious ? 'heading' : 'badge';
  return (
    <Text
      preset={isLabelLong ? longLabelPreset : shortLabelPreset}
      color={color}
      {...FITTED_TEXT_PROPS}
    >
      {label}
    </Text>
  );
}

/** Has one style for each shape and each display status, to combine with `table`. */
export const useTableShapeStyles = createThemedStyles((colors) => ({
  table: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 2 },
  square: { borderRadius: radius.card },
  round: { borderRadius: radius.pill },
  free: { borderWidth: 1, borderColor: colors.freeBorder, backgroundColor: colors.free },
  occupied: { backgroundColor: colors.occupied },
  checkPrinted: { backgroundColor: colors.checkPrinted },
  openCall: { backgroundColor: colors.openCall },
}));
