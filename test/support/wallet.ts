import { screen, waitFor } from '@testing-library/react-native';

import { createInMemoryApi } from '../../dev/api/createInMemoryApi';
import { createWallet } from '../../dev/api/records/wallet';
import logins from '../../dev/logins.json';
import type { WalletDetails } from '../../src/store/api/generated';
import { createFakeServices } from './createFakeServices';
import { pressButton, pressControl } from './interactions';

export const { walletPhrase: WALLET_PHRASE, walletAddress: WALLET_ADDRESS } =
  logins;

/** Returns render options for a user whose wallet's key is on the device. */
export async function createWalletOptions(
  overrides: Partial<WalletDetails> = {},
) {
  const api = createInMemoryApi();
  const services = createFakeServices();
  const { id: userId, email } = api.profile.user;
  api.wallet.details = createWallet(overrides);
  await services.walletSigner.connect({ userId, email, phrase: WALLET_PHRASE });
  return { api, services, keyId: { userId, address: WALLET_ADDRESS } };
}

export async function readDisplayedWords(): Promise<string[]> {
  const cells = await screen.findAllByLabelText(/^Word \d+: /);
  return cells.map(({ props }) => props['aria-label'].split(': ')[1]);
}

export function readQuestionPositions(): number[] {
  return screen
    .getAllByText(/^Word \d+$/)
    .map(({ props }) => Number(props.children.split(' ')[1]));
}

/** Goes from the first page of wallet creation to its questions, and returns the words. */
export async function openPhraseQuestions(): Promise<string[]> {
  await pressButton('Show recovery phrase');
  const words = await readDisplayedWords();
  await pressButton('I’ve written them down');
  return words;
}

/** Completes wallet creation from its first page, and returns the phrase. */
export async function completeWalletCreation(): Promise<string> {
  const words = await openPhraseQuestions();
  for (const position of readQuestionPositions()) {
    await pressControl('radio', `Word ${position}: ${words[position - 1]}`);
  }
  await pressButton('Create wallet');
  return words.join(' ');
}

/** Presses a form's button and returns the quote request that it sends. */
export async function submitQuoteRequest(api, buttonName: string) {
  api.handleOnce('createQuote', () => ({ id: 'quote-1' }));
  await pressButton(buttonName);
  await waitFor(() => expect(api.getRequests('createQuote')).toHaveLength(1));
  return api.getRequests('createQuote')[0].quoteRequest;
}
