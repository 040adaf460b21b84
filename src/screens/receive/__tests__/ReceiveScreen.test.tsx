import { screen } from '@testing-library/react-native';

import { createInMemoryApi } from '../../../../dev/api/createInMemoryApi';
import { createFiatAccount } from '../../../../dev/api/records/accounts';
import { createWallet } from '../../../../dev/api/records/wallet';
import { pressButton } from '../../../../test/support/interactions';
import { renderScreen } from '../../../../test/support/renderScreen';
import { QrCode } from '../../../components/common';
import { ReceiveScreen } from '../ReceiveScreen';

const SWIFT_ACCOUNT = createFiatAccount({
  currency: 'USD',
  rail: 'SWIFT',
  incomingRails: ['SWIFT'],
  iban: null,
  bic: null,
  accountNumber: '8310007741',
  swift: 'CHASUS33',
});

let api;

beforeEach(() => {
  api = createInMemoryApi();
  api.overview.accounts.push(SWIFT_ACCOUNT);
  api.wallet.details = createWallet();
});

function renderReceive(params?) {
  return renderScreen(ReceiveScreen, { api, params });
}

async function readQrCode() {
  await screen.findByRole('img', { name: /QR code/ });
  return screen.UNSAFE_getByType(QrCode).props.value;
}

describe('bank transfer', () => {
  test('a SEPA account has an EPC QR code', async () => {
    await renderReceive();

    expect(await readQrCode()).toBe(
      'BCD\n002\n1\nSCT\nCOBADEFFXXX\nNordlicht Goods GmbH\nDE89370400440532013000',
    );
  });

  test('shares the details of the selected account', async () => {
    const { services } = await renderReceive();

    await pressButton('USD · SWIFT');
    await pressButton('Share details');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      'Account holder: Nordlicht Goods GmbH\nAccount number: 8310007741\nSWIFT code: CHASUS33\nCurrency: USD',
    );
  });

  test('a SWIFT account states the sender restriction', async () => {
    await renderReceive({ accountId: SWIFT_ACCOUNT.id });

    expect(
      await screen.findByText(/Other SWIFT transfers go back/),
    ).toBeVisible();
  });

  test('a closed account is not offered', async () => {
    api.overview.accounts[0].status = 'closed';

    await renderReceive();

    expect(await screen.findByText('USD · SWIFT')).toBeVisible();
    expect(screen.queryByText('EUR · SEPA')).toBeNull();
  });
});

describe('wallet', () => {
  test('the QR code holds the current address, also if the overview is stale', async () => {
    api.overview.wallet.address = `0x${'1'.repeat(40)}`;

    await renderReceive({ method: 'wallet' });

    expect(await readQrCode()).toBe(api.wallet.details.address);
  });

  test('the warning names the network of the given asset and its supported assets', async () => {
    await renderReceive({ assetId: 'USDC:ethereum' });

    expect(
      await screen.findByText('Use the Ethereum network only'),
    ).toBeVisible();
    expect(screen.getByText(/Supported here: USDC, ETH\./)).toBeVisible();
  });

  test('a watch-only address has a further warning', async () => {
    api.wallet.details = createWallet({
      isWatchOnly: true,
      isProvenOnDevice: false,
    });

    await renderReceive({ method: 'wallet' });

    expect(
      await screen.findByText('This phone can’t spend from this address'),
    ).toBeVisible();
  });

  test('offers the setup if no wallet is connected', async () => {
    api.wallet.details = null;
    const { onNavigate } = await renderReceive({ method: 'wallet' });

    await pressButton('Set up wallet');

    expect(onNavigate).toHaveBeenCalledWith('Wallet', undefined);
  });
});
