import type { Page } from 'playwright-core';
import { english, generateMnemonic } from 'viem/accounts';

import { sandbox } from '../../acceptance/support/stack';
import {
  approveAuthentication,
  fillField,
  pressButton,
  signIn,
} from '../../browser/helpers';
import type { CaptureState } from '../capture';
import {
  closeSheet,
  discardForm,
  goBack,
  openMenuItem,
  waitForText,
} from '../interactions';
import { signInNewMember } from '../members';
import { rejectRequests, transformResponses } from '../responses';

const RECIPIENT_ADDRESS = '0x8617E340B3D01FA5F11F306F4090FD50E238070D';

function deleteWalletKeys(page: Page) {
  return page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('secure:wallet.'))
      .forEach((key) => localStorage.removeItem(key)),
  );
}

export async function captureWalletSetup(
  page: Page,
  captureState: CaptureState,
) {
  await signInNewMember(page);
  await openMenuItem(page, 'Wallet');
  await captureState('no-wallet');
  await pressButton(page, /^Import a wallet/);
  await fillField(page, 'Recovery phrase', 'onion top soft gospel');
  await pressButton(page, 'Import wallet');
  await captureState('import-error');
  await discardForm(page);
  await pressButton(page, /^Watch an address/);
  await captureState('watch');
  await goBack(page);

  await pressButton(page, 'Create a wallet');
  await captureState('create');
  await pressButton(page, 'Show recovery phrase');
  await page.getByLabel(/^Word 12: /).waitFor();
  await captureState('phrase');
  const wordLabels = await page
    .getByLabel(/^Word \d+: /)
    .evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel));
  await pressButton(page, 'I’ve written them down');
  await waitForText(page, 'Check your copy');
  const correctOptions = page.getByRole('radio', {
    name: new RegExp(`^(${wordLabels.join('|')})$`),
  });
  for (const option of await correctOptions.all()) {
    await option.click();
  }
  await captureState('phrase-check');
  await pressButton(page, 'Create wallet');
  await waitForText(page, 'Nothing here yet');
  await captureState('empty-wallet');
  await goBack(page);

  await pressButton(page, 'Vaults');
  await pressButton(page, /Harbor USDC/);
  await captureState('vault-without-position');
  await pressButton(page, 'Deposit');
  await captureState('vault-risks');
  await closeSheet(page);
  await goBack(page);
  await goBack(page);

  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
  await waitForText(page, 'Wallet recovery phrase');
  await captureState('welcome-with-wallet');
  await pressButton(page, 'Wallet recovery phrase');
  await captureState('stored-wallets');
}

export async function captureWallet(page: Page, captureState: CaptureState) {
  await signIn(page);
  await openMenuItem(page, 'Wallet');
  await captureState('wallet');
  await captureState('wallet-end', { isScrolledToEnd: true });
  await pressButton(page, 'Remove wallet');
  await captureState('remove-sheet');
  await closeSheet(page);
  await pressButton(page, /^Recovery phrase/);
  await captureState('phrase-hidden');
  await pressButton(page, 'Show recovery phrase');
  await approveAuthentication(page);
  await captureState('phrase-shown');
  await goBack(page);

  await pressButton(page, 'Send');
  await fillField(page, 'Recipient address', RECIPIENT_ADDRESS);
  await fillField(page, 'Amount', '25');
  await captureState('send');
  await pressButton(page, 'Review');
  await waitForText(page, 'Review transfer');
  await captureState('send-review');
}

export async function captureSigning(page: Page, captureState: CaptureState) {
  const { http } = await signInNewMember(page);
  await openMenuItem(page, 'Wallet');
  await pressButton(page, /^Import a wallet/);
  await fillField(page, 'Recovery phrase', generateMnemonic(english));
  await pressButton(page, 'Import wallet');
  await waitForText(page, 'Nothing here yet');
  const { address } = (await http.get('/wallet')).data.wallet;
  await sandbox.post('/control/faucet', {
    address,
    asset: 'ETH:base',
    amount: '0.05',
  });
  await sandbox.post('/control/faucet', {
    address,
    asset: 'USDC:base',
    amount: '987654321.123456',
  });
  await waitForText(page, '987,654,321.12');
  await captureState('large-balance');

  await pressButton(page, 'Send');
  await fillField(page, 'Recipient address', RECIPIENT_ADDRESS);
  await fillField(page, 'Amount', '12345.678901');
  await pressButton(page, 'Review');
  await rejectRequests(page, /\/signed$/, 409, 'nonce_conflict');
  await pressButton(page, 'Confirm');
  await approveAuthentication(page);
  await waitForText(page, 'Sign now');
  await captureState('awaiting-signature');
  await pressButton(page, 'Cancel transaction');
  await pressButton(page, 'Yes, cancel it');
  await waitForText(page, 'Nothing was sent');
  await captureState('cancelled');

  await deleteWalletKeys(page);
  await page.reload();
  await openMenuItem(page, 'Wallet');
  await waitForText(page, 'Restore wallet');
  await captureState('key-missing');
  await pressButton(page, 'Restore wallet');
  await captureState('restore');
}

export async function captureVaults(page: Page, captureState: CaptureState) {
  await signIn(page);
  await openMenuItem(page, 'Vaults');
  await captureState('list');
  await pressButton(page, /Harbor USDC/);
  await captureState('vault');
  await captureState('vault-end', { isScrolledToEnd: true });
  await pressButton(page, 'Withdraw');
  await captureState('withdraw');
  await goBack(page);
  await pressButton(page, 'Deposit');
  await fillField(page, 'Amount to deposit', '100');
  await captureState('deposit');
  await pressButton(page, 'Review');
  await waitForText(page, 'Review deposit');
  await captureState('deposit-review');

  // The seeded position has too few transactions for "See all".
  await transformResponses(page, /^\/transactions$/, (body) => ({
    ...body,
    items: body.items.flatMap((item) => [
      item,
      { ...item, id: `${item.id}-copy` },
    ]),
  }));
  await page.reload();
  await pressButton(page, /Harbor USDC/);
  await pressButton(page, 'See all');
  await captureState('activity');
}
