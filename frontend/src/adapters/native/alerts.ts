import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';
import type { AlertAdapters } from '../alerts';
import { playSystemAlert } from './alertSound';
import { addAppStateListener } from './appState';
import { createAndroidForegroundService } from './foregroundService';
import { createSystemNotifier } from './notifier';

const KEEP_AWAKE_TAG = 'calls';

/** Call it once, from the entry point: notify-kit needs its handlers before React renders. */
export function createSystemAlerts(): AlertAdapters {
  return {
    foregroundService: Platform.OS === 'android' ? createAndroidForegroundService() : null,
    notifier: createSystemNotifier(),
    isAppActive: () => AppState.currentState === 'active',
    addActivationListener: (listener) => addAppStateListener('active', listener),
    addDeactivationListener: (listener) => addAppStateListener('background', listener),
    playAlert: playSystemAlert,
    setKeepAwake: (isEnabled) =>
      isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  };
}
