import type { Translations } from '../en';

export const device: Translations['device'] = {
  allowCamera: 'Kamera erlauben',
  openSettings: 'Einstellungen öffnen',
  cameraDenied: 'Kein Kamerazugriff',
  scannerDeniedHint:
    'Portolan braucht die Kamera, um einen QR-Code zu scannen.',
  cameraFailed: 'Die Kamera startet nicht',
  cameraFailedHint:
    'Schließen Sie andere Apps, die die Kamera nutzen, oder geben Sie die Daten selbst ein.',
  scannerLabel: 'Kamerabild. Richten Sie die Kamera auf einen QR-Code.',
  authentication: {
    passcode_not_set:
      'Richten Sie zuerst in den Geräteeinstellungen eine Bildschirmsperre ein. Portolan prüft damit, dass Sie es sind.',
    locked_out:
      'Zu viele Versuche. Sperren Sie Ihr Gerät, entsperren Sie es mit dem Gerätecode und versuchen Sie es erneut.',
    failed:
      'Ihr Gerät konnte nicht bestätigen, dass Sie es sind. Bitte versuchen Sie es erneut.',
  },
};
