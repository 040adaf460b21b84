import {
  Button,
  Card,
  DiscardChangesGuard,
  Notice,
  Screen,
  SelectField,
} from '../../components/common';
import { AddressField } from '../../components/wallet/AddressField';
import { BalanceAmountField } from '../../components/wallet/BalanceAmountField';
import { useBalanceFormatter } from '../../hooks/useBalanceFormatter';
import { useFormatters } from '../../hooks/useFormatters';
import { useSigningDisabledReason } from '../../hooks/useSigningDisabledReason';
import { useTranslation } from '../../hooks/useTranslation';
import type { AssetList, WalletDetails } from '../../store/api/generated';
import { isZeroAmount } from '../../utils/amounts';
import { getWalletBalance } from '../../utils/walletBalance';
import { useSendForm } from './useSendForm';

interface SendFormProps {
  wallet: WalletDetails;
  assetList: AssetList;
  initialAssetId: string;
}

export function SendForm({ wallet, assetList, initialAssetId }: SendFormProps) {
  const { t } = useTranslation();
  const { formatAssetLabel } = useFormatters();
  const { formatBalance } = useBalanceFormatter();
  const disabledReason = useSigningDisabledReason();
  const {
    form,
    asset,
    balance,
    isMax,
    addressRules,
    importText,
    submitForm,
    submitError,
  } = useSendForm(wallet, assetList, initialAssetId);
  const { isDirty, isSubmitting } = form.formState;

  const assetOptions = assetList.items
    .filter(
      ({ id }) =>
        id === asset?.id || !isZeroAmount(getWalletBalance(wallet, id)),
    )
    .map(({ id }) => ({
      value: id,
      label: formatAssetLabel(id),
      description: formatBalance(getWalletBalance(wallet, id), id),
    }));

  return (
    <Screen
      title={t('wallet.send.title')}
      footer={
        <>
          <Notice tone="error" message={submitError} />
          <Button
            label={t('wallet.send.review')}
            isLoading={isSubmitting}
            disabledReason={disabledReason}
            onPress={submitForm}
          />
        </>
      }
    >
      <Card>
        <AddressField
          control={form.control}
          name="address"
          label={t('wallet.send.recipient')}
          rules={addressRules}
          onImportText={importText}
        />
      </Card>
      <Card>
        <SelectField
          control={form.control}
          name="assetId"
          label={t('wallet.send.asset')}
          options={assetOptions}
        />
        {asset && (
          <BalanceAmountField
            control={form.control}
            name="amount"
            label={t('wallet.send.amount')}
            asset={asset}
            balance={balance}
            hint={isMax ? t('wallet.send.feeDeducted') : undefined}
          />
        )}
      </Card>
      {asset && (
        <Notice
          tone="warning"
          message={t('wallet.send.networkWarning', {
            asset: formatAssetLabel(asset.id),
          })}
        />
      )}
      <DiscardChangesGuard hasChanges={isDirty} />
    </Screen>
  );
}
