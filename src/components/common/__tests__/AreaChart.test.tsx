import { fireEvent, render, screen } from '@testing-library/react-native';

import { AppThemeProvider } from '../../../context/AppThemeProvider';
import { AreaChart } from '../AreaChart';

const POINTS = [
  { value: 10, valueLabel: '€10.00', label: 'May 1' },
  { value: 30, valueLabel: '€30.00', label: 'May 2' },
  { value: 20, valueLabel: '€20.00', label: 'May 3' },
];

function renderChart() {
  render(
    <AppThemeProvider appearance="light">
      <AreaChart title="Total value" points={POINTS} />
    </AppThemeProvider>,
  );
  const chart = screen.getByRole('img');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  return chart;
}

it('describes its first and last point to screen readers', () => {
  expect(renderChart()).toHaveAccessibleName(
    'Total value: from €10.00 (May 1) to €20.00 (May 3)',
  );
});

it('shows the value nearest to a touch', () => {
  fireEvent(renderChart(), 'responderGrant', {
    nativeEvent: { locationX: 160 },
  });

  expect(screen.getByText('€30.00')).toBeOnTheScreen();
});
