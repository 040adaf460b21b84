import {
  AppText,
  MenuGroup,
  MenuRow,
  QueryContent,
  Screen,
} from '../../components/common';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/types';
import { useListStoredWalletsQuery } from '../../store/api/walletKeys';
import { shortenAddress } from '../../utils/identifiers';

export function StoredWalletsScreen({
  navigation,
}: RootScreenProps<'StoredWallets'>) {
  const { t } = useTranslation();
  const storedWalletsQuery = useListStoredWalletsQuery();

  return (
    <Screen title={t('wallet.stored.title')}>
      <AppText tone="textSecondary">{t('wallet.stored.hint')}</AppText>
      <QueryContent query={storedWalletsQuery}>
        {(storedWallets) => (
          <MenuGroup>
            {storedWallets.map(({ userId, address, email }) => (
              <MenuRow
                key={`${userId}:${address}`}
                icon="key-outline"
                title={shortenAddress(address)}
                subtitle={email}
                onPress={() =>
                  navigation.navigate('RecoveryPhrase', { userId, address })
                }
              />
            ))}
          </MenuGroup>
        )}
      </QueryContent>
    </Screen>
  );
}
