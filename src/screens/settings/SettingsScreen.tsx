import Constants from 'expo-constants';

import { SecurityHoldNotice } from '../../components/account/SecurityHoldNotice';
import { AppText, MenuGroup, MenuRow, Screen } from '../../components/common';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { DisplaySettings } from './DisplaySettings';
import { SecuritySettings } from './SecuritySettings';
import { SignOutRow } from './SignOutRow';

const APP_VERSION = Constants.expoConfig?.version ?? '';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useRootNavigation();
  const { deletionRequestedAt } = useCurrentUser();

  return (
    <Screen title={t('menu.settings')}>
      <SecurityHoldNotice />
      <MenuGroup title={t('settings.groups.account')}>
        <MenuRow
          icon="person-outline"
          title={t('settings.profile.title')}
          onPress={() => navigation.navigate('Profile')}
        />
        <MenuRow
          icon="speedometer-outline"
          title={t('menu.capabilities')}
          onPress={() => navigation.navigate('Capabilities')}
        />
        <MenuRow
          icon="information-circle-outline"
          title={t('legal.title')}
          onPress={() => navigation.navigate('Legal')}
        />
      </MenuGroup>
      <DisplaySettings />
      <SecuritySettings />
      <MenuGroup>
        <SignOutRow />
        <MenuRow
          isDestructive
          icon="trash-outline"
          title={t('settings.deletion.title')}
          subtitle={
            deletionRequestedAt &&
            t('settings.deletion.requested', {
              date: formatDate(deletionRequestedAt),
            })
          }
          onPress={() => navigation.navigate('DataDeletion')}
        />
      </MenuGroup>
      <AppText variant="bodySmall" tone="textSecondary" align="center">
        {t('settings.version', { version: APP_VERSION })}
      </AppText>
    </Screen>
  );
}
