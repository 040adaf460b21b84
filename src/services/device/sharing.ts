import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../../types/services';

const OUTPUT_DIRECTORY_NAME = 'shared-files';
/** The cache subdirectories in which Expo's pickers leave ID photos and CSV files. */
const PICKER_DIRECTORY_NAMES = [
  'ImagePicker',
  'ImageManipulator',
  'DocumentPicker',
];

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  // The file outlives the call, because on Android the receiving app reads it after the share sheet closes.
  async shareFile({ name, mimeType, content }) {
    const outputDirectory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME);
    outputDirectory.create({ idempotent: true });
    const file = new File(outputDirectory, name.replace(/[^\w.-]+/g, '-'));
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  deleteCachedFiles() {
    for (const name of [OUTPUT_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) {
        directory.delete();
      }
    }
  },
};
