import { useState } from 'react';
import { Divider } from 'react-native-paper';

import {
  Button,
  Card,
  CopyableRow,
  FilterPill,
  Notice,
  PillRow,
  QrCode,
} from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useTranslation } from '../../hooks/useTranslation';
import type { AssetList } from '../../store/api/generated';
import { getAssetNetwork } from '../../utils/assets';

interface NetworkAddressProps {
  address: string;
  assetList: AssetList;
  initialAssetId?: string;
}

export function NetworkAddress({
  address,
  assetList: { items: assets, networks },
  initialAssetId,
}: NetworkAddressProps) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const [networkId, setNetworkId] = useState(
    initialAssetId && getAssetNetwork(initialAssetId),
  );
  const network = networks.find(({ id }) => id === networkId) ?? networks.at(0);

  if (!network) {
    return <Notice tone="warning" message={t('receive.wallet.noNetworks')} />;
  }

  const symbols = assets
    .filter(
      (asset) => asset.network === network.id && asset.kind !== 'vault_share',
    )
    .map((asset) => asset.symbol)
    .join(', ');
  const textParams = { address, network: network.name, symbols };
  return (
    <>
      <PillRow>
        {networks.map(({ id, name }) => (
          <FilterPill
            key={id}
            label={name}
            isActive={id === network.id}
            onPress={() => setNetworkId(id)}
          />
        ))}
      </PillRow>
      <Notice
        tone="warning"
        title={t('receive.wallet.warningTitle', textParams)}
        message={t('receive.wallet.warning', textParams)}
      />
      <Card variant="raised">
        {/* A plain address, because many exchanges cannot scan an EIP-681 URI. */}
        <QrCode value={address} label={t('receive.wallet.codeLabel')} />
        <Divider />
        <CopyableRow
          label={t('account.walletAddress')}
          value={address}
          format="address"
        />
      </Card>
      <Button
        icon="share-outline"
        label={t('receive.wallet.share')}
        onPress={() =>
          sharing.shareText(t('receive.wallet.shareText', textParams))
        }
      />
    </>
  );
}
