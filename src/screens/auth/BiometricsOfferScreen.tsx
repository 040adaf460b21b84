import { useEffect } from 'react';

import { Button, Notice } from '../../components/common';
import { BrandedScreen } from '../../components/session/BrandedScreen';
import { useBiometricsSetting } from '../../hooks/useBiometricsSetting';
import { useTranslation } from '../../hooks/useTranslation';

interface BiometricsOfferScreenProps {
  onClose(): void;
}

/** Closes by itself on a device without biometrics. */
export function BiometricsOfferScreen({ onClose }: BiometricsOfferScreenProps) {
  const { t } = useTranslation();
  const { hasBiometrics, setBiometricsEnabled, isSaving, errorMessage } =
    useBiometricsSetting();

  useEffect(() => {
    if (hasBiometrics === false) {
      onClose();
    }
  }, [hasBiometrics, onClose]);

  async function enableBiometrics() {
    if (await setBiometricsEnabled(true)) {
      onClose();
    }
  }

  if (!hasBiometrics) {
    return <BrandedScreen title={t('common.appName')} />;
  }
  return (
    <BrandedScreen
      icon="finger-print"
      title={t('auth.biometrics.title')}
      subtitle={t('auth.biometrics.hint')}
      footer={
        <>
          <Button
            label={t('auth.biometrics.enable')}
            isLoading={isSaving}
            onPress={enableBiometrics}
          />
          <Button
            label={t('auth.biometrics.skip')}
            variant="text"
            onPress={onClose}
          />
        </>
      }
    >
      <Notice tone="error" message={errorMessage} />
    </BrandedScreen>
  );
}
