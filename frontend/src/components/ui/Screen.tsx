import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, size, spacing } from '../../styles/theme';
import { FormScrollView } from './FormScrollView';
import { Fill } from './Row';
import { ToastHost } from './ToastHost';
import { OpenSheetContext } from './keyboardContexts';

export interface ScreenProps {
  header?: ReactNode;
  /** Holds the primary action, and stays above the keyboard. */
  footer?: ReactNode;
  /** Puts the children in a padded scroll view. Omit it for a list or a canvas. */
  isScrollable?: boolean;
  /** A screen that another one covers shows no toast. */
  isCovered?: boolean;
  children: ReactNode;
}

/** Owns a screen's insets, keyboard avoidance, scrolling and toast position. */
export function Screen({
  header,
  footer,
  isScrollable,
  isCovered,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const [hasOpenSheet, setHasOpenSheet] = useState(false);
  const content = <OpenSheetContext value={setHasOpenSheet}>{children}</OpenSheetContext>;
  return (
    // The keyboard covers the bottom inset, so the offset subtracts it.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isCovered && !hasOpenSheet}
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {header}
      <Fill style={!footer && { marginBottom: bottomInset }}>
        {isScrollable ? (
          <FormScrollView contentContainerStyle={[styles.column, styles.scrollContent]}>
            {content}
          </FormScrollView>
        ) : (
          content
        )}
        {!isCovered && <ToastHost edge={hasTabBar ? 'top' : 'bottom'} showsAction />}
      </Fill>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    width: '100%',
    maxWidth: size.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  scrollContent: { flexGrow: 1, gap: spacing.lg, paddingVertical: spacing.md },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  footerContent: { gap: 10, paddingVertical: 10 },
}));
