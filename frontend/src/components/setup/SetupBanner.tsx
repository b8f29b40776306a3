import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SETUP_STEPS, useSetupProgress } from '../../hooks/setup';
import { Banner } from '../ui/Banner';

/** Leads a manager from the Table Map to the checklist. */
export function SetupBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { completedSteps } = useSetupProgress();
  return (
    <Banner
      tone="primary"
      icon="flag-outline"
      hasFixedHeight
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
