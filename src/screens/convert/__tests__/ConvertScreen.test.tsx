import { screen, waitFor } from '@testing-library/react-native';

import { createInMemoryApi } from '../../../../dev/api/createInMemoryApi';
import { createQuote } from '../../../../dev/api/records/payments';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../../test/support/interactions';
import { selectOption } from '../../../../test/support/payments';
import { renderScreen } from '../../../../test/support/renderScreen';
import { ConvertScreen } from '../ConvertScreen';

async function expectReviewedRequest(onNavigate, expectedRequest) {
  await pressButton('Review');
  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('Review', {
      request: { kind: 'conversion', ...expectedRequest },
      quote: expect.anything(),
    }),
  );
}

test('shows an estimate of the other side', async () => {
  const { api } = await renderScreen(ConvertScreen);
  api.payments.quote = createQuote({ to: 'USD', amountOut: '107.68' });

  await fillField('Amount', '100');

  expect(
    await screen.findByLabelText('You get about: $107.68'),
  ).toBeOnTheScreen();
});

test('the user can fix the amount that arrives', async () => {
  const { onNavigate } = await renderScreen(ConvertScreen);

  await pressControl('radio', 'You get');
  await fillField('Amount', '250.25');

  await expectReviewedRequest(onNavigate, {
    from: 'EUR',
    to: 'USD',
    amountOut: '250.25',
  });
});

test('swapping keeps the amount in its currency', async () => {
  const { onNavigate } = await renderScreen(ConvertScreen);
  await fillField('Amount', '250.25');

  await pressButton('Swap currencies');

  await expectReviewedRequest(onNavigate, {
    from: 'USD',
    to: 'EUR',
    amountOut: '250.25',
  });
});

test('choosing the target as the source changes the target', async () => {
  const { onNavigate } = await renderScreen(ConvertScreen);

  await selectOption('From', 'US dollar');
  await fillField('Amount', '250.25');

  await expectReviewedRequest(onNavigate, {
    from: 'USD',
    to: 'EUR',
    amountIn: '250.25',
  });
});

test('opens with a source for the requested target', async () => {
  const { onNavigate } = await renderScreen(ConvertScreen, {
    params: { toAsset: 'EUR' },
  });

  await fillField('Amount', '250.25');

  await expectReviewedRequest(onNavigate, {
    from: 'USD',
    to: 'EUR',
    amountIn: '250.25',
  });
});

test('without a permitted pair, leads to the wallet', async () => {
  const api = createInMemoryApi();
  api.payments.conversionOptions = { items: [], needsWallet: true };
  const { onNavigate } = await renderScreen(ConvertScreen, { api });

  await pressButton('Open wallet');

  expect(onNavigate).toHaveBeenCalledWith('Wallet', undefined);
});
