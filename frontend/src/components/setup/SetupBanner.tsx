import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsManager, useMembership } from '../../hooks/services';
import { SETUP_STEPS, useSetupProgress } from '../../hooks/setup';
import { MapBanner } from '../tables/MapBanners';

/** Leads a manager from the Table Map to the checklist, until a manager dismisses it. */
export function SetupBanner(): ReactElement | null {
  const isManager = useIsManager();
  const { isSetupDismissed } = useMembership().restaurant;
  return isManager && !isSetupDismissed ? <ProgressBanner /> : null;
}

function ProgressBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { completedSteps } = useSetupProgress();
  return (
    <MapBanner
      tone="primary"
      icon="flag-outline"
      title={t('settings.setup.title')}
      message={t('settings.setup.progress', {
        completedCount: completedSteps.length,
        stepCount: SETUP_STEPS.length,
      })}
      action={{
        label: t('settings.setup.open'),
        accessibilityLabel: t('settings.setup.openLabel'),
        onPress: () => navigation.navigate('Setup'),
      }}
    />
  );
}
