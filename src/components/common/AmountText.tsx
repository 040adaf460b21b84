import type { ComponentProps } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { MASKED_AMOUNT } from '../../utils/amountFormatting';
import { AppText } from './AppText';

export interface AmountTextProps extends ComponentProps<typeof AppText> {
  children: string;
}

/** A formatted amount. Screen readers get a label in place of `MASKED_AMOUNT`. */
export function AmountText(textProps: AmountTextProps) {
  const { t } = useTranslation();
  const isMasked = textProps.children === MASKED_AMOUNT;

  return (
    <AppText
      aria-label={isMasked ? t('common.hiddenAmount') : undefined}
      {...textProps}
    />
  );
}
