import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import { PAGE_SIZES, type DocumentExporter } from '../documents';
import { waitForDelay } from '../timers';
import { waitUntilAppIsActive } from './appState';

const DIALOG_OPENING_DELAY_MS = 1000;

export const systemDocumentExporter: DocumentExporter = {
  async printDocument({ html, pageFormat }) {
    try {
      await Print.printAsync({ html, ...PAGE_SIZES[pageFormat] });
    } catch (error) {
      if (isPrintCancellation(error)) return 'cancelled';
      throw error;
    }
    if (Platform.OS === 'ios') return 'printed';

    // Android resolves before its dialog opens. The dialog puts the app in the background.
    await waitForDelay(DIALOG_OPENING_DELAY_MS);
    await waitUntilAppIsActive();
    return 'unknown';
  },

  async sharePdf({ title, html, pageFormat }) {
    const { uri } = await Print.printToFileAsync({ html, ...PAGE_SIZES[pageFormat] });
    const namedFile = new File(Paths.cache, `${title.replace(/[^\p{L}\p{N}]+/gu, '-')}.pdf`);
    await new File(uri).move(namedFile, { overwrite: true });
    await Sharing.shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};

/** iOS rejects when the user closes the print dialog. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}
