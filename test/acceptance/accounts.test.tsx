import { screen, waitFor } from '@testing-library/react-native';

import { groupIdentifier } from '../../src/utils/identifiers';
import { pressButton } from '../support/interactions';
import { createMember } from './support/members';
import { renderAcceptanceApp } from './support/renderAcceptanceApp';
import { sandbox } from './support/stack';

async function openEuroAccount() {
  const member = await createMember();
  const { services } = await renderAcceptanceApp(member);
  await pressButton('Euro');
  return { member, services, account: member.accounts.EUR };
}

test('the account detail shows the IBAN and BIC', async () => {
  const { account } = await openEuroAccount();

  expect(
    await screen.findByText(groupIdentifier(account.iban)),
  ).toBeOnTheScreen();
  expect(screen.getByText(account.bic)).toBeOnTheScreen();
});

test('the IBAN and BIC can be shared', async () => {
  const { account, services } = await openEuroAccount();

  await pressButton('Share details');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(`IBAN: ${account.iban}\nBIC: ${account.bic}`),
  );
});

test('the confirmation letter is shared as a PDF', async () => {
  const { services } = await openEuroAccount();

  await pressButton('Confirmation letter');

  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  const [{ content }] = services.sharing.shareFile.mock.lastCall;
  expect(String.fromCharCode(...content.slice(0, 5))).toBe('%PDF-');
});

test('a deposit appears in the open account without user action', async () => {
  const { account } = await openEuroAccount();

  await sandbox.post('/control/deposits', {
    account: account.iban,
    amount: '125.40',
    senderName: 'Marketplace',
    reference: 'Payout',
  });

  expect(await screen.findByText('+€125.40')).toBeOnTheScreen();
  expect(await screen.findByText('€50,125.40')).toBeOnTheScreen();
});
