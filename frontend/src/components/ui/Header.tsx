import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMeasuredSize } from '../../hooks/layout';
import { createThemedStyles, size, spacing } from '../../styles/theme';
import { IconButton } from './IconButton';
import { Fill, Row } from './Row';
import { Text } from './Text';

// The average for the `title` preset, rounded up.
const TITLE_CHARACTER_WIDTH = 12;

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
  const { fontScale } = useWindowDimensions();
  const { size: titleSize, onLayout } = useMeasuredSize();
  const isTitleLong = title.length * TITLE_CHARACTER_WIDTH * fontScale > titleSize.width;
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row gap="md" style={styles.titleRow}>
        {onBack && (
          <IconButton icon="chevron-back" accessibilityLabel={t('common.back')} onPress={onBack} />
        )}
        <Fill onLayout={onLayout}>
          <Text
            preset={isTitleLong ? 'compactTitle' : 'title'}
            color="onHeader"
            role="heading"
            numberOfLines={isTitleLong ? 2 : 1}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text preset="caption" color="onHeaderMuted" numberOfLines={1}>
              {subtitle}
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
  titleRow: { minHeight: size.headerHeight + spacing.xs, paddingVertical: spacing.xs },
}));
