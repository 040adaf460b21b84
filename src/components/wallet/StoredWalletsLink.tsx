import { useTranslation } from '../../hooks/useTranslation';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useListStoredWalletsQuery } from '../../store/api/walletKeys';
import { Button } from '../common';

/** Leads a signed-out user to the recovery phrases on this device. Empty if it holds none. */
export function StoredWalletsLink() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { currentData: storedWallets = [] } = useListStoredWalletsQuery();

  if (storedWallets.length === 0) {
    return null;
  }
  return (
    <Button
      label={t('wallet.stored.link')}
      icon="key-outline"
      variant="text"
      onPress={() => navigation.navigate('StoredWallets')}
    />
  );
}
