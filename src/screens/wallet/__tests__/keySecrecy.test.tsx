import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { mnemonicToAccount } from 'viem/accounts';

import { createInMemoryApi } from '../../../../dev/api/createInMemoryApi';
import {
  createSigningStep,
  createWalletSend,
} from '../../../../dev/api/records/wallet';
import { pressButton } from '../../../../test/support/interactions';
import { renderScreen } from '../../../../test/support/renderScreen';
import {
  completeWalletCreation,
  createWalletOptions,
  readDisplayedWords,
} from '../../../../test/support/wallet';
import { endSession } from '../../../store/sessionThunks';
import { signReviewedTransactions } from '../../../store/signingThunks';
import { RecoveryPhraseScreen } from '../RecoveryPhraseScreen';
import { WalletCreateScreen } from '../WalletCreateScreen';
import { WalletScreen } from '../WalletScreen';

/** Creates a wallet, reveals its phrase and signs a transfer. Records everything that the app sends or stores. */
async function recordWalletUse() {
  const api = createInMemoryApi();
  const adapter = jest.spyOn(api.transport, 'adapter');
  api.transactions.items = [createWalletSend()];
  api.wallet.signingSteps = [createSigningStep()];
  const { store } = await renderScreen(WalletScreen, {
    api,
    screens: {
      WalletCreate: WalletCreateScreen,
      RecoveryPhrase: RecoveryPhraseScreen,
    },
  });
  const states = [];
  store.subscribe(() => states.push(store.getState()));

  await pressButton('Create a wallet');
  const phrase = await completeWalletCreation();
  await pressButton(/Recovery phrase/);
  await pressButton('Show recovery phrase');
  await readDisplayedWords();
  await act(() =>
    store.dispatch(
      signReviewedTransactions(api.profile.user.id, api.transactions.items, {
        promptMessage: 'Confirm',
      }),
    ),
  );
  await store.dispatch((_dispatch, _getState, { flushPersistedState }) =>
    flushPersistedState(),
  );

  const outputs = {
    requests: adapter.mock.calls,
    'Redux state': states,
    AsyncStorage: AsyncStorage.setItem.mock.calls,
  };
  return { phrase, outputs };
}

test.each(['requests', 'Redux state', 'AsyncStorage'])(
  'neither the phrase nor the key appears in %s',
  async (outputName) => {
    const { phrase, outputs } = await recordWalletUse();
    const account = mnemonicToAccount(phrase);
    const json = JSON.stringify(outputs[outputName]).toLowerCase();

    expect(json).toContain(account.address.toLowerCase());
    expect(json).not.toMatch(
      new RegExp(phrase.split(' ').slice(0, 3).join('\\W+')),
    );
    expect(json).not.toContain(
      Buffer.from(account.getHdKey().privateKey).toString('hex'),
    );
  },
);

test('the key survives sign-out', async () => {
  const { keyId, ...options } = await createWalletOptions();
  const { store, services } = await renderScreen(WalletScreen, options);

  await act(() => store.dispatch(endSession('signOut')));

  expect(store.getState().session.status).toBe('signedOut');
  expect(await services.walletSigner.hasKey(keyId)).toBe(true);
});
