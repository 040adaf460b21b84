import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../../types/services';

function getOutputDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  // The file outlives the call, because on Android the receiving app reads it after the share sheet closes.
  async shareFile({ name, mimeType, content }) {
    const outputDirectory = getOutputDirectory();
    outputDirectory.create({ idempotent: true });
    const file = new File(outputDirectory, name.replace(/[^\w.-]+/g, '-'));
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  deleteSharedFiles() {
    const outputDirectory = getOutputDirectory();
    if (outputDirectory.exists) {
      outputDirectory.delete();
    }
  },
};
