import { useForm } from 'react-hook-form';

import {
  Button,
  Card,
  DiscardChangesGuard,
  Notice,
  Screen,
} from '../../components/common';
import { AddressField } from '../../components/wallet/AddressField';
import { useSubmitError } from '../../hooks/useSubmitError';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { watchWallet } from '../../store/walletThunks';
import { parsePaymentUri } from '../../utils/paymentUri';

export function WalletWatchScreen({
  navigation,
}: RootScreenProps<'WalletWatch'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues: { address: '' } });
  const { isDirty, isSubmitting } = form.formState;
  const { submitError, setSubmitError } = useSubmitError(form);

  const submitForm = form.handleSubmit(async ({ address }) => {
    const { value: uri, errorCode } = parsePaymentUri(address);
    if (errorCode) {
      form.setError('address', { message: t(`fieldErrors.${errorCode}`) });
      return;
    }
    await dispatch(watchWallet(uri.recipient)).then(
      navigation.goBack,
      setSubmitError,
    );
  });

  return (
    <Screen
      title={t('wallet.watch.title')}
      footer={
        <Button
          label={t('wallet.watch.submit')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Card>
        <AddressField
          control={form.control}
          name="address"
          label={t('wallet.address')}
          onImportText={(text) =>
            form.setValue('address', text, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      </Card>
      <Notice tone="error" message={submitError} />
      <Notice icon="eye-outline" message={t('wallet.watch.notice')} />
      <DiscardChangesGuard hasChanges={isDirty && !isSubmitting} />
    </Screen>
  );
}
