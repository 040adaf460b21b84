import type { Translations } from '../en';

export const device: Translations['device'] = {
  allowCamera: 'Permitir cámara',
  openSettings: 'Abrir ajustes',
  cameraDenied: 'Sin acceso a la cámara',
  scannerDeniedHint: 'Portolan necesita la cámara para escanear un código QR.',
  cameraFailed: 'La cámara no se inició',
  cameraFailedHint:
    'Cierra otras apps que usen la cámara o escribe los datos a mano.',
  scannerLabel: 'Vista de la cámara. Apunta a un código QR.',
  authentication: {
    passcode_not_set:
      'Configura primero un bloqueo de pantalla en los ajustes del teléfono. Portolan lo usa para comprobar que eres tú.',
    locked_out:
      'Demasiados intentos. Bloquea el teléfono, desbloquéalo con tu código y vuelve a intentarlo.',
    failed: 'Tu teléfono no pudo confirmar que eres tú. Vuelve a intentarlo.',
  },
};
