import { type UseFormReturn, useWatch } from 'react-hook-form';

import { Card, SelectField } from '../../components/common';
import { AddressField } from '../../components/wallet/AddressField';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { AssetList } from '../../store/api/generated';
import { getAssetNetwork } from '../../utils/assets';
import { resolvePaymentTarget } from '../../utils/paymentUri';
import { parseAddress } from '../../utils/walletAddress';
import type { SupplierFormValues } from './supplierFormValues';

interface WalletDetailsFieldsProps {
  form: UseFormReturn<SupplierFormValues>;
  assetList: AssetList;
}

export function WalletDetailsFields({
  form: { control, getValues, setError, setValue },
  assetList,
}: WalletDetailsFieldsProps) {
  const { t } = useTranslation();
  const { formatAssetLabel } = useFormatters();
  const currency = useWatch({ control, name: 'currency' });
  // An imported supplier can have a stablecoin's symbol as its currency.
  const options = assetList.items
    .filter(
      ({ kind, pegCurrency, symbol }) =>
        kind === 'token' && [pegCurrency, symbol].includes(currency),
    )
    .map(({ id }) => ({ value: id, label: formatAssetLabel(id) }));

  function validateAddress(text: string) {
    const { errorCode } = parseAddress(text);
    return !errorCode || t(`fieldErrors.${errorCode}`);
  }

  /** Accepts a plain address, or a payment URI that can also name the stablecoin. */
  function importAddress(text: string) {
    const selectedNetwork = getAssetNetwork(getValues('walletAsset')) ?? '';
    const { value: target, errorCode } = resolvePaymentTarget(
      text,
      assetList,
      selectedNetwork,
    );
    if (errorCode) {
      setError('address', { message: t(`fieldErrors.${errorCode}`) });
      return;
    }
    setValue('address', target.address, {
      shouldDirty: true,
      shouldValidate: true,
    });
    if (target.assetId) {
      setValue('walletAsset', target.assetId, { shouldValidate: true });
    } else if (target.network && target.network !== selectedNetwork) {
      setValue('walletAsset', '');
    }
  }

  return (
    <Card>
      <SelectField
        control={control}
        name="walletAsset"
        label={t('suppliers.fields.walletAsset')}
        hint={t(
          options.length > 0
            ? 'suppliers.fields.walletAssetHint'
            : 'suppliers.fields.noWalletAsset',
        )}
        options={options}
        isDisabled={options.length === 0}
        rules={{
          validate: (assetId) =>
            options.some(({ value }) => value === assetId) ||
            t('fieldErrors.selection_required'),
        }}
      />
      <AddressField
        control={control}
        name="address"
        label={t('suppliers.fields.address')}
        rules={{ validate: validateAddress }}
        onImportText={importAddress}
      />
    </Card>
  );
}
