import { useNavigation, type NavigationProp } from '@react-navigation/native';

import { AmountText, Icon, ListRow } from '../../components/common';
import { useBalanceFormatter } from '../../hooks/useBalanceFormatter';
import { useTranslation } from '../../hooks/useTranslation';
import type { HomeStackParams } from '../../navigation/types';
import type { Overview } from '../../store/api/generated';

interface PendingSummaryRowProps {
  overview: Overview;
}

export function PendingSummaryRow({ overview }: PendingSummaryRowProps) {
  const { t } = useTranslation();
  const { formatBalance } = useBalanceFormatter();
  const navigation = useNavigation<NavigationProp<HomeStackParams>>();
  const { count, value } = overview.pending;

  if (count === 0) {
    return null;
  }
  return (
    <ListRow
      title={t('home.pending.count', { count })}
      leading={<Icon name="time-outline" tone="warning" />}
      trailing={
        value !== null && (
          <AmountText variant="titleSmall">
            {formatBalance(value, overview.currency)}
          </AmountText>
        )
      }
      hasChevron
      onPress={() => navigation.navigate('PendingTransactions')}
    />
  );
}
