import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useColors } from '../../styles/theme';
import type { TextPreset } from '../../styles/typography';
import { COLORS_BY_TONE, type Tone } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A longer label goes into the row's title, where it can wrap. */
export const MAX_THUMBNAIL_LABEL_LENGTH = 3;

interface ThumbnailProps {
  icon?: IconName;
  /** A quantity, an initial or a table label, instead of `icon`. */
  text?: string;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

/** The tinted square at the start of a row. */
export function Thumbnail({
  icon,
  text,
  tone = 'primary',
  size = 36,
  isRound,
}: ThumbnailProps): ReactElement {
  const { background, content } = COLORS_BY_TONE[tone];
  const frameStyle = {
    minWidth: size,
    minHeight: size,
    borderRadius: isRound ? radius.pill : size * 0.3,
    backgroundColor: useColors()[background],
  };
  return (
    <View style={[styles.thumbnail, frameStyle]}>
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.54)} color={content} />
      ) : (
        <Text preset={getTextPreset(size)} color={content} numberOfLines={1}>
          {text}
        </Text>
      )}
    </View>
  );
}

function getTextPreset(size: number): TextPreset {
  if (size >= 64) return 'display';
  return size >= 44 ? 'heading' : 'label';
}

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xs },
});
