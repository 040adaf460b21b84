import { MenuGroup, MenuRow, Notice, SwitchRow } from '../../components/common';
import { useBiometricsSetting } from '../../hooks/useBiometricsSetting';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOfflineReason } from '../../hooks/useIsOffline';
import { useTranslation } from '../../hooks/useTranslation';
import { useRootNavigation } from '../../navigation/useRootNavigation';

export function SecuritySettings() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const offlineReason = useOfflineReason();
  const { biometricsEnabled, hasPassword } = useCurrentUser();
  const { hasBiometrics, setBiometricsEnabled, errorMessage } =
    useBiometricsSetting();
  const isUnavailable = hasBiometrics === false && !biometricsEnabled;

  return (
    <>
      <MenuGroup title={t('settings.groups.security')}>
        <SwitchRow
          icon="finger-print"
          title={t('settings.biometrics.title')}
          subtitle={t('settings.biometrics.hint')}
          value={biometricsEnabled}
          disabledReason={
            isUnavailable ? t('settings.biometrics.unavailable') : offlineReason
          }
          onChange={setBiometricsEnabled}
        />
        <MenuRow
          icon="key-outline"
          title={t(
            hasPassword ? 'settings.password.change' : 'settings.password.set',
          )}
          onPress={() => navigation.navigate('PasswordChange')}
        />
        <MenuRow
          icon="phone-portrait-outline"
          title={t('settings.devices.title')}
          onPress={() => navigation.navigate('Devices')}
        />
      </MenuGroup>
      <Notice tone="error" message={errorMessage} />
    </>
  );
}
