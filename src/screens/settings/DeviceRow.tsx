import { useState } from 'react';

import {
  AppText,
  Badge,
  ConfirmationSheet,
  IconBadge,
  ListRow,
  MENU_ICON_SIZE,
} from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useDeviceConfirmation } from '../../hooks/useDeviceConfirmation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import {
  type DeviceResponse,
  useRevokeDeviceMutation,
} from '../../store/api/generated';
import { joinDetails } from '../../utils/text';

interface DeviceRowProps {
  device: DeviceResponse;
}

/** Pressing the row of another device offers to sign it out. */
export function DeviceRow({ device }: DeviceRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatElapsedTime } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { snackbar } = useServices();
  const confirmCurrentDevice = useDeviceConfirmation();
  const [revokeDevice, { error, isLoading }] = useRevokeDeviceMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = device.name ?? t('settings.devices.unnamed');

  async function openConfirmation() {
    setIsConfirming(await confirmCurrentDevice());
  }

  async function signOutDevice() {
    const result = await revokeDevice({ deviceId: device.id });
    if (!result.error) {
      setIsConfirming(false);
      snackbar.showMessage(t('settings.devices.signedOut', { name }));
    }
  }

  return (
    <>
      <ListRow
        title={name}
        subtitle={joinDetails(
          t('settings.devices.lastActive', {
            time: formatElapsedTime(
              device.isCurrent ? new Date() : device.lastActiveAt,
            ),
          }),
          !device.isVerified && t('settings.devices.unconfirmed'),
        )}
        leading={
          <IconBadge
            icon="phone-portrait-outline"
            variant="tile"
            size={MENU_ICON_SIZE}
          />
        }
        trailing={
          device.isCurrent ? (
            <Badge label={t('settings.devices.current')} tone="success" />
          ) : (
            <AppText variant="titleSmall" tone="error">
              {t('auth.signOut')}
            </AppText>
          )
        }
        onPress={device.isCurrent ? undefined : openConfirmation}
      />
      <ConfirmationSheet
        isDestructive
        isVisible={isConfirming}
        title={t('settings.devices.signOutTitle', { name })}
        message={t('settings.devices.signOutMessage')}
        confirmLabel={t('settings.devices.signOutConfirm')}
        isLoading={isLoading}
        errorMessage={error && getErrorMessage(error)}
        onConfirm={signOutDevice}
        onCancel={() => setIsConfirming(false)}
      >
        <AppText variant="bodySmall" tone="textSecondary">
          {t('settings.devices.firstSignIn', {
            date: formatDate(device.createdAt, 'dateTime'),
          })}
        </AppText>
      </ConfirmationSheet>
    </>
  );
}
