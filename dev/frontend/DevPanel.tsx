import { useState, type ReactElement, type ReactNode } from 'react';
import { LogBox, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { BottomSheet } from '../../frontend/src/components/ui/BottomSheet';
import { Icon } from '../../frontend/src/components/ui/Icon';
import { SheetContent } from '../../frontend/src/components/ui/SheetContent';
import { Touchable } from '../../frontend/src/components/ui/Touchable';
import {
  ColorSchemeContext,
  createThemedStyles,
  radius,
  spacing,
} from '../../frontend/src/styles/theme';

// The panel is outside App's KeyboardProvider, and has no text field that needs one.
LogBox.ignoreLogs(["Couldn't find real values for `KeyboardContext`"]);

interface DevPanelProps {
  app: ReactElement;
  isVisible: boolean;
  /** The panel's sections. */
  children: ReactNode;
}

/** Renders `app` with a handle at the left edge that opens the dev tools. */
export function DevPanel({ app, isVisible, children }: DevPanelProps): ReactElement {
  const styles = useStyles();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [isOpen, setIsOpen] = useState(false);
  return (
    <SafeAreaProvider>
      {app}
      {isVisible && (
        <Touchable
          accessibilityLabel="Dev panel"
          onPress={() => setIsOpen(true)}
          style={styles.handle}
        >
          <Icon name="build" size={12} color="onAccent" />
        </Touchable>
      )}
      <ColorSchemeContext value={colorScheme}>
        <BottomSheet onClose={() => setIsOpen(false)}>
          {isOpen && <SheetContent title="Dev panel">{children}</SheetContent>}
        </BottomSheet>
      </ColorSchemeContext>
    </SafeAreaProvider>
  );
}

const useStyles = createThemedStyles((colors) => ({
  handle: {
    position: 'absolute',
    top: '40%',
    left: 0,
    width: spacing.lg,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: radius.small,
    borderBottomRightRadius: radius.small,
    backgroundColor: colors.accent,
  },
}));
