import { playSystemAlert } from '../../../frontend/src/adapters/native/alertSound';

export async function playBrowserAlert(): Promise<void> {
  // A browser rejects playback until the user has interacted with the page.
  if (navigator.userActivation.hasBeenActive) await playSystemAlert();
}
