import { useForm, useWatch } from 'react-hook-form';

import { useServices } from '../../context/ServicesContext';
import { useOpenReview } from '../../hooks/useOpenReview';
import { useSubmitError } from '../../hooks/useSubmitError';
import { useTranslation } from '../../hooks/useTranslation';
import type { AssetList, WalletDetails } from '../../store/api/generated';
import { compareAmounts } from '../../utils/amounts';
import { getAssetNetwork, getAssetSymbol } from '../../utils/assets';
import { resolvePaymentTarget } from '../../utils/paymentUri';
import { isSameAddress } from '../../utils/walletAddress';
import { getWalletBalance } from '../../utils/walletBalance';

export function useSendForm(
  wallet: WalletDetails,
  assetList: AssetList,
  initialAssetId: string,
) {
  const { t } = useTranslation();
  const { snackbar } = useServices();
  const openReview = useOpenReview();
  const form = useForm({
    defaultValues: { address: '', assetId: initialAssetId, amount: '' },
  });
  const { submitError, setSubmitError } = useSubmitError(form, {
    amountIn: 'amount',
    from: 'assetId',
  });
  const [assetId, amount] = useWatch({
    control: form.control,
    name: ['assetId', 'amount'],
  });

  const asset = assetList.items.find(({ id }) => id === assetId);
  const balance = getWalletBalance(wallet, assetId);
  // Only the server knows how much of the gas asset the network fee needs.
  const isMax =
    asset?.kind === 'gas' &&
    amount !== '' &&
    compareAmounts(amount, balance) === 0;

  function resolveTarget(text: string) {
    return resolvePaymentTarget(
      text,
      assetList,
      getAssetNetwork(form.getValues('assetId')),
    );
  }

  function validateAddress(text: string): string | undefined {
    const { value: target, errorCode } = resolveTarget(text);
    if (errorCode) {
      return t(`fieldErrors.${errorCode}`);
    }
    return isSameAddress(target.address, wallet.address)
      ? t('fieldErrors.address_is_own')
      : undefined;
  }

  /** Spreads an address or an EIP-681 URI over the fields. */
  function importText(text: string) {
    const { value: target } = resolveTarget(text);
    form.setValue('address', target?.address ?? text, {
      shouldDirty: true,
      shouldValidate: true,
    });
    if (!target?.network) {
      return;
    }
    const selectedAssetId = form.getValues('assetId');
    const requestedAssetId =
      target.assetId ?? `${getAssetSymbol(selectedAssetId)}:${target.network}`;
    form.setValue(
      'assetId',
      assetList.items.some(({ id }) => id === requestedAssetId)
        ? requestedAssetId
        : '',
    );
    // An amount that was typed for one asset must not carry over to another.
    if (target.amount !== null || requestedAssetId !== selectedAssetId) {
      form.setValue('amount', target.amount ?? '');
    }
    form.clearErrors(['assetId', 'amount']);
    snackbar.showMessage(t('wallet.send.requestApplied'));
  }

  /** Handles a URI that the system's own paste command put into the field. */
  function importPastedUri() {
    const text = form.getValues('address');
    if (text.includes(':')) {
      importText(text);
    }
  }

  const submitForm = form.handleSubmit(({ address }) =>
    openReview({
      kind: 'onchain_send',
      from: assetId,
      to: assetId,
      address: resolveTarget(address).value?.address,
      ...(isMax ? { isMax } : { amountIn: amount }),
    }).catch(setSubmitError),
  );

  return {
    form,
    asset,
    balance,
    isMax,
    addressRules: { validate: validateAddress, onChange: importPastedUri },
    importText,
    submitForm,
    submitError,
  };
}
