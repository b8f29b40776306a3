import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, spacing } from '../../styles/theme';
import { FormScrollView } from './FormScrollView';
import { Fill, Row } from './Row';
import { TapGuard } from './TapGuard';
import { Text } from './Text';

const MAX_LARGE_TITLE_LENGTH = 40;

export interface SheetContentProps {
  title: string;
  subtitle?: string;
  /** Sits at the end of the title's row. */
  accessory?: ReactNode;
  /** Holds the buttons, and stays visible while the children scroll. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetContent({
  title,
  subtitle,
  accessory,
  footer,
  children,
}: SheetContentProps): ReactElement {
  const styles = useStyles();
  const isTitleLong = title.length > MAX_LARGE_TITLE_LENGTH;
  const titleText = (
    <Text preset={isTitleLong ? 'compactTitle' : 'title'} role="heading">
      {title}
    </Text>
  );
  return (
    <>
      <View style={styles.heading}>
        {/* A long title takes the full width, above the accessory. */}
        {isTitleLong && titleText}
        <Row gap="md">
          <Fill>
            {!isTitleLong && titleText}
            {subtitle ? (
              <Text preset="caption" color="textMuted">
                {subtitle}
              </Text>
            ) : null}
          </Fill>
          {accessory}
        </Row>
      </View>
      <FormScrollView
        style={styles.body}
        overflowStyle={styles.overflowingBody}
        contentContainerStyle={styles.bodyContent}
      >
        {children}
      </FormScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      <TapGuard />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { paddingHorizontal: spacing.lg, paddingBottom: 5 },
  body: { flexGrow: 0, borderTopWidth: 1, borderBottomWidth: 1, borderColor: 'transparent' },
  overflowingBody: { borderColor: colors.border },
  bodyContent: {
    gap: 14,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: 9 },
}));
