import { getDocumentAsync } from 'expo-document-picker';

import type {
  DocumentPicker,
  PhotoPicker,
  PickedDocument,
  Sharing,
} from '../../src/types/services';
import { fakeSnackbar } from './fakeSnackbar';

async function pickFile(type: string): Promise<PickedDocument | null> {
  const asset = (await getDocumentAsync({ type })).assets?.[0];
  return asset?.file
    ? {
        name: asset.name,
        uri: asset.uri,
        formValue: asset.file,
        byteCount: asset.file.size,
      }
    : null;
}

export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const file = await pickFile('image/*');
    return file ? { status: 'picked', file } : { status: 'cancelled' };
  },
};

export const browserDocumentPicker: DocumentPicker = {
  pickCsvFile: () => pickFile('*/*'),
};

/** Shows shared text in the snackbar, and saves a shared file as a download. */
export const browserSharing: Sharing = {
  shareText: async (text) => fakeSnackbar.showMessage(`Shared: ${text}`),
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([content.slice()], { type: mimeType }),
    );
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  deleteCachedFiles: () => undefined,
};
