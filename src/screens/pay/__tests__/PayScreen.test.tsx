import { act, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../../test/support/renderScreen';
import { PayScreen } from '../PayScreen';

test.each(['Add supplier', 'Scan invoice', 'Pay many'])(
  'disables "%s" offline',
  async (name) => {
    const { services } = await renderScreen(PayScreen);

    await act(async () => services.network.setConnected(false));

    expect(screen.getByRole('button', { name })).toBeDisabled();
  },
);
