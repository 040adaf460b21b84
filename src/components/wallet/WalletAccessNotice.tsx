import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useTranslation } from '../../hooks/useTranslation';
import { useWalletAccess } from '../../hooks/useWalletAccess';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useAppDispatch } from '../../store/hooks';
import { proveWallet } from '../../store/walletThunks';
import { Notice } from '../common';

/** Explains why this device cannot sign, and offers the remedy. Empty if it can. */
export function WalletAccessNotice() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const { id: userId } = useCurrentUser();
  const { wallet, access, signingBlocker } = useWalletAccess();
  const { runAction, errorMessage } = useAsyncAction();

  if (access === 'ready' || access === 'loading') {
    return null;
  }

  function restoreAccess() {
    if (!wallet) {
      navigation.navigate('Wallet');
    } else if (access === 'unproven') {
      void runAction(() =>
        dispatch(proveWallet({ userId, address: wallet.address })),
      );
    } else {
      navigation.navigate('WalletImport');
    }
  }

  return (
    <>
      <Notice
        tone="warning"
        icon="key-outline"
        message={signingBlocker}
        action={{
          label: t(`wallet.accessAction.${access}`),
          onPress: restoreAccess,
        }}
      />
      <Notice tone="error" message={errorMessage} />
    </>
  );
}
