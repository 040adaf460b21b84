import type { ComponentProps } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { MASKED_AMOUNT } from '../../utils/amountFormatting';
import { estimateAmountWidth } from '../../utils/amountWidth';
import { AppText } from './AppText';

/** The gutters, card padding and icon beside an amount. */
const RESERVED_WIDTH = 104;

export interface AmountTextProps extends ComponentProps<typeof AppText> {
  children: string;
}

/** A formatted amount. Screen readers get a label in place of `MASKED_AMOUNT`. */
export function AmountText({
  variant = 'bodyMedium',
  ...textProps
}: AmountTextProps) {
  const { t } = useTranslation();
  const { fonts } = useAppTheme();
  const { width } = useWindowDimensions();
  // Beyond this font scale, the amount would wrap between two digits.
  const maxFontScale =
    (width - RESERVED_WIDTH) /
    estimateAmountWidth(textProps.children, fonts[variant].fontSize);
  const isMasked = textProps.children === MASKED_AMOUNT;

  return (
    <AppText
      aria-label={isMasked ? t('common.hiddenAmount') : undefined}
      variant={variant}
      maxFontSizeMultiplier={Math.max(maxFontScale, 1)}
      {...textProps}
    />
  );
}
