import { screen } from '@testing-library/react-native';

import { createInMemoryApi } from '../../../../dev/api/createInMemoryApi';
import {
  createWalletSend,
  RECIPIENT_ADDRESS,
} from '../../../../dev/api/records/wallet';
import { renderScreen } from '../../../../test/support/renderScreen';
import { groupIdentifier } from '../../../utils/identifiers';
import { PaymentStatusScreen } from '../PaymentStatusScreen';

test('an unsigned transfer shows the whole address that the signature will pay', async () => {
  const api = createInMemoryApi();
  const transaction = createWalletSend();
  api.transactions.items = [transaction];

  await renderScreen(PaymentStatusScreen, {
    api,
    params: { transactionId: transaction.id },
  });

  expect(
    await screen.findByText(groupIdentifier(RECIPIENT_ADDRESS)),
  ).toBeOnTheScreen();
});
