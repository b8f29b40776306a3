import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { PAGE_SIZES, type DocumentExporter } from '../documents';

export const systemDocumentExporter: DocumentExporter = {
  async printDocument({ html, pageFormat }) {
    try {
      await Print.printAsync({ html, ...PAGE_SIZES[pageFormat] });
    } catch (error) {
      if (!isPrintCancellation(error)) throw error;
    }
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
