import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { createThemedStyles, radius, size, spacing, useColors } from '../styles/theme';

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, routeIndex) => {
        const {
          title = route.name,
          tabBarIcon,
          tabBarBadge,
          tabBarAccessibilityLabel,
        } = descriptors[route.key]?.options ?? {};
        const focused = state.index === routeIndex;
        const color = focused ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            // iOS has no trait for a tab.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            aria-selected={focused}
            accessibilityLabel={tabBarAccessibilityLabel ?? title}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View style={[styles.iconFrame, focused && styles.focusedIconFrame]}>
              {tabBarIcon?.({ focused, color: colors[color], size: 22 })}
              {tabBarBadge !== undefined && (
                <View style={styles.badge}>
                  <Text preset="badge" color="onOpenCall" allowFontScaling={false}>
                    {tabBarBadge}
                  </Text>
                </View>
              )}
            </View>
            <Text preset="badge" color={color} numberOfLines={1}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, minHeight: size.tabBarHeight, paddingVertical: 6 },
  iconFrame: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    backgroundColor: colors.surface,
  },
  focusedIconFrame: { backgroundColor: colors.primarySoft },
  badge: {
    position: 'absolute',
    top: -4,
    left: 31,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.openCall,
  },
}));
