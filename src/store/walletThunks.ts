import type { ConnectRequest, WalletKeyId } from '../services/wallet/types';
import { WalletError } from '../services/wallet/WalletError';
import { api, type WalletResponse } from './api/generated';
import { walletKeysApi } from './api/walletKeys';
import type { AppThunk } from './createAppStore';

/** Shows the new wallet at once, and refetches everything that depends on it. */
function applyWalletChange(response: WalletResponse): AppThunk {
  return (dispatch) => {
    dispatch(api.util.updateQueryData('getWallet', undefined, () => response));
    dispatch(
      api.util.invalidateTags([
        'Accounts',
        'Overview',
        'Profile',
        'Suppliers',
        'Vaults',
      ]),
    );
  };
}

/** Proves to the server that this device holds the stored key. */
export function proveWallet(keyId: WalletKeyId): AppThunk<Promise<void>> {
  return async (
    dispatch,
    _getState,
    { services: { walletSigner, transport } },
  ) => {
    const { address } = keyId;
    const challenge = await dispatch(
      api.endpoints.createWalletChallenge.initiate({
        walletAddressRequest: { address },
      }),
    ).unwrap();

    // A message for another domain would sign its holder in to that site as the user.
    const apiHost = new URL(transport.baseUrl).host;
    if (challenge.domain !== apiHost) {
      throw new WalletError(
        'wallet_domain_mismatch',
        `challenge has domain=${challenge.domain}, expected ${apiHost}`,
      );
    }
    const { signature } = await walletSigner.proveOwnership(keyId, challenge);
    const response = await dispatch(
      api.endpoints.connectWallet.initiate({
        walletProofRequest: { address, signature },
      }),
    ).unwrap();
    dispatch(applyWalletChange(response));
  };
}

/** The key is stored first, so that the server never knows an address whose key could be lost. */
export function connectWallet(
  request: ConnectRequest,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { walletSigner } }) => {
    const address = await walletSigner.connect(request);
    dispatch(walletKeysApi.util.invalidateTags(['WalletKeys']));
    await dispatch(proveWallet({ userId: request.userId, address }));
  };
}

export function watchWallet(address: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const response = await dispatch(
      api.endpoints.watchWallet.initiate({ walletAddressRequest: { address } }),
    ).unwrap();
    dispatch(applyWalletChange(response));
  };
}

/** The key is deleted last, so that it survives a refusal by the server. */
export function removeWallet(
  keyId: WalletKeyId | null,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { walletSigner } }) => {
    await dispatch(api.endpoints.removeWallet.initiate()).unwrap();
    if (keyId) {
      await walletSigner.deleteKey(keyId);
      dispatch(walletKeysApi.util.invalidateTags(['WalletKeys']));
    }
    dispatch(applyWalletChange({ wallet: null }));
  };
}
