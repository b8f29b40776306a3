import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMeasuredSize } from '../../hooks/layout';
import { MAX_HEADER_FONT_SCALE } from '../../styles/fontScale';
import { createThemedStyles, size, spacing } from '../../styles/theme';
import { IconButton } from './IconButton';
import { Fill, Row } from './Row';
import { Text } from './Text';
import { keepDetailsUnbroken } from './lineBreaks';

// The average character width of each preset. That of compactTitle is after it has shrunk to fit.
const CHARACTER_WIDTHS_POINTS = { title: 12, compactTitle: 7.6, caption: 7 };
// Fits two lines of compactTitle above a caption, or a title above two lines of compactCaption.
const TEXT_HEIGHT_POINTS = size.headerHeight - spacing.xs;
// Taller text has three lines, and is raised to keep its distance from the gold rule.
const MAX_CENTERED_TEXT_HEIGHT_POINTS = 48;

export interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  actions?: ReactNode;
  /** A second row, such as a SearchField. */
  children?: ReactNode;
}

export function Header({ title, subtitle, onBack, actions, children }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_HEADER_FONT_SCALE);
  const { size: textSize, isMeasured, onLayout } = useMeasuredSize();
  const exceedsLine = (text: string, preset: keyof typeof CHARACTER_WIDTHS_POINTS): boolean =>
    text.length * CHARACTER_WIDTHS_POINTS[preset] * fontScale > textSize.width;
  const isTitleLong = exceedsLine(title, 'title');
  const isSubtitleLong = exceedsLine(subtitle ?? '', 'caption');
  // At most one of the texts wraps, so that the call pill never changes the header's height.
  const isTitleWrapping = exceedsLine(title, 'compactTitle');
  const minHeight = TEXT_HEIGHT_POINTS * fontScale + 2 * spacing.xs;
  const isTextRaised = isMeasured && textSize.height > MAX_CENTERED_TEXT_HEIGHT_POINTS * fontScale;
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row gap="md" style={{ minHeight }}>
        {onBack && (
          <IconButton icon="chevron-back" accessibilityLabel={t('common.back')} onPress={onBack} />
        )}
        <Fill onLayout={onLayout} style={isTextRaised && styles.raisedText}>
          <Text
            preset={isTitleLong ? 'compactTitle' : 'title'}
            color="onHeader"
            role="heading"
            numberOfLines={isTitleWrapping ? 2 : 1}
            adjustsFontSizeToFit={!isTitleWrapping}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              preset={isSubtitleLong ? 'compactCaption' : 'caption'}
              color="onHeaderMuted"
              numberOfLines={isTitleWrapping ? 1 : 2}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {keepDetailsUnbroken(subtitle)}
            </Text>
          ) : null}
        </Fill>
        <Row>{actions}</Row>
      </Row>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 2,
    borderBottomColor: colors.accent,
    backgroundColor: colors.header,
  },
  raisedText: { marginBottom: 6 },
}));
