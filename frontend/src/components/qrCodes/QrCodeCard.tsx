import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';
import type { QrCode } from '../../api/types';
import { QR_ERROR_CORRECTION_LEVEL } from '../../domain/qrCodes';
import { useIsOnline } from '../../hooks/connection';
import { useMembership } from '../../hooks/services';
import { FITTED_TEXT_PROPS, MAX_REGULAR_FONT_SCALE } from '../../styles/fontScale';
import { createThemedStyles, fixedColors, radius, size, spacing } from '../../styles/theme';
import { Checkmark } from '../ui/Checkmark';
import { Icon } from '../ui/Icon';
import { Logo } from '../ui/Logo';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const CARD_MARGIN_POINTS = 5;
const QR_CODE_SIZE_POINTS = 132;
// Four modules of the smallest code that holds a call link, which is 37 modules wide.
const QUIET_ZONE_SIZE_POINTS = (QR_CODE_SIZE_POINTS * 4) / 37;

interface QrCodeCardProps {
  qrCode: QrCode;
  isSelected: boolean;
  onToggle(): void;
  onReplace(): void;
}

/** Previews a table's printed card. */
export function QrCodeCard({
  qrCode: { label, url },
  isSelected,
  onToggle,
  onReplace,
}: QrCodeCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { restaurant } = useMembership();
  const isOnline = useIsOnline();
  return (
    <View style={[styles.card, isSelected && styles.selectedCard]}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        accessibilityLabel={t('qrCodes.cardLabel', { label })}
        onPress={onToggle}
        style={styles.preview}
      >
        <Row style={styles.header}>
          <View>
            <Logo width={20} />
          </View>
          <Text
            preset="title"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_REGULAR_FONT_SCALE}
            style={styles.restaurantName}
          >
            {restaurant.name}
          </Text>
        </Row>
        <View style={styles.body}>
          <View style={styles.qrCode}>
            <QrCodeSvg
              value={url}
              size={QR_CODE_SIZE_POINTS}
              quietZone={QUIET_ZONE_SIZE_POINTS}
              ecl={QR_ERROR_CORRECTION_LEVEL}
              color={fixedColors.ink}
              backgroundColor={fixedColors.paper}
            />
          </View>
          <Text preset="title" isCentered {...FITTED_TEXT_PROPS}>
            {label}
          </Text>
          <Text
            preset="caption"
            color="textMuted"
            isCentered
            maxFontSizeMultiplier={MAX_REGULAR_FONT_SCALE}
          >
            {t('qrCodes.scanPrompt', { lng: restaurant.language })}
          </Text>
        </View>
        <Row style={styles.controls}>
          <Checkmark isChecked={isSelected} />
        </Row>
      </Touchable>
      <Touchable
        accessibilityLabel={t('qrCodes.replace.actionLabel', { label })}
        unavailableReason={!isOnline && t('common.needsConnection')}
        onPress={onReplace}
        style={styles.replaceButton}
      >
        <Icon name="refresh" size={15} color="textMuted" />
        <Text preset="caption" color="textMuted" maxFontSizeMultiplier={MAX_REGULAR_FONT_SCALE}>
          {t('qrCodes.replace.action')}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    margin: CARD_MARGIN_POINTS,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primary, boxShadow: `0 0 0 2px ${colors.primary}` },
  preview: { flexGrow: 1, borderRadius: radius.card - 1, overflow: 'hidden' },
  header: {
    justifyContent: 'center',
    minHeight: 40,
    paddingHorizontal: spacing.md,
    backgroundColor: fixedColors.brandNavy,
  },
  restaurantName: { flexShrink: 1, fontSize: 13, lineHeight: 15, color: fixedColors.paper },
  body: { flexGrow: 1, padding: 6, paddingBottom: 10 },
  qrCode: {
    alignSelf: 'center',
    marginVertical: spacing.xs,
    borderRadius: radius.small,
    overflow: 'hidden',
  },
  controls: {
    height: size.minTouchTarget,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  // A sibling of the checkbox, because a screen reader cannot reach a nested control.
  replaceButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: size.minTouchTarget,
    paddingHorizontal: spacing.md,
  },
}));
