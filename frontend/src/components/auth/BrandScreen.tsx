import { useId, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { FITTED_TEXT_PROPS } from '../../styles/fontScale';
import {
  ColorSchemeContext,
  createThemedStyles,
  fixedColors,
  radius,
  size,
  spacing,
} from '../../styles/theme';
import { FormScrollView } from '../ui/FormScrollView';
import { IconButton } from '../ui/IconButton';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';
import { ToastHost } from '../ui/ToastHost';

// Below this height, as with the keyboard open, the logo is hidden so that the text fits.
const MIN_HERO_HEIGHT_WITH_LOGO_POINTS = 260;
// A title and a message of three lines.
const HERO_TEXT_HEIGHT_POINTS = 120;

interface BrandScreenProps {
  /** Omit it to show the app's wordmark. */
  title?: string;
  message: string;
  onBack?(): void;
  /** The form, in a panel that stays above the keyboard. */
  children: ReactNode;
}

/** The frame of the screens that come before the Table Map. */
export function BrandScreen({ title, message, onBack, children }: BrandScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const [heroHeight, setHeroHeight] = useState(MIN_HERO_HEIGHT_WITH_LOGO_POINTS);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <BrandBackdrop />
      <View
        style={[
          styles.hero,
          { marginTop: insets.top, minHeight: HERO_TEXT_HEIGHT_POINTS * fontScale },
        ]}
        onLayout={(event) => setHeroHeight(event.nativeEvent.layout.height)}
      >
        {/* The backdrop is the light scheme's header color in both schemes. */}
        <ColorSchemeContext value="light">
          {heroHeight >= MIN_HERO_HEIGHT_WITH_LOGO_POINTS && <Logo width={104} />}
          <Text
            preset={title ? 'display' : 'wordmark'}
            color="onHeader"
            role="heading"
            isCentered
            {...FITTED_TEXT_PROPS}
            style={styles.title}
          >
            {title ?? t('common.appName')}
          </Text>
          <Text color="onHeaderMuted" isCentered style={styles.message}>
            {message}
          </Text>
          {onBack && (
            <View style={styles.backButton}>
              <IconButton
                icon="chevron-back"
                accessibilityLabel={t('common.back')}
                onPress={onBack}
              />
            </View>
          )}
        </ColorSchemeContext>
        <ToastHost />
      </View>
      <FormScrollView
        style={styles.panel}
        contentContainerStyle={[styles.panelContent, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {children}
      </FormScrollView>
    </KeyboardAvoidingView>
  );
}

function BrandBackdrop(): ReactElement {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="32%" r="70%">
          <Stop offset="0" stopColor={fixedColors.brandGlow} />
          <Stop offset="0.45" stopColor={fixedColors.brandNavy} />
          <Stop offset="1" stopColor={fixedColors.brandNight} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: fixedColors.brandNight },
  hero: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    overflow: 'hidden',
  },
  title: { alignSelf: 'stretch' },
  message: { maxWidth: 300 },
  backButton: { position: 'absolute', top: spacing.sm, left: spacing.lg },
  panel: {
    flexGrow: 0,
    width: '100%',
    maxWidth: size.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  panelContent: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
}));
