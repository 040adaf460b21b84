export const device = {
  allowCamera: 'Allow camera',
  openSettings: 'Open phone settings',
  cameraDenied: 'Camera access is off',
  scannerDeniedHint: 'Portolan needs the camera to scan a QR code.',
  cameraFailed: 'The camera didn’t start',
  cameraFailedHint:
    'Close other apps that use the camera, or enter the details yourself.',
  scannerLabel: 'Camera view. Point it at a QR code.',
  authentication: {
    passcode_not_set:
      'Set a screen lock in your phone’s settings first. Portolan uses it to check that it’s you.',
    locked_out:
      'Too many attempts. Lock your phone, unlock it with your passcode and try again.',
    failed: 'Your phone couldn’t confirm that it’s you. Please try again.',
  },
};
