import { useStore } from 'zustand';
import { i18n } from '../i18n';
import { isOnline } from '../stores/connectionStore';
import { useAnnouncement } from './accessibility';
import { useHasTimePassed } from './clock';
import { useAppServices } from './services';

export const OFFLINE_NOTICE_DELAY_MS = 3000;

export function useIsOnline(): boolean {
  return useStore(useAppServices().connectionStore, isOnline);
}

/** Becomes true after OFFLINE_NOTICE_DELAY_MS, so that a transient disconnect shows nothing. */
export function useIsOfflineNoticeDue(): boolean {
  const offlineSince = useStore(useAppServices().connectionStore, (state) => state.offlineSince);
  return useHasTimePassed(offlineSince === null ? null : offlineSince + OFFLINE_NOTICE_DELAY_MS);
}

export function useOfflineAnnouncement(): void {
  useAnnouncement(useIsOfflineNoticeDue() ? i18n.t('sync.offline') : undefined);
}
