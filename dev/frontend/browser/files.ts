import { getDocumentAsync } from 'expo-document-picker';
import type { FileTransfer } from '../../../frontend/src/adapters/files';

/** Uses the browser's file dialog, and downloads a shared file. */
export const browserFileTransfer: FileTransfer = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    return file ? { name: file.name, content: file } : null;
  },

  async shareCsv(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
  },
};
