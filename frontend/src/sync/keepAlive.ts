import { i18n } from '../i18n';
import type { AlertSettings } from '../stores/alertSettingsStore';
import type { MemberServices } from './memberServices';
import { createTaskQueue } from './taskQueue';

const SIGNED_OUT_SETTINGS: AlertSettings = {
  isForegroundServiceEnabled: false,
  isKeepAwakeEnabled: false,
};

/** Keeps the system from suspending the app, in the ways that the alert settings enable. */
export function startKeepAlive(services: MemberServices): () => void {
  const { alertSettingsStore, getMembership } = services;
  const { alerts } = services.adapters;
  const enqueueTask = createTaskQueue('keep-alive');

  async function setForegroundService(isEnabled: boolean): Promise<void> {
    if (!isEnabled) {
      await alerts.foregroundService?.stopService();
    } else if (alerts.isAppActive()) {
      await alerts.foregroundService?.startService({
        title: i18n.t('calls.service.title'),
        body: getMembership().restaurant.name,
      });
    }
  }

  function applySettings(settings: AlertSettings): void {
    enqueueTask(() => alerts.setKeepAwake(settings.isKeepAwakeEnabled));
    enqueueTask(() => setForegroundService(settings.isForegroundServiceEnabled));
  }

  applySettings(alertSettingsStore.getState());
  const unsubscribeFromSettings = alertSettingsStore.subscribe(applySettings);
  // Restarts a service that the system has ended, or that could not start in the background.
  const removeActivationListener = alerts.addActivationListener(() =>
    applySettings(alertSettingsStore.getState()),
  );
  return () => {
    unsubscribeFromSettings();
    removeActivationListener();
    applySettings(SIGNED_OUT_SETTINGS);
  };
}
