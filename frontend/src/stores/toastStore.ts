import { createStore } from 'zustand/vanilla';
import { getErrorMessage } from '../api/errors';

export interface Toast {
  message: string;
  tone: 'success' | 'info' | 'error';
  action?: { label: string; onPress(): void };
}

interface ToastState {
  toast: Toast | null;
  /** The mounted ToastHost components, in mounting order. */
  hostIds: string[];
}

export const toastStore = createStore<ToastState>(() => ({ toast: null, hostIds: [] }));

/** Replaces the current toast. A failure that needs action belongs in a banner instead. */
export function showToast(
  message: string,
  tone: Toast['tone'] = 'success',
  action?: Toast['action'],
): void {
  toastStore.setState({ toast: { message, tone, action } });
}

export function showErrorToast(error: Error): void {
  showToast(getErrorMessage(error), 'error');
}

export function hideToast(): void {
  toastStore.setState({ toast: null });
}

/** Returns the function that unregisters the host. */
export function registerToastHost(hostId: string): () => void {
  toastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    toastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}
