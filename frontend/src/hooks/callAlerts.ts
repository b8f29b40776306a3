import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { describeCall, diffCalls, type OpenCall } from '../domain/calls';
import type { AlertSettings } from '../stores/alertSettingsStore';
import { showErrorToast, showToast } from '../stores/toastStore';
import { raiseAlert } from '../sync/callAlerts';
import { createNotificationPermissionQuery } from '../sync/pushRegistration';
import { useOpenCalls } from './calls';
import { useAppServices, useMemberServices } from './services';

export function useAlertSetting(name: keyof AlertSettings): [boolean, (value: boolean) => void] {
  const { alertSettingsStore } = useMemberServices();
  const value = useStore(alertSettingsStore, (settings) => settings[name]);
  return [value, (newValue) => alertSettingsStore.setState({ [name]: newValue })];
}

export function useAreNotificationsDenied(): boolean {
  return useQuery(createNotificationPermissionQuery(useAppServices())).data === false;
}

export function useIsBatteryOptimized(): boolean {
  const { foregroundService } = useAppServices().adapters.alerts;
  const query = useQuery({
    queryKey: ['batteryOptimization'],
    queryFn: () => foregroundService?.isBatteryOptimized() ?? false,
  });
  return query.data === true;
}

export function useTestAlert(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { alerts } = useAppServices().adapters;
  const notification = { id: 'test', title: t('calls.test.title'), body: t('calls.test.body') };
  return useMutation({
    mutationFn: () => raiseAlert(alerts, [notification]),
    onSuccess: () => showToast(t('calls.test.result'), 'info'),
    onError: showErrorToast,
  });
}

/** Calls `onPress`, which must be stable, for each press on a call, also one that launched the app. */
export function useNotificationPress(onPress: () => void): void {
  const { notifier } = useAppServices().adapters.alerts;
  useEffect(() => {
    void notifier.wasAppLaunchedByPress().then((wasPressed) => wasPressed && onPress());
    return notifier.addPressListener((topic) => topic === 'call' && onPress());
  }, [notifier, onPress]);
}

/** Has the screen reader speak each call that is new, repeated or changed. */
export function useCallAnnouncement(): void {
  const calls = useOpenCalls();
  const previousCalls = useRef<OpenCall[]>([]);
  useEffect(() => {
    const { newCalls, editedCalls } = diffCalls(previousCalls.current, calls);
    previousCalls.current = calls;
    for (const { title, body } of [...newCalls, ...editedCalls].map(describeCall))
      AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
  }, [calls]);
}
