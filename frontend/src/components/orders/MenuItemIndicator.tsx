import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radius } from '../../styles/theme';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface MenuItemIndicatorProps {
  draftQty: number;
  isSoldOut: boolean;
  hasRequiredOptions: boolean;
}

/** Shows an item's quantity in the draft, or what a tap on it does. */
export const MenuItemIndicator = memo(function MenuItemIndicator({
  draftQty,
  isSoldOut,
  hasRequiredOptions,
}: MenuItemIndicatorProps): ReactElement {
  const styles = useStyles();
  if (isSoldOut) return <SoldOutBadge />;
  return (
    <View style={[styles.indicator, draftQty > 0 && styles.selectedIndicator]}>
      {draftQty > 0 ? (
        <Text preset="bodyStrong" color="onPrimary" isTabular>
          {draftQty}
        </Text>
      ) : (
        <Icon name={hasRequiredOptions ? 'options-outline' : 'add'} size={22} color="primary" />
      )}
    </View>
  );
});

function SoldOutBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t('orders.problem.soldOut')} tone="danger" />;
}

const useStyles = createThemedStyles((colors) => ({
  indicator: {
    minWidth: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selectedIndicator: { backgroundColor: colors.primary },
}));
