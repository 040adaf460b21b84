import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '../../types/services';
import { createPickedFile } from './pickedFile';

// Document providers and mail apps label CSV files with any of these types.
const CSV_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

export const documentPicker: DocumentPicker = {
  async pickCsvFile() {
    const asset = (
      await getDocumentAsync({
        type: CSV_MIME_TYPES,
        copyToCacheDirectory: true,
      })
    ).assets?.[0];
    return asset
      ? {
          ...createPickedFile(asset.uri, asset.name, 'text/csv'),
          byteCount: asset.size ?? null,
        }
      : null;
  },
};
