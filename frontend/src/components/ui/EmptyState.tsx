import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Thumbnail } from './Thumbnail';

interface EmptyStateProps {
  icon?: IconName;
  /** Replaces the circle of `icon`. */
  illustration?: ReactNode;
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={styles.container}
    >
      {icon ? <Thumbnail icon={icon} size={80} isRound /> : illustration}
      <View style={styles.texts}>
        <Text preset="title" role="heading" isCentered>
          {title}
        </Text>
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: spacing.xl,
  },
  texts: { gap: spacing.sm, maxWidth: 320 },
  actions: { gap: spacing.sm, minWidth: 230, maxWidth: '100%' },
});
