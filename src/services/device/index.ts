import type { AppServices } from '../../types/services';
import { clipboard } from './clipboard';
import { DatePicker } from './DatePicker';
import { createDeviceIdentity } from './deviceIdentity';
import { documentPicker } from './documentPicker';
import { haptics } from './haptics';
import { localAuthentication } from './localAuthentication';
import { nativeAppearance } from './nativeAppearance';
import { network } from './network';
import { photoPicker } from './photoPicker';
import { QrScanner } from './QrScanner';
import { screenCapture } from './screenCapture';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

/** The services that the Expo SDK provides. */
export const expoServices = {
  secureStorage,
  deviceIdentity: createDeviceIdentity(secureStorage),
  localAuthentication,
  network,
  sharing,
  photoPicker,
  documentPicker,
  clipboard,
  haptics,
  screenCapture,
  nativeAppearance,
  DatePicker,
  QrScanner,
} satisfies Partial<AppServices>;
