import { useLocales } from 'expo-localization';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { selectLocale, type AppLocale } from '../domain/locale';
import type { DeviceSettings } from '../stores/deviceSettingsStore';
import type { ColorScheme } from '../styles/theme';
import { useAppServices } from './services';

export function useDeviceSetting<Name extends keyof DeviceSettings>(
  name: Name,
): [DeviceSettings[Name], (value: DeviceSettings[Name]) => void] {
  const { deviceSettingsStore } = useAppServices();
  const value = useStore(deviceSettingsStore, (settings) => settings[name]);
  return [value, (newValue) => deviceSettingsStore.setState({ [name]: newValue })];
}

export function useSelectedColorScheme(): ColorScheme {
  const [appearance] = useDeviceSetting('appearance');
  const { adapters } = useAppServices();
  useEffect(() => {
    adapters.setSystemColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [adapters, appearance]);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return appearance === 'system' ? systemScheme : appearance;
}

export function useAppLocale(): AppLocale {
  const [languageSetting] = useDeviceSetting('language');
  return selectLocale(languageSetting, useLocales());
}
