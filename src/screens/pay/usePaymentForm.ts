import { skipToken } from '@reduxjs/toolkit/query';
import { useForm, useWatch } from 'react-hook-form';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useMaxAmount } from '../../hooks/useMaxAmount';
import { useOpenReview } from '../../hooks/useOpenReview';
import { useSubmitError } from '../../hooks/useSubmitError';
import type { PaymentDefaults } from '../../navigation/types';
import {
  type PaymentOption,
  type QuoteRequest,
  type SupplierResponse,
  useListPaymentRoutesQuery,
} from '../../store/api/generated';
import { getOptionKey, selectInitialOption } from '../../utils/paymentOptions';
import type { AmountSide } from '../../utils/quotes';

interface PaymentFormValues {
  optionKey: string;
  side: AmountSide;
  amount: string;
  reference: string;
  charges: 'OUR' | 'SHA';
}

function getDefaultValues(
  options: PaymentOption[],
  { amount = '', reference = '', fromAsset, toAsset }: PaymentDefaults,
): PaymentFormValues {
  const option = selectInitialOption(options, fromAsset, toAsset);
  return {
    optionKey: getOptionKey(option),
    side: 'amountOut',
    // The supplier's currency may have changed since the payment that the amount comes from.
    amount: option.toAsset === toAsset ? amount : '',
    reference,
    charges: 'OUR',
  };
}

/** supplier must have at least one payment option. */
export function usePaymentForm(
  supplier: SupplierResponse,
  defaults: PaymentDefaults,
) {
  const { id: supplierId, paymentOptions } = supplier;
  const openReview = useOpenReview();
  const fetchMaxAmount = useMaxAmount();
  const form = useForm({
    defaultValues: getDefaultValues(paymentOptions, defaults),
  });
  const { submitError, setSubmitError } = useSubmitError(form, {
    amountIn: 'amount',
    amountOut: 'amount',
  });
  const [optionKey, side, amount, charges] = useWatch({
    control: form.control,
    name: ['optionKey', 'side', 'amount', 'charges'],
  });
  const option =
    paymentOptions.find((item) => getOptionKey(item) === optionKey) ??
    paymentOptions[0];

  const amountDue = side === 'amountOut' ? amount : '';
  const debouncedAmountDue = useDebouncedValue(amountDue);
  const routesQuery = useListPaymentRoutesQuery(
    amountDue !== '' && amountDue === debouncedAmountDue
      ? { supplierId, amount, charges }
      : skipToken,
  );

  const baseRequest: QuoteRequest = {
    kind: 'payment',
    supplierId,
    from: option.fromAsset,
    to: option.toAsset,
    rail: option.rail,
    charges: option.hasChargeOptions ? charges : null,
  };

  function selectOption(nextOption: PaymentOption) {
    form.clearErrors('root');
    form.setValue('optionKey', getOptionKey(nextOption));
    // An amount in the previous source currency would silently change its value.
    if (side === 'amountIn' && nextOption.fromAsset !== option.fromAsset) {
      form.setValue('amount', '');
    }
    if (nextOption.fromAsset === nextOption.toAsset) {
      form.setValue('side', 'amountOut');
    }
  }

  async function enterMaxAmount() {
    form.clearErrors('root');
    try {
      const maxAmount = await fetchMaxAmount(baseRequest);
      form.setValue('side', maxAmount.side);
      form.setValue('amount', maxAmount.amount, { shouldDirty: true });
      form.clearErrors('amount');
    } catch (error) {
      setSubmitError(error);
    }
  }

  const submitForm = form.handleSubmit((values) =>
    openReview({
      ...baseRequest,
      [values.side]: values.amount,
      reference: values.reference,
    }).catch(setSubmitError),
  );

  return {
    form,
    option,
    side,
    charges,
    routesQuery,
    submitError,
    selectOption,
    enterMaxAmount,
    submitForm,
  };
}
