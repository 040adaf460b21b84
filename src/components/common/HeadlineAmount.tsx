import { useWindowDimensions } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { estimateAmountWidth } from '../../utils/amountWidth';
import { AmountText, type AmountTextProps } from './AmountText';

/** The gutters, and the card padding or button beside the figure. */
const RESERVED_WIDTH = 80;

const DESCENDING_VARIANTS = [
  'displaySmall',
  'headlineMedium',
  'titleLarge',
] as const;

/** The main figure of a screen, in the largest variant that fits on one line. */
export function HeadlineAmount(textProps: Omit<AmountTextProps, 'variant'>) {
  const { fonts } = useAppTheme();
  const { width } = useWindowDimensions();
  const variant = DESCENDING_VARIANTS.find(
    (name) =>
      estimateAmountWidth(textProps.children, fonts[name].fontSize) <=
      width - RESERVED_WIDTH,
  );

  return <AmountText variant={variant ?? 'titleMedium'} {...textProps} />;
}
