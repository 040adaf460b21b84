import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { pressButton } from '../../../../test/support/interactions';
import { AppThemeProvider } from '../../../context/AppThemeProvider';
import { ErrorBoundary } from '../ErrorBoundary';

it('renders its children again on retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const Child = jest.fn(() => {
    throw new Error('render failed');
  });
  render(
    <AppThemeProvider appearance="light">
      <ErrorBoundary>
        <Child />
      </ErrorBoundary>
    </AppThemeProvider>,
  );
  Child.mockImplementation(() => <Text>Recovered</Text>);

  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
