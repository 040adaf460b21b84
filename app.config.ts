import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'com.portolan.app';
const CAMERA_USAGE =
  'Portolan uses the camera to photograph your ID and to scan payment QR codes.';
const PHOTOS_USAGE =
  'Portolan uses the photo you choose to verify your identity.';
const FACE_ID_USAGE =
  'Portolan uses Face ID to unlock the app and to confirm payments.';

const baseConfig: ExpoConfig = {
  name: 'Portolan',
  slug: 'portolan',
  scheme: 'portolan',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  // Android words its own permission prompts.
  locales: {
    en: {
      ios: {
        NSCameraUsageDescription: CAMERA_USAGE,
        NSPhotoLibraryUsageDescription: PHOTOS_USAGE,
        NSFaceIDUsageDescription: FACE_ID_USAGE,
      },
    },
    de: {
      ios: {
        NSCameraUsageDescription:
          'Portolan nutzt die Kamera, um Ihren Ausweis zu fotografieren und QR-Codes für Zahlungen zu scannen.',
        NSPhotoLibraryUsageDescription:
          'Portolan nutzt das gewählte Foto, um Ihre Identität zu verifizieren.',
        NSFaceIDUsageDescription:
          'Portolan nutzt Face ID, um die App zu entsperren und Zahlungen zu bestätigen.',
      },
    },
    es: {
      ios: {
        NSCameraUsageDescription:
          'Portolan usa la cámara para fotografiar tu documento de identidad y escanear códigos QR de pago.',
        NSPhotoLibraryUsageDescription:
          'Portolan usa la foto que elijas para verificar tu identidad.',
        NSFaceIDUsageDescription:
          'Portolan usa Face ID para desbloquear la app y confirmar pagos.',
      },
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // Cached balances and transactions must not reach cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
    },
    // Libraries and the project template declare these, and the app uses none of them.
    // WRITE_EXTERNAL_STORAGE stays, because the ID photo's camera needs it up to Android 9.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_USAGE,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_USAGE,
        photosPermission: PHOTOS_USAGE,
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_USAGE }],
    [
      'expo-localization',
      // Android would otherwise mirror the English layout on a phone set to Arabic or Hebrew.
      { supportedLocales: ['en', 'de', 'es'], supportsRTL: false },
    ],
    ['expo-secure-store', { faceIDPermission: FACE_ID_USAGE }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: '#F0F0F0',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#1A1A1A' },
      },
    ],
  ],
};

export default function createConfig(): ExpoConfig {
  const apiUrl = process.env.API_URL;
  // Expo sets NODE_ENV to production when it exports or embeds a release bundle.
  if (
    process.env.NODE_ENV === 'production' &&
    !apiUrl?.startsWith('https://')
  ) {
    throw new Error(
      `API_URL=${apiUrl ?? ''} must be an https:// URL in a release build`,
    );
  }
  return { ...baseConfig, extra: { apiUrl } };
}
