import type { FieldPath, FieldValues } from 'react-hook-form';

import { useBalanceFormatter } from '../../hooks/useBalanceFormatter';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { AmountAsset } from '../../utils/amountInput';
import {
  compareAmounts,
  isZeroAmount,
  trimTrailingZeros,
} from '../../utils/amounts';
import { AmountField } from '../common';
import type { FormFieldProps } from '../common/fields/useFormField';

interface BalanceAmountFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends Omit<FormFieldProps<Values, Name>, 'rules'> {
  asset: AmountAsset;
  balance: string;
}

/** An amount of at most `balance`, with a "Max" button. */
export function BalanceAmountField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  asset,
  balance,
  hint,
  ...fieldProps
}: BalanceAmountFieldProps<Values, Name>) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { formatExactBalance } = useBalanceFormatter();

  function validateAmount(amount: string) {
    return (
      compareAmounts(amount, balance) <= 0 ||
      t('wallet.send.exceedsBalance', {
        amount: formatAmount(balance, asset.id),
      })
    );
  }

  return (
    <AmountField
      {...fieldProps}
      asset={asset}
      maxAmount={isZeroAmount(balance) ? null : trimTrailingZeros(balance)}
      hint={
        hint ??
        t('wallet.send.available', {
          amount: formatExactBalance(balance, asset.id),
        })
      }
      rules={{ validate: validateAmount }}
    />
  );
}
