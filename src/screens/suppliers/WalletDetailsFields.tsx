import { type UseFormReturn, useWatch } from 'react-hook-form';

import {
  Card,
  IconButton,
  SelectField,
  TextField,
} from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { AssetResponse } from '../../store/api/generated';
import { parseAddress } from '../../utils/walletAddress';
import type { SupplierFormValues } from './supplierFormValues';

interface WalletDetailsFieldsProps {
  form: UseFormReturn<SupplierFormValues>;
  assets: AssetResponse[];
}

export function WalletDetailsFields({
  form: { control, setValue },
  assets,
}: WalletDetailsFieldsProps) {
  const { t } = useTranslation();
  const { formatAssetLabel } = useFormatters();
  const { clipboard } = useServices();
  const currency = useWatch({ control, name: 'currency' });
  // An imported supplier can have a stablecoin's symbol as its currency.
  const options = assets
    .filter(
      ({ kind, pegCurrency, symbol }) =>
        kind === 'token' && [pegCurrency, symbol].includes(currency),
    )
    .map(({ id }) => ({ value: id, label: formatAssetLabel(id) }));

  function validateAddress(text: string) {
    const { errorCode } = parseAddress(text);
    return !errorCode || t(`fieldErrors.${errorCode}`);
  }

  async function pasteAddress() {
    setValue('address', await clipboard.getText(), {
      shouldDirty: true,
      shouldValidate: true,
    });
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
      <TextField
        control={control}
        name="address"
        label={t('suppliers.fields.address')}
        placeholder="0x"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        isMonospace
        multiline
        rules={{ validate: validateAddress }}
        trailing={
          <IconButton
            icon="clipboard-outline"
            tone="primary"
            label={t('common.paste')}
            onPress={pasteAddress}
          />
        }
      />
    </Card>
  );
}
