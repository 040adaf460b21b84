import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { WalletSigner } from '../services/wallet/types';
import type { Appearance } from '../styles/theme';

export type Unsubscribe = () => void;

/** The keychain or keystore. Keys may contain letters, digits, `.`, `-` and `_`. */
export interface SecureStorage {
  /** Resolves to null if the key is absent, and rejects if the entry exists but is unreadable. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export type AuthenticationResult =
  'success' | 'cancelled' | 'passcode_not_set' | 'locked_out' | 'failed';

export interface LocalAuthentication {
  /** Whether a fingerprint or face is enrolled. */
  hasBiometrics(): Promise<boolean>;
  /** Prompts for biometrics, with the device passcode as the fallback. Never rejects. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}

export interface NetworkMonitor {
  /** Calls listener with the current state, then after every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

interface SharedFile {
  name: string;
  mimeType: string;
  content: Uint8Array | string;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  /** Writes file to the cache directory and opens the share sheet. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes every file that shareFile wrote, and the copies of picked photos and documents. */
  deleteCachedFiles(): void;
}

export interface PickedFile {
  name: string;
  /** A local URI that `Image` can display. */
  uri: string;
  /** The value to pass to `FormData.append`. */
  formValue: Blob;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoPickerResult =
  | { status: 'picked'; file: PickedFile }
  | { status: 'cancelled' }
  | { status: 'permission_denied' };

export interface PhotoPicker {
  /** Returns a JPEG that is resized for upload. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickerResult>;
}

export interface PickedDocument extends PickedFile {
  /** Null if the document provider does not report a size. */
  byteCount: number | null;
}

export interface DocumentPicker {
  /** Resolves to null if the user cancels. */
  pickCsvFile(): Promise<PickedDocument | null>;
}

export interface Snackbar {
  showMessage(text: string): void;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}

export interface Haptics {
  playTap(): void;
  playSuccess(): void;
}

export interface ScreenCapture {
  /** Blocks screenshots and recordings until allowCapture is called with the same key. */
  preventCapture(key: string): Promise<void>;
  allowCapture(key: string): Promise<void>;
  /** Hides the app's content in the app switcher. */
  protectAppSwitcher(): Promise<void>;
}

export interface NativeAppearance {
  /** Applies appearance to the views that the system draws, such as the keyboard and date dialogs. */
  setAppearance(appearance: Appearance): void;
}

export interface DeviceIdentity {
  /** Returns the random, secret ID of this installation. */
  getDeviceId(): Promise<string>;
  getDeviceName(): string;
}

/** The picker opens when it mounts; the parent unmounts it in onSelect and onDismiss. */
export interface DatePickerProps {
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onSelect(date: Date): void;
  onDismiss(): void;
}

/** The scanner requests the camera permission itself and explains a refusal. */
export interface QrScannerProps {
  /** Called once for each run of identical scans. */
  onScan(text: string): void;
  style?: StyleProp<ViewStyle>;
}

export interface SocketHandlers {
  getAccessToken(): string | undefined;
  /** Called after the server refuses or closes the connection, before the next attempt. */
  refreshAccessToken(): Promise<void>;
  onConnect(): void;
  onEvent(name: string, payload: unknown): void;
}

export interface ApiTransport {
  baseUrl: string;
  /** Defaults to the platform's HTTP adapter. */
  adapter?: AxiosAdapter;
  connectSocket(handlers: SocketHandlers): Unsubscribe;
}

/** Everything that the app needs from outside JavaScript. The entry point passes it to `App`. */
export interface AppServices {
  transport: ApiTransport;
  secureStorage: SecureStorage;
  deviceIdentity: DeviceIdentity;
  localAuthentication: LocalAuthentication;
  network: NetworkMonitor;
  sharing: Sharing;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  snackbar: Snackbar;
  clipboard: Clipboard;
  haptics: Haptics;
  screenCapture: ScreenCapture;
  nativeAppearance: NativeAppearance;
  walletSigner: WalletSigner;
  DatePicker: ComponentType<DatePickerProps>;
  QrScanner: ComponentType<QrScannerProps>;
}
