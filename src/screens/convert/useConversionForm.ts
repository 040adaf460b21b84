import { skipToken } from '@reduxjs/toolkit/query';
import { useForm, useWatch } from 'react-hook-form';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useMaxAmount } from '../../hooks/useMaxAmount';
import { useOpenReview } from '../../hooks/useOpenReview';
import { useSubmitError } from '../../hooks/useSubmitError';
import type { ConversionDefaults } from '../../navigation/types';
import type { ConversionOption, QuoteRequest } from '../../store/api/generated';
import { useGetQuoteEstimateQuery } from '../../store/api/quoteEstimates';
import { isZeroAmount } from '../../utils/amounts';
import type { AmountSide } from '../../utils/quotes';

const ESTIMATE_DELAY_MS = 500;

interface ConversionFormValues {
  from: string;
  to: string;
  side: AmountSide;
  amount: string;
}

function getDefaultValues(
  options: ConversionOption[],
  { fromAsset, toAsset }: ConversionDefaults,
): ConversionFormValues {
  const candidates = options.filter(
    ({ from, to }) =>
      (!fromAsset || from === fromAsset) && (!toAsset || to.includes(toAsset)),
  );
  const source =
    candidates.find(({ balance }) => !isZeroAmount(balance)) ??
    candidates[0] ??
    options[0];
  return {
    from: source.from,
    to: source.to.find((assetId) => assetId === toAsset) ?? source.to[0],
    side: 'amountIn',
    amount: '',
  };
}

/** options must not be empty. */
export function useConversionForm(
  options: ConversionOption[],
  defaults: ConversionDefaults,
) {
  const openReview = useOpenReview();
  const fetchMaxAmount = useMaxAmount();
  const form = useForm({ defaultValues: getDefaultValues(options, defaults) });
  const { submitError, setSubmitError } = useSubmitError(form, {
    amountIn: 'amount',
    amountOut: 'amount',
  });
  const [from, to, side, amount] = useWatch({
    control: form.control,
    name: ['from', 'to', 'side', 'amount'],
  });
  const baseRequest: QuoteRequest = { kind: 'conversion', from, to };

  const debouncedAmount = useDebouncedValue(amount, ESTIMATE_DELAY_MS);
  const estimateQuery = useGetQuoteEstimateQuery(
    amount !== '' && amount === debouncedAmount
      ? { ...baseRequest, [side]: amount }
      : skipToken,
  );

  function listTargets(assetId: string): string[] {
    return options.find((option) => option.from === assetId)?.to ?? [];
  }

  /** Keeps the target if the new source converts to it. Otherwise prefers the previous source. */
  function updateTarget() {
    const targets = listTargets(form.getValues('from'));
    form.setValue(
      'to',
      [to, from].find((assetId) => targets.includes(assetId)) ?? targets[0],
    );
    form.clearErrors('root');
  }

  /** The amount keeps its currency, and so moves to the other side. */
  function swapAssets() {
    form.setValue('from', to);
    form.setValue('to', from);
    if (amount !== '') {
      form.setValue('side', side === 'amountIn' ? 'amountOut' : 'amountIn');
    }
    form.clearErrors('root');
  }

  async function enterMaxAmount() {
    form.clearErrors();
    try {
      const maxAmount = await fetchMaxAmount(baseRequest);
      form.setValue('side', maxAmount.side);
      form.setValue('amount', maxAmount.amount, { shouldDirty: true });
    } catch (error) {
      setSubmitError(error);
    }
  }

  return {
    form,
    from,
    to,
    side,
    targets: listTargets(from),
    canSwap: listTargets(to).includes(from),
    estimateQuery,
    submitError,
    updateTarget,
    swapAssets,
    enterMaxAmount,
    submitForm: form.handleSubmit((values) =>
      openReview({ ...baseRequest, [values.side]: values.amount }).catch(
        setSubmitError,
      ),
    ),
  };
}
