import { useEffect, useEffectEvent } from 'react';
import { type FieldPath, get, useForm } from 'react-hook-form';

import { useRowErrorMessage } from '../../hooks/useRowErrorMessage';
import { useSubmitError } from '../../hooks/useSubmitError';
import { useUpdateBatchRowMutation } from '../../store/api/batches';
import type { RecipientFields, RowPreview } from '../../store/api/generated';
import { getOptionKey } from '../../utils/paymentOptions';

/** Lets the server choose the cheapest route that has funds. */
export const AUTOMATIC_OPTION_KEY = 'automatic';

export interface BatchRowFormValues extends RecipientFields {
  amount: string;
  reference: string;
  optionKey: string;
}

function getDefaultValues({
  recipient,
  amount,
  reference,
  terms,
}: RowPreview): BatchRowFormValues {
  return {
    ...recipient,
    amount: amount ?? '',
    reference,
    optionKey: terms
      ? getOptionKey({
          rail: terms.rail,
          fromAsset: terms.from,
          toAsset: terms.to,
        })
      : AUTOMATIC_OPTION_KEY,
  };
}

export function useBatchRowForm(
  batchId: string,
  row: RowPreview,
  onSaved: () => void,
) {
  const { getRowErrorMessage } = useRowErrorMessage();
  const [updateBatchRow] = useUpdateBatchRowMutation();
  const form = useForm({ defaultValues: getDefaultValues(row) });
  const { submitError, setSubmitError } = useSubmitError(form);

  const showRowErrors = useEffectEvent(() => {
    for (const error of row.errors) {
      const isFormField =
        error.field !== null &&
        get(form.getValues(), error.field) !== undefined;
      form.setError(
        isFormField ? (error.field as FieldPath<BatchRowFormValues>) : 'root',
        { type: 'server', message: getRowErrorMessage(error) },
      );
    }
  });
  useEffect(() => showRowErrors(), []);

  async function saveRow({
    amount,
    reference,
    optionKey,
    ...recipient
  }: BatchRowFormValues) {
    const isRecipientChanged = Object.entries(recipient).some(
      ([name, value]) => value !== row.recipient[name],
    );
    // The routes of another recipient are not known yet.
    const option = isRecipientChanged
      ? undefined
      : row.paymentOptions.find((item) => getOptionKey(item) === optionKey);
    try {
      await updateBatchRow({
        batchId,
        rowId: row.id,
        batchRowRequest: {
          amount,
          reference,
          recipient,
          fromAsset: option?.fromAsset,
          rail: option?.rail,
        },
      }).unwrap();
      onSaved();
    } catch (error) {
      setSubmitError(error);
    }
  }

  return { form, submitError, submitForm: form.handleSubmit(saveRow) };
}
