import { useServices } from '../../context/ServicesContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useTranslation } from '../../hooks/useTranslation';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useAppDispatch } from '../../store/hooks';
import { connectWallet } from '../../store/walletThunks';

/** Returns a function that stores the key of a phrase, proves it to the server and closes the screen. */
export function useConnectWallet() {
  const { t } = useTranslation();
  const { haptics, snackbar } = useServices();
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const { id: userId, email } = useCurrentUser();

  return async (phrase: string, expectedAddress?: string): Promise<void> => {
    await dispatch(connectWallet({ userId, email, phrase, expectedAddress }));
    haptics.playSuccess();
    snackbar.showMessage(t('wallet.connected'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
