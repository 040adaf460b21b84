import { screen } from '@testing-library/react-native';

import { createInMemoryApi } from '../../../../dev/api/createInMemoryApi';
import {
  createWallet,
  RECIPIENT_ADDRESS,
} from '../../../../dev/api/records/wallet';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../../test/support/interactions';
import { renderScreen } from '../../../../test/support/renderScreen';
import {
  completeWalletCreation,
  openPhraseQuestions,
  readQuestionPositions,
  WALLET_ADDRESS,
  WALLET_PHRASE,
} from '../../../../test/support/wallet';
import { WalletCreateScreen } from '../WalletCreateScreen';
import { WalletImportScreen } from '../WalletImportScreen';
import { WalletScreen } from '../WalletScreen';
import { WalletWatchScreen } from '../WalletWatchScreen';

function renderWallet(wallet = null) {
  const api = createInMemoryApi();
  api.wallet.details = wallet;
  return renderScreen(WalletScreen, {
    api,
    screens: {
      WalletCreate: WalletCreateScreen,
      WalletImport: WalletImportScreen,
      WalletWatch: WalletWatchScreen,
    },
  });
}

function findEnabledSendButton() {
  return screen.findByRole('button', { name: 'Send', disabled: false });
}

describe('creating a wallet', () => {
  test('stores the displayed phrase and connects its address', async () => {
    const { api, services } = await renderWallet();
    await pressButton('Create a wallet');

    const phrase = await completeWalletCreation();

    await findEnabledSendButton();
    const keyId = {
      userId: api.profile.user.id,
      address: api.wallet.details.address,
    };
    expect(
      await services.walletSigner.exportPhrase(keyId, 'Show'),
    ).toMatchObject({ phrase });
  });

  test('shows no word until screen capture is blocked', async () => {
    const { services } = await renderWallet();
    services.screenCapture.preventCapture.mockReturnValue(
      new Promise(() => {}),
    );
    await pressButton('Create a wallet');

    await pressButton('Show recovery phrase');

    await screen.findByText('Write these words down');
    expect(screen.queryByLabelText(/^Word 1: /)).toBeNull();
  });

  test('stores nothing after wrong answers', async () => {
    const { services } = await renderWallet();
    await pressButton('Create a wallet');
    const words = await openPhraseQuestions();

    for (const position of readQuestionPositions()) {
      const wrongWord = words.find(
        (word) =>
          word !== words[position - 1] &&
          screen.queryByLabelText(`Word ${position}: ${word}`),
      );
      await pressControl('radio', `Word ${position}: ${wrongWord}`);
    }
    await pressButton('Create wallet');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /doesn’t match your recovery phrase/,
    );
    expect(await services.walletSigner.listWallets()).toEqual([]);
  });

  test('connects the same address when retried after a failure', async () => {
    const { api } = await renderWallet();
    api.failOnce('connectWallet', 429, 'rate_limited');
    await pressButton('Create a wallet');
    await completeWalletCreation();
    await screen.findByText(/Too many attempts/);

    await pressButton('Create wallet');

    await findEnabledSendButton();
    const [firstRequest, secondRequest] = api.getRequests('connectWallet');
    expect(secondRequest).toEqual(firstRequest);
  });
});

describe('importing a wallet', () => {
  async function importPhrase(text) {
    await pressButton(/Import a wallet/);
    await fillField('Recovery phrase', text);
    await pressButton('Import wallet');
  }

  test('accepts any spacing and case', async () => {
    const { api } = await renderWallet();

    await importPhrase(
      ` ${WALLET_PHRASE.toUpperCase().replaceAll(' ', '\n ')}`,
    );

    await findEnabledSendButton();
    expect(api.wallet.details.address).toBe(WALLET_ADDRESS);
  });

  test('names the position of a misspelled word', async () => {
    await renderWallet();

    await importPhrase(WALLET_PHRASE.replace('gospel', 'gospell'));

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Word 4 isn’t/);
  });

  test('signs no challenge for another domain', async () => {
    const { api } = await renderWallet();
    api.handleOnce('createWalletChallenge', () => ({
      domain: 'exchange.example',
    }));

    await importPhrase(WALLET_PHRASE);

    await screen.findByText(
      /couldn’t confirm that this request is from Portolan/,
    );
    expect(api.getRequests('connectWallet')).toEqual([]);
  });
});

describe('on a phone without the key', () => {
  async function restorePhrase(text) {
    await renderWallet(createWallet({ isProvenOnDevice: false }));
    await pressButton('Restore wallet');
    await fillField('Recovery phrase', text);
    await pressButton('Restore');
  }

  test('the phrase restores sending', async () => {
    await restorePhrase(WALLET_PHRASE);

    expect(await findEnabledSendButton()).toBeOnTheScreen();
  });

  test('the phrase of another wallet is refused', async () => {
    await restorePhrase(`${'abandon '.repeat(11)}about`);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /belongs to another wallet/,
    );
  });
});

test('a watch-only wallet disables Send and says why', async () => {
  await renderWallet();
  await pressButton(/Watch an address/);

  await fillField('Wallet address', RECIPIENT_ADDRESS.toLowerCase());
  await pressButton('Watch address');

  await screen.findByText(/This wallet is watch-only/);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
