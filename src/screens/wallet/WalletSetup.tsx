import {
  EmptyState,
  MenuGroup,
  MenuRow,
  Notice,
} from '../../components/common';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTranslation } from '../../hooks/useTranslation';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useAppDispatch } from '../../store/hooks';
import { proveWallet } from '../../store/walletThunks';
import { shortenAddress } from '../../utils/identifiers';
import { useStoredKeyIds } from './useStoredKeyIds';

export function WalletSetup() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const storedKeyIds = useStoredKeyIds();
  const { runAction, errorMessage } = useAsyncAction();

  return (
    <>
      <EmptyState
        icon="wallet-outline"
        title={t('wallet.setup.title')}
        hint={t('wallet.setup.hint')}
        action={{
          label: t('wallet.setup.create'),
          onPress: () => navigation.navigate('WalletCreate'),
        }}
      />
      <Notice tone="error" message={errorMessage} />
      <MenuGroup>
        {storedKeyIds.map((keyId) => (
          <MenuRow
            key={keyId.address}
            icon="phone-portrait-outline"
            title={t('wallet.setup.reconnect')}
            subtitle={shortenAddress(keyId.address)}
            onPress={() => runAction(() => dispatch(proveWallet(keyId)))}
          />
        ))}
        <MenuRow
          icon="download-outline"
          title={t('wallet.setup.import')}
          subtitle={t('wallet.setup.importHint')}
          onPress={() => navigation.navigate('WalletImport')}
        />
        <MenuRow
          icon="eye-outline"
          title={t('wallet.setup.watch')}
          subtitle={t('wallet.setup.watchHint')}
          onPress={() => navigation.navigate('WalletWatch')}
        />
      </MenuGroup>
    </>
  );
}
