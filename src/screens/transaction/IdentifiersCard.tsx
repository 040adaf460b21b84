import { Linking } from 'react-native';

import { Button, Card, CopyableRow } from '../../components/common';
import { useTranslation } from '../../hooks/useTranslation';
import {
  useListAssetsQuery,
  type TransactionResponse,
} from '../../store/api/generated';
import { getAssetNetwork } from '../../utils/assets';

interface HashRowProps {
  label: string;
  hash: string;
  /** The asset whose network holds the hash. */
  assetId: string;
}

function HashRow({ label, hash, assetId }: HashRowProps) {
  const { t } = useTranslation();
  const { data: assetList } = useListAssetsQuery();
  const network = assetList?.networks.find(
    ({ id }) => id === getAssetNetwork(assetId),
  );

  return (
    <>
      <CopyableRow label={label} value={hash} format="grouped" />
      {network && (
        <Button
          variant="text"
          icon="open-outline"
          label={t('transactions.detail.openExplorer', {
            network: network.name,
          })}
          onPress={() => Linking.openURL(`${network.explorerUrl}/tx/${hash}`)}
        />
      )}
    </>
  );
}

interface IdentifiersCardProps {
  transaction: TransactionResponse;
}

export function IdentifiersCard({ transaction }: IdentifiersCardProps) {
  const { t } = useTranslation();
  const { id, uetr, txHash, payoutTxHash, currency, currencyOut } = transaction;

  return (
    <Card>
      <CopyableRow label={t('transactions.detail.id')} value={id} />
      {uetr !== null && (
        <CopyableRow label={t('transactions.detail.uetr')} value={uetr} />
      )}
      {txHash !== null && (
        <HashRow
          label={t('transactions.detail.txHash')}
          hash={txHash}
          assetId={currency}
        />
      )}
      {payoutTxHash !== null && (
        <HashRow
          label={t('transactions.detail.payoutTxHash')}
          hash={payoutTxHash}
          assetId={currencyOut}
        />
      )}
    </Card>
  );
}
