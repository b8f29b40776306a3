import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import type { FileTransfer } from '../files';

export const systemFileTransfer: FileTransfer = {
  async pickFile() {
    // No type filter, because Android's file providers disagree on the MIME type of CSV.
    const { assets } = await DocumentPicker.getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    // Expo's fetch uploads a File, and rejects React Native's { uri } form part.
    return asset ? { name: asset.name, content: new File(asset.uri) } : null;
  },

  async shareCsv(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await Sharing.shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  },
};
