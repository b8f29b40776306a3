import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SetupProgressCard } from '../../components/setup/SetupProgressCard';
import { AppScreen } from '../../components/shell/AppScreen';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Thumbnail } from '../../components/ui/Thumbnail';
import { useUpdateRestaurant } from '../../hooks/restaurants';
import { SETUP_STEPS, useSetupProgress, type SetupStep } from '../../hooks/setup';
import type { MemberScreenProps } from '../../navigation/routes';
import { showErrorToast } from '../../stores/toastStore';

const TARGETS_BY_STEP = {
  tables: { icon: 'grid-outline', routeName: 'EditLayout' },
  menu: { icon: 'restaurant-outline', routeName: 'MenuEditor' },
  printer: { icon: 'print-outline', routeName: 'Printer' },
  qrCodes: { icon: 'qr-code-outline', routeName: 'QrCodes' },
  staff: { icon: 'people-outline', routeName: 'Staff' },
} as const;

export function SetupScreen({ navigation }: MemberScreenProps<'Setup'>): ReactElement {
  const { t } = useTranslation();
  const { completedSteps, nextStep } = useSetupProgress();
  const updateRestaurant = useUpdateRestaurant();
  const completedCount = completedSteps.length;
  const openStep = (step: SetupStep): void => navigation.navigate(TARGETS_BY_STEP[step].routeName);

  function dismissChecklist(): void {
    updateRestaurant.mutate(
      { isSetupDismissed: true },
      { onSuccess: () => navigation.goBack(), onError: showErrorToast },
    );
  }

  function renderStep(step: SetupStep): ReactElement {
    const isComplete = completedSteps.includes(step);
    return (
      <ListRow
        key={step}
        leading={
          <Thumbnail
            icon={isComplete ? 'checkmark' : TARGETS_BY_STEP[step].icon}
            tone={isComplete ? 'success' : 'primary'}
          />
        }
        title={t(`settings.setup.steps.${step}.title`)}
        subtitle={
          isComplete ? t('settings.setup.stepDone') : t(`settings.setup.steps.${step}.hint`)
        }
        onPress={() => openStep(step)}
      />
    );
  }

  const dismissalProps = { isLoading: updateRestaurant.isPending, onPress: dismissChecklist };
  const hideButton = (
    <Button
      {...dismissalProps}
      label={t('settings.setup.hide')}
      variant="neutral"
      shape="compact"
    />
  );
  const footer = nextStep ? (
    <Button
      label={t(`settings.setup.steps.${nextStep}.title`)}
      onPress={() => openStep(nextStep)}
    />
  ) : (
    <Button {...dismissalProps} label={t('settings.setup.finish')} />
  );
  return (
    <AppScreen
      title={t('settings.setup.title')}
      subtitle={t('settings.setup.progress', { completedCount, stepCount: SETUP_STEPS.length })}
      footer={footer}
      isScrollable
    >
      <SetupProgressCard completedCount={completedCount} />
      <ListCard>{SETUP_STEPS.map(renderStep)}</ListCard>
      {nextStep && hideButton}
    </AppScreen>
  );
}
