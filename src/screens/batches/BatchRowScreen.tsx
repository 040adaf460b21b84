import {
  AmountField,
  Button,
  ButtonRow,
  Card,
  DiscardChangesGuard,
  Notice,
  RowContent,
  Screen,
  SectionTitle,
  SelectField,
} from '../../components/common';
import { PaymentWarnings } from '../../components/payments/PaymentWarnings';
import { ReferenceField } from '../../components/payments/ReferenceField';
import { SupplierAvatar } from '../../components/suppliers/SupplierAvatar';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePaymentFormatters } from '../../hooks/usePaymentFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/types';
import { useDeleteBatchRowMutation } from '../../store/api/batches';
import { type RowPreview, useListAssetsQuery } from '../../store/api/generated';
import { getOptionKey } from '../../utils/paymentOptions';
import { getAmountAsset } from '../../utils/quotes';
import { RECIPIENT_COLUMNS, RecipientCellField } from './RecipientCellField';
import { AUTOMATIC_OPTION_KEY, useBatchRowForm } from './useBatchRowForm';

/** Empty cells are left out unless the recipient has an error, which filling one of them may fix. */
function listEditableFields({ errors, recipient }: RowPreview) {
  const isInvalid = (name: string) =>
    errors.some(({ field }) => field === name);
  const invalidFields = RECIPIENT_COLUMNS.filter((name) => isInvalid(name));
  const otherFields = RECIPIENT_COLUMNS.filter(
    (name) => !isInvalid(name) && (recipient[name] || invalidFields.length > 0),
  );
  return { invalidFields, otherFields };
}

export function BatchRowScreen({
  navigation,
  route,
}: RootScreenProps<'BatchRow'>) {
  const { t } = useTranslation();
  const { formatRouteName } = usePaymentFormatters();
  const { batchId, row } = route.params;
  const assets = useListAssetsQuery().data?.items ?? [];
  const { form, submitError, submitForm } = useBatchRowForm(
    batchId,
    row,
    navigation.goBack,
  );
  const {
    control,
    formState: { isDirty, isSubmitting },
  } = form;
  const [deleteBatchRow] = useDeleteBatchRowMutation();
  const removal = useAsyncAction();
  const { invalidFields, otherFields } = listEditableFields(row);

  async function removeRow() {
    await deleteBatchRow({ batchId, rowId: row.id }).unwrap();
    navigation.goBack();
  }

  return (
    <Screen
      title={t('csvImport.row', { number: row.rowNumber })}
      footer={
        <>
          <Notice tone="error" message={removal.errorMessage ?? submitError} />
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('batches.removeRow')}
              isLoading={removal.isRunning}
              onPress={() => removal.runAction(removeRow)}
            />
            <Button
              label={t('common.save')}
              isLoading={isSubmitting}
              onPress={submitForm}
            />
          </ButtonRow>
        </>
      }
    >
      <PaymentWarnings
        payeeCheck={row.payeeCheck}
        duplicatePayment={row.duplicatePayment}
      />
      <Card>
        {row.name !== '' && (
          <RowContent
            title={row.name}
            titleVariant="titleMedium"
            leading={<SupplierAvatar name={row.name} />}
          />
        )}
        {invalidFields.map((name) => (
          <RecipientCellField key={name} control={control} name={name} />
        ))}
        <AmountField
          control={control}
          name="amount"
          label={t('pay.sides.amountOut')}
          asset={getAmountAsset(assets, row.currency)}
        />
        <ReferenceField control={control} name="reference" />
        {row.paymentOptions.length > 1 && (
          <SelectField
            control={control}
            name="optionKey"
            label={t('pay.routes.title')}
            options={[
              {
                value: AUTOMATIC_OPTION_KEY,
                label: t('batches.cheapestRoute'),
              },
              ...row.paymentOptions.map((option) => ({
                value: getOptionKey(option),
                label: formatRouteName(option),
              })),
            ]}
          />
        )}
      </Card>
      {row.supplierId === null && (
        <>
          <SectionTitle title={t('batches.recipient')} />
          <Card>
            {otherFields.map((name) => (
              <RecipientCellField key={name} control={control} name={name} />
            ))}
          </Card>
        </>
      )}
      <DiscardChangesGuard
        hasChanges={isDirty && !isSubmitting && !removal.isRunning}
      />
    </Screen>
  );
}
