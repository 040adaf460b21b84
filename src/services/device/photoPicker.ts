import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker } from '../../types/services';
import { createPickedFile } from './pickedFile';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Re-encodes even a small photo, because the source can be HEIC. */
async function convertToJpeg({
  uri,
  width,
  height,
}: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(
      width >= height
        ? { width: MAX_EDGE_PIXELS }
        : { height: MAX_EDGE_PIXELS },
    );
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  return result.uri;
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system's library picker needs no permission.
    if (
      source === 'camera' &&
      !(await ImagePicker.requestCameraPermissionsAsync()).granted
    ) {
      return { status: 'permission_denied' };
    }
    const launchPicker =
      source === 'camera'
        ? ImagePicker.launchCameraAsync
        : ImagePicker.launchImageLibraryAsync;
    const asset = (await launchPicker({ mediaTypes: ['images'] })).assets?.[0];
    if (!asset) {
      return { status: 'cancelled' };
    }
    return {
      status: 'picked',
      file: createPickedFile(
        await convertToJpeg(asset),
        'photo.jpg',
        'image/jpeg',
      ),
    };
  },
};
