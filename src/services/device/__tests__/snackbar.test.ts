import { AccessibilityInfo, Keyboard } from 'react-native';
import { Snackbar } from 'react-native-snackbar';

import { snackbar } from '../snackbar';

jest.mock('react-native-snackbar', () => ({ Snackbar: { show: jest.fn() } }));

test('shows the message', () => {
  snackbar.showMessage('Copied');

  expect(Snackbar.show).toHaveBeenCalledWith(
    expect.objectContaining({ text: 'Copied' }),
  );
});

test('announces the message to VoiceOver', () => {
  snackbar.showMessage('Copied');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Copied',
  );
});

test('closes the iOS keyboard, which would cover the message', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  snackbar.showMessage('Copied');

  expect(dismissKeyboard).toHaveBeenCalled();
});
