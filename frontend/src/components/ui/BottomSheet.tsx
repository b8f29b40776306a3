import { useContext, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ANIMATION_DURATION_MS,
  createThemedStyles,
  radius,
  size,
  spacing,
  useColors,
} from '../../styles/theme';
import { DiscardSheet } from './DiscardSheet';
import { Fill } from './Row';
import { TapGuard } from './TapGuard';
import { ToastHost } from './ToastHost';
import { Touchable } from './Touchable';
import { CanFocusContext, OpenSheetContext } from './keyboardContexts';
import { UnsavedInputContext } from './unsavedInput';

const CLOSING_SWIPE_DISTANCE_POINTS = 24;

interface BottomSheetProps {
  onClose(): void;
  /** The sheet is open while it has content, which is a component that renders SheetContent. */
  children: ReactElement | false | null | undefined;
}

/**
 * A screen has one BottomSheet and replaces its content to go from one dialog to the next, because
 * iOS cannot present a modal while it dismisses another.
 */
export function BottomSheet({ onClose, children }: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const windowSize = useWindowDimensions();
  const animationMs = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;
  // Keeps the last content on screen while the sheet slides out.
  const [lastContent, setLastContent] = useState(children);
  if (children && children !== lastContent) setLastContent(children);
  const [unsavedInputIds] = useState(() => new Set<string>());
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isShown, setIsShown] = useState(false);
  const isOpen = Boolean(children);
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) setIsConfirmingDiscard(false);
  }
  const setHasOpenSheet = useContext(OpenSheetContext);
  useEffect(() => {
    if (!isOpen) return undefined;
    setHasOpenSheet(true);
    return () => setHasOpenSheet(false);
  }, [isOpen, setHasOpenSheet]);

  function requestClose(): void {
    if (isConfirmingDiscard) {
      setIsConfirmingDiscard(false);
    } else if (unsavedInputIds.size > 0) {
      void KeyboardController.dismiss();
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  // A number pad has no return key, and a tap that hides it must not discard the form.
  function dismissKeyboardOrSheet(): void {
    if (KeyboardController.isVisible()) void KeyboardController.dismiss();
    else requestClose();
  }

  const swipeDown = Gesture.Pan()
    .activeOffsetY(CLOSING_SWIPE_DISTANCE_POINTS)
    .runOnJS(true)
    .onStart(() => requestClose());

  return (
    <Modal
      isVisible={isOpen}
      onBackButtonPress={requestClose}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      animationInTiming={animationMs}
      animationOutTiming={animationMs}
      backdropTransitionInTiming={animationMs}
      backdropTransitionOutTiming={animationMs}
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent
      deviceWidth={windowSize.width}
      // On Android, the window's height can exclude the system bars that the backdrop covers.
      deviceHeight={Math.max(frame.height, windowSize.height)}
      onModalShow={() => setIsShown(true)}
      onModalHide={() => setIsShown(false)}
      style={styles.modal}
    >
      <GestureHandlerRootView style={[styles.root, !children && styles.closingRoot]}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.root}
        >
          <Fill style={[styles.dismissArea, { marginTop: insets.top }]}>
            <Touchable
              accessibilityLabel={t('common.dismiss')}
              onPress={dismissKeyboardOrSheet}
              style={StyleSheet.absoluteFill}
            />
            {children ? <ToastHost edge="sheet" /> : null}
          </Fill>
          <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.md }]}>
            <GestureDetector gesture={swipeDown}>
              <View collapsable={false} style={styles.handleArea}>
                <View style={styles.handle} />
              </View>
            </GestureDetector>
            {/* The content stays mounted during the confirmation, so that it keeps its input. */}
            <View style={isConfirmingDiscard ? styles.hiddenContent : styles.content}>
              <UnsavedInputContext value={unsavedInputIds}>
                <CanFocusContext value={isShown}>{lastContent}</CanFocusContext>
              </UnsavedInputContext>
            </View>
            {isConfirmingDiscard && (
              <DiscardSheet
                onDiscard={onClose}
                onKeepEditing={() => setIsConfirmingDiscard(false)}
              />
            )}
          </View>
        </KeyboardAvoidingView>
        <TapGuard />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  modal: { margin: 0 },
  root: { flex: 1 },
  closingRoot: { pointerEvents: 'none' },
  // zIndex draws a toast that overflows this area over the sheet.
  dismissArea: { minHeight: size.headerHeight, zIndex: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { flexShrink: 1 },
  hiddenContent: { display: 'none' },
  handleArea: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: 14 },
  handle: { width: 40, height: 4, borderRadius: radius.pill, backgroundColor: colors.freeBorder },
}));
