import type { PickedFile } from '../../types/services';

export function createPickedFile(
  uri: string,
  name: string,
  mimeType: string,
): PickedFile {
  // React Native's FormData streams a local file from this descriptor, which the DOM types do not declare.
  const formValue = { uri, name, type: mimeType } as unknown as Blob;
  return { uri, name, formValue };
}
