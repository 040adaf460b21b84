import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from '../photoPicker';

const mockResize = jest.fn();

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: async () => ({
        saveAsync: async ({ format }) => ({ uri: `file:///output.${format}` }),
      }),
    }),
  },
}));

function mockLibraryPhoto(width, height) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///id.heic', width, height }],
  });
}

test('reports a denied camera permission without opening the camera', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: false,
  });

  expect(await photoPicker.pickPhoto('camera')).toEqual({
    status: 'permission_denied',
  });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('reports a cancelled picker', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: true,
    assets: null,
  });

  expect(await photoPicker.pickPhoto('library')).toEqual({
    status: 'cancelled',
  });
});

test.each([
  [4032, 3024, [[{ width: 1600 }]]],
  [3024, 4032, [[{ height: 1600 }]]],
  [1200, 800, []],
])(
  'limits the longer edge of a %d by %d photo',
  async (width, height, expectedCalls) => {
    mockLibraryPhoto(width, height);

    await photoPicker.pickPhoto('library');

    expect(mockResize.mock.calls).toEqual(expectedCalls);
  },
);

test('returns a HEIC photo as a JPEG descriptor for FormData', async () => {
  mockLibraryPhoto(1200, 800);

  const { file } = await photoPicker.pickPhoto('library');

  expect(file.formValue).toEqual({
    uri: 'file:///output.jpeg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
