import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { fillField, pressButton } from '../../../test/support/interactions';
import { openPaymentForm } from '../../../test/support/payments';
import { renderApp } from '../../../test/support/renderApp';

test('opening the next screen of a flow closes the keyboard', async () => {
  await renderApp();
  await openPaymentForm();
  await fillField('Amount', '100');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Review');

  await screen.findByRole('heading', { name: 'Review payment' });
  expect(dismissKeyboard).toHaveBeenCalled();
});
