import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderWithProviders } from '../../../../test/support/renderScreen';
import { HeadlineAmount } from '../HeadlineAmount';

const SHORT_AMOUNT = '€82,331.08';
const LONG_AMOUNT = '€98,765,526,008.80';

async function renderAmount(amount: string, width: number) {
  Dimensions.set({ window: { width, height: 844, scale: 1, fontScale: 1 } });
  await renderWithProviders(<HeadlineAmount>{amount}</HeadlineAmount>);
  return screen.findByText(amount);
}

test.each([
  [SHORT_AMOUNT, 320, 32],
  [LONG_AMOUNT, 390, 24],
  [LONG_AMOUNT, 320, 20],
])('shows %s at width %d in font size %d', async (amount, width, fontSize) => {
  expect(await renderAmount(amount, width)).toHaveStyle({ fontSize });
});

test('does not enlarge an amount that already fills the line', async () => {
  expect(await renderAmount(LONG_AMOUNT, 320)).toHaveProp(
    'maxFontSizeMultiplier',
    1,
  );
});
