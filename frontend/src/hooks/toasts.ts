import { useEffect } from 'react';
import { useStore } from 'zustand';
import { playHaptic } from '../adapters/haptics';
import { hideToast, toastStore } from '../stores/toastStore';
import { useAnnouncement } from './accessibility';

const DURATIONS_MS_BY_TONE = { success: 2500, info: 5000, error: 5000 };

/** Announces each toast and hides it after its duration. The app calls this hook once. */
export function useToastLifecycle(): void {
  const toast = useStore(toastStore, (state) => state.toast);
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return undefined;
    if (toast.tone === 'error') playHaptic('failure');
    const timer = setTimeout(hideToast, DURATIONS_MS_BY_TONE[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);
}
