import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { Image, Linking, StyleSheet, View } from 'react-native';

import { Button, FieldMessage, Icon, Notice } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { radii } from '../../styles/theme';
import type { PhotoPickerResult, PhotoSource } from '../../types/services';
import type { VerificationValues } from './useVerificationForm';

interface IdPhotoFieldProps {
  control: Control<VerificationValues>;
}

export function IdPhotoField({ control }: IdPhotoFieldProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { photoPicker } = useServices();
  const {
    field: { value: photo, onChange },
    fieldState,
  } = useController({
    control,
    name: 'photo',
    rules: { required: t('verification.photo.required') },
  });
  const [status, setStatus] = useState<
    PhotoPickerResult['status'] | 'picking' | 'failed'
  >();

  async function pickPhoto(source: PhotoSource) {
    setStatus('picking');
    try {
      const result = await photoPicker.pickPhoto(source);
      setStatus(result.status);
      if (result.status === 'picked') {
        onChange(result.file);
      }
    } catch {
      setStatus('failed');
    }
  }

  return (
    <>
      <View style={[styles.preview, { backgroundColor: colors.background }]}>
        {photo ? (
          <Image
            alt={t('verification.photo.preview')}
            source={{ uri: photo.uri }}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name="id-card-outline" size={64} tone="textSecondary" />
        )}
      </View>
      <FieldMessage
        errorMessage={
          status === 'failed'
            ? t('fieldErrors.photo_invalid')
            : fieldState.error?.message
        }
      />
      {status === 'permission_denied' && (
        <Notice
          tone="warning"
          title={t('device.cameraDenied')}
          message={t('verification.photo.cameraDenied')}
          action={{
            label: t('device.openSettings'),
            onPress: () => Linking.openSettings(),
          }}
        />
      )}
      <Button
        label={t(
          photo ? 'verification.photo.retake' : 'verification.photo.take',
        )}
        icon="camera-outline"
        variant="secondary"
        isLoading={status === 'picking'}
        onPress={() => pickPhoto('camera')}
      />
      <Button
        label={t('verification.photo.choose')}
        variant="text"
        isDisabled={status === 'picking'}
        onPress={() => pickPhoto('library')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    aspectRatio: 1.8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
    overflow: 'hidden',
  },
});
