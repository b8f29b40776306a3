import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsManager } from '../../hooks/services';
import { useHasLargeText } from '../../styles/fontScale';
import { createThemedStyles, radius, spacing } from '../../styles/theme';
import { AddTableButton } from '../layoutEditor/AddTableButton';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Logo } from '../ui/Logo';
import { Row } from '../ui/Row';
import { BANNER_STACK_HEIGHT_POINTS } from './BannerStack';
import { MapSurface } from './MapSurface';

export function EmptyMap(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isManager = useIsManager();
  // Large text and the manager's buttons need the illustration's height.
  const hasIllustration = !(useHasLargeText() && isManager);
  const illustration = hasIllustration && (
    <Row gap="md">
      <View style={styles.tableOutline} />
      <View style={styles.logoCircle}>
        <Logo width={44} color="primary" />
      </View>
      <View style={styles.tableOutline} />
    </Row>
  );
  return (
    <MapSurface style={[styles.surface, isManager && styles.surfaceAboveBanner]}>
      <EmptyState
        illustration={illustration}
        title={t('tables.empty.title')}
        message={t(isManager ? 'tables.empty.managerMessage' : 'tables.empty.waiterMessage')}
      >
        {isManager && (
          <>
            <AddTableButton
              onAdded={(addedTableId) => navigation.navigate('EditLayout', { addedTableId })}
            />
            <Button
              label={t('tables.batch.title')}
              variant="secondary"
              onPress={() => navigation.navigate('EditLayout', { isAddingSeveral: true })}
            />
          </>
        )}
      </EmptyState>
    </MapSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: { marginVertical: spacing.md },
  surfaceAboveBanner: { marginBottom: BANNER_STACK_HEIGHT_POINTS },
  tableOutline: {
    width: 60,
    height: 60,
    borderRadius: radius.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.freeBorder,
  },
  logoCircle: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primarySoft,
  },
}));
