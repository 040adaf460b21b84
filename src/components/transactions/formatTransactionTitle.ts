import type { Translate } from '../../services/i18n';
import type { TransactionListItem } from '../../store/api/generated';
import {
  formatNetworkName,
  getAssetNetwork,
  getAssetSymbol,
} from '../../utils/assets';
import { shortenAddress } from '../../utils/identifiers';
import { isVaultTransaction } from '../../utils/transactions';

const ADDRESS_PATTERN = /^0x[0-9a-f]{40}$/i;

function formatConversionTitle(
  { currency, currencyOut }: TransactionListItem,
  t: Translate,
): string {
  const isSameSymbol = getAssetSymbol(currency) === getAssetSymbol(currencyOut);
  const [from, to] = [currency, currencyOut].map((assetId) =>
    isSameSymbol
      ? formatNetworkName(getAssetNetwork(assetId) ?? assetId)
      : getAssetSymbol(assetId),
  );
  return t('transactions.conversionTitle', { from, to });
}

export function formatTransactionTitle(
  transaction: TransactionListItem,
  t: Translate,
): string {
  const { kind, counterpartyName } = transaction;
  if (kind === 'conversion') {
    return formatConversionTitle(transaction, t);
  }
  if (!counterpartyName || isVaultTransaction(transaction)) {
    return t(`transactions.kind.${kind}`);
  }
  return ADDRESS_PATTERN.test(counterpartyName)
    ? shortenAddress(counterpartyName)
    : counterpartyName;
}
