import { fireEvent, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { Linking } from 'react-native';

import {
  changeAppState,
  pressButton,
} from '../../../../test/support/interactions';
import { renderWithProviders } from '../../../../test/support/renderScreen';
import { QrScanner } from '../QrScanner';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: jest.fn(),
}));

async function renderScanner(permission) {
  const onScan = jest.fn();
  const reloadPermission = jest.fn();
  useCameraPermissions.mockReturnValue([
    permission,
    jest.fn(),
    reloadPermission,
  ]);
  await renderWithProviders(<QrScanner onScan={onScan} />);
  return { onScan, reloadPermission };
}

test('reports a code once while it stays in view', async () => {
  const { onScan } = await renderScanner({ granted: true });

  fireEvent(screen.UNSAFE_getByType('CameraView'), 'barcodeScanned', {
    data: 'BCD',
  });
  fireEvent(screen.UNSAFE_getByType('CameraView'), 'barcodeScanned', {
    data: 'BCD',
  });

  expect(onScan.mock.calls).toEqual([['BCD']]);
});

test('opens the system settings after a permanent refusal', async () => {
  await renderScanner({ granted: false, canAskAgain: false });

  await pressButton('Open phone settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('reads the permission again on return from the background', async () => {
  const { reloadPermission } = await renderScanner({
    granted: false,
    canAskAgain: false,
  });

  await changeAppState('active');

  expect(reloadPermission).toHaveBeenCalled();
});
