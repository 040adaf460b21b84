import { screen } from '@testing-library/react-native';

import {
  createAsset,
  createWalletAccount,
} from '../../../../dev/api/records/accounts';
import {
  changeAppState,
  pressButton,
  pressControl,
} from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import { renderScreen } from '../../../../test/support/renderScreen';
import {
  createWalletOptions,
  readDisplayedWords,
  WALLET_PHRASE,
} from '../../../../test/support/wallet';
import { RecoveryPhraseScreen } from '../RecoveryPhraseScreen';
import { WalletScreen } from '../WalletScreen';

let options;

beforeEach(async () => {
  options = await createWalletOptions();
});

function renderWallet() {
  return renderScreen(WalletScreen, {
    ...options,
    screens: { RecoveryPhrase: RecoveryPhraseScreen },
  });
}

test('lists only the networks on which the wallet holds an asset', async () => {
  options.api.wallet.details.assets.push(
    createWalletAccount({ asset: createAsset('ETH:ethereum'), balance: '0' }),
  );

  await renderWallet();

  expect(
    await screen.findByRole('heading', { name: 'Base' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Ethereum' })).toBeNull();
});

describe('the recovery phrase', () => {
  async function revealPhrase() {
    await renderWallet();
    await pressButton(/Recovery phrase/);
    await pressButton('Show recovery phrase');
  }

  test('appears while the wallet cannot be loaded', async () => {
    options.api.setHandler('getWallet', () =>
      Promise.reject(new Error('connection reset')),
    );

    await revealPhrase();

    expect(await readDisplayedWords()).toEqual(WALLET_PHRASE.split(' '));
  });

  test('appears while signed out and offline', async () => {
    options.api.isReachable = false;
    await renderApp({ ...options, isSignedIn: false });

    await pressButton('Wallet recovery phrase');
    await pressButton(/mara@example.com/);
    await pressButton('Show recovery phrase');

    expect(await readDisplayedWords()).toEqual(WALLET_PHRASE.split(' '));
  });

  test('appears on a phone that cannot block screen capture', async () => {
    options.services.screenCapture.preventCapture.mockRejectedValue(
      new Error('secure canvas is unavailable'),
    );

    await revealPhrase();

    expect(await readDisplayedWords()).toEqual(WALLET_PHRASE.split(' '));
  });

  test('stays hidden on a phone without a passcode', async () => {
    options.services.localAuthentication.authenticate.mockResolvedValue(
      'passcode_not_set',
    );

    await revealPhrase();

    await screen.findByText(/Set a screen lock/);
    expect(screen.queryByLabelText(/^Word 1: /)).toBeNull();
  });

  test('is hidden when the app moves to the background', async () => {
    await revealPhrase();
    await readDisplayedWords();

    await changeAppState('background');

    expect(screen.queryByLabelText(/^Word 1: /)).toBeNull();
  });
});

describe('removing the wallet', () => {
  async function confirmRemoval() {
    await renderWallet();
    await pressButton('Remove wallet');
    await pressControl('checkbox', 'I have my recovery phrase written down');
    await pressButton('Remove');
  }

  test('deletes the key', async () => {
    await confirmRemoval();

    await screen.findByText('No wallet connected');
    expect(await options.services.walletSigner.hasKey(options.keyId)).toBe(
      false,
    );
  });

  test('needs the backup confirmation', async () => {
    await renderWallet();
    await pressButton('Remove wallet');
    await screen.findByText(/lost for good/);

    await pressButton('Remove');

    await screen.findByText('Tick this box to continue.');
    expect(options.api.getRequests('removeWallet')).toEqual([]);
  });

  test('needs authentication', async () => {
    options.services.localAuthentication.authenticate.mockResolvedValue(
      'failed',
    );

    await confirmRemoval();

    await screen.findByText(/couldn’t confirm that it’s you/);
    expect(options.api.getRequests('removeWallet')).toEqual([]);
  });

  test('keeps the key if the server refuses', async () => {
    options.api.failOnce('removeWallet', 429, 'rate_limited');

    await confirmRemoval();

    await screen.findByText(/Too many attempts/);
    expect(await options.services.walletSigner.hasKey(options.keyId)).toBe(
      true,
    );
  });
});
