import type { ReactElement } from 'react';
import { createThemedStyles, radius, type ColorName } from '../../styles/theme';
import { Text } from '../ui/Text';

const MAX_LARGE_LABEL_LENGTH = 6;

/** The shape has a fixed size, so its text shrinks instead of growing with the font scale. */
export const FITTED_TEXT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.1,
};

interface TableLabelProps {
  label: string;
  color: ColorName;
  /** The table is large enough for larger text, as on a tablet. */
  isSpacious?: boolean;
}

export function TableLabel({ label, color, isSpacious }: TableLabelProps): ReactElement {
  const shortLabelPreset = isSpacious ? 'amount' : 'heading';
  const longLabelPreset = isSpacious ? 'heading' : 'badge';
  return (
    <Text
      preset={label.length > MAX_LARGE_LABEL_LENGTH ? longLabelPreset : shortLabelPreset}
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
