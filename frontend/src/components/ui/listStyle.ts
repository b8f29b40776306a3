import type { ViewStyle } from 'react-native';
import { spacing } from '../../styles/theme';

/** Gives a virtualized list the padding of a scrollable Screen. */
export const LIST_CONTENT_STYLE: ViewStyle = {
  paddingHorizontal: spacing.lg,
  paddingTop: spacing.md,
};
