import { View } from 'react-native';

import {
  AppText,
  Card,
  DetailRow,
  HeadlineAmount,
} from '../../components/common';
import { useBalanceFormatter } from '../../hooks/useBalanceFormatter';
import { useTranslation } from '../../hooks/useTranslation';
import type { VaultPositionResponse } from '../../store/api/generated';
import { compareAmounts } from '../../utils/amounts';
import { getYieldTone } from './getYieldTone';

interface PositionCardProps {
  position: VaultPositionResponse;
}

export function PositionCard({
  position: { asset, currentValue, principal, earnings },
}: PositionCardProps) {
  const { t } = useTranslation();
  const { formatBalance, formatExactBalance } = useBalanceFormatter();
  const isLoss = compareAmounts(earnings, '0') < 0;

  return (
    <Card>
      <View accessible>
        <AppText variant="bodySmall" tone="textSecondary">
          {t('vaults.position.currentValue')}
        </AppText>
        <HeadlineAmount>{formatBalance(currentValue, asset)}</HeadlineAmount>
      </View>
      <DetailRow
        label={t('vaults.position.principal')}
        value={formatExactBalance(principal, asset)}
      />
      <DetailRow
        label={t(isLoss ? 'vaults.position.loss' : 'vaults.position.earnings')}
        value={formatExactBalance(earnings, asset)}
        tone={getYieldTone(earnings)}
      />
    </Card>
  );
}
