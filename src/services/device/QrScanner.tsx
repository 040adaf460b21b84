import {
  type BarcodeScanningResult,
  CameraView,
  useCameraPermissions,
} from 'expo-camera';
import { useRef, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/common';
import { useAppStateListener } from '../../hooks/useAppStateListener';
import { useTranslation } from '../../hooks/useTranslation';
import { radii } from '../../styles/theme';
import type { QrScannerProps } from '../../types/services';

export function QrScanner({ onScan, style }: QrScannerProps) {
  const { t } = useTranslation();
  const [permission, requestPermission, reloadPermission] =
    useCameraPermissions({ request: true });
  const [hasMountError, setHasMountError] = useState(false);
  const lastScannedText = useRef<string>(undefined);

  // The user may have granted the permission in the system settings.
  useAppStateListener((state) => {
    if (state === 'active') {
      void reloadPermission();
    }
  });

  // The camera reports a code on every frame in which it is visible.
  function handleScan({ data }: BarcodeScanningResult) {
    if (data !== lastScannedText.current) {
      lastScannedText.current = data;
      onScan(data);
    }
  }

  if (hasMountError) {
    return (
      <EmptyState
        icon="camera-outline"
        title={t('device.cameraFailed')}
        hint={t('device.cameraFailedHint')}
      />
    );
  }
  if (permission && !permission.granted) {
    const action = permission.canAskAgain
      ? { label: t('device.allowCamera'), onPress: requestPermission }
      : {
          label: t('device.openSettings'),
          onPress: () => Linking.openSettings(),
        };
    return (
      <EmptyState
        icon="camera-outline"
        title={t('device.cameraDenied')}
        hint={t('device.scannerDeniedHint')}
        action={action}
      />
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('device.scannerLabel')}
      style={[styles.frame, style]}
    >
      {permission && (
        <CameraView
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={handleScan}
          onMountError={() => setHasMountError(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 280, borderRadius: radii.card, overflow: 'hidden' },
});
