import { useForm } from 'react-hook-form';

import {
  AmountField,
  Button,
  Card,
  DiscardChangesGuard,
  Notice,
  RowContent,
  Screen,
} from '../../components/common';
import { ReferenceField } from '../../components/payments/ReferenceField';
import { SupplierAvatar } from '../../components/suppliers/SupplierAvatar';
import { useSubmitError } from '../../hooks/useSubmitError';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/types';
import { cacheBatchPreview } from '../../store/api/batches';
import {
  type BatchRequest,
  useCreateBatchMutation,
  useListAssetsQuery,
} from '../../store/api/generated';
import { useAppDispatch } from '../../store/hooks';
import { getAmountAsset } from '../../utils/quotes';

export function BatchAmountsScreen({
  navigation,
  route,
}: RootScreenProps<'BatchAmounts'>) {
  const { t } = useTranslation();
  const { suppliers } = route.params;
  const dispatch = useAppDispatch();
  const assets = useListAssetsQuery().data?.items ?? [];
  const [createBatch] = useCreateBatchMutation();
  const form = useForm<BatchRequest>({
    defaultValues: {
      rows: suppliers.map(({ id }) => ({
        supplierId: id,
        amount: '',
        reference: '',
      })),
    },
  });
  const { submitError, setSubmitError } = useSubmitError(form);
  const {
    control,
    formState: { isDirty, isSubmitting },
  } = form;

  async function openBatchReview(batchRequest: BatchRequest) {
    try {
      const preview = await createBatch({ batchRequest }).unwrap();
      dispatch(cacheBatchPreview(preview));
      // The draft is saved now, and submitting this form again would create a second one.
      navigation.popTo('Batches');
      navigation.navigate('BatchReview', { batchId: preview.id });
    } catch (error) {
      setSubmitError(error);
    }
  }

  return (
    <Screen
      title={t('batches.amountsTitle')}
      footer={
        <>
          <Notice tone="error" message={submitError} />
          <Button
            label={t('pay.review')}
            isLoading={isSubmitting}
            onPress={form.handleSubmit(openBatchReview)}
          />
        </>
      }
    >
      {suppliers.map(({ id, name, currency }, index) => (
        <Card key={id}>
          <RowContent
            title={name}
            titleVariant="titleMedium"
            leading={<SupplierAvatar name={name} />}
          />
          <AmountField
            control={control}
            name={`rows.${index}.amount`}
            label={t('pay.sides.amountOut')}
            asset={getAmountAsset(assets, currency)}
          />
          <ReferenceField control={control} name={`rows.${index}.reference`} />
        </Card>
      ))}
      <DiscardChangesGuard hasChanges={isDirty && !isSubmitting} />
    </Screen>
  );
}
