import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AmountField, AppText, AreaChart, Card } from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { AssetResponse, ProjectionPoint } from '../../store/api/generated';
import { spacing } from '../../styles/theme';
import {
  isZeroAmount,
  multiplyAmounts,
  trimTrailingZeros,
} from '../../utils/amounts';

const DEFAULT_AMOUNT = '1000';
const LABELLED_MONTHS = [1, 6, 12];
const STABLECOIN_DISPLAY_DECIMALS = 2;
const DEFAULT_DISPLAY_DECIMALS = 6;

interface ProjectionCardProps {
  projection: ProjectionPoint[];
  asset: AssetResponse;
  walletBalance: string;
}

export function ProjectionCard({
  projection,
  asset,
  walletBalance,
}: ProjectionCardProps) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const { control } = useForm({
    mode: 'onChange',
    defaultValues: { amount: DEFAULT_AMOUNT },
  });
  const amount = useWatch({ control, name: 'amount' }) || '0';
  const maxDecimals = asset.pegCurrency
    ? STABLECOIN_DISPLAY_DECIMALS
    : DEFAULT_DISPLAY_DECIMALS;

  const points = projection.map(({ months, growthFactor }) => {
    const projectedValue = multiplyAmounts(amount, growthFactor);
    return {
      months,
      value: Number(projectedValue),
      valueLabel: formatDecimal(projectedValue, {
        minDecimals: 2,
        maxDecimals,
      }),
      label:
        months === 0
          ? t('vaults.projection.today')
          : t('vaults.projection.months', { count: months }),
    };
  });

  return (
    <Card style={styles.card}>
      <AmountField
        control={control}
        name="amount"
        label={t('vaults.projection.amount')}
        asset={asset}
        maxAmount={
          isZeroAmount(walletBalance) ? null : trimTrailingZeros(walletBalance)
        }
      />
      <AreaChart
        title={t('vaults.projection.title')}
        points={points}
        height={112}
      />
      <View style={styles.figures}>
        {points
          .filter(({ months }) => LABELLED_MONTHS.includes(months))
          .map(({ label, valueLabel }) => (
            <View
              key={label}
              accessible
              aria-label={`${label}: ${valueLabel}`}
              style={styles.figure}
            >
              <AppText variant="bodySmall" tone="textSecondary">
                {label}
              </AppText>
              <AppText variant="titleSmall">{valueLabel}</AppText>
            </View>
          ))}
      </View>
      <AppText variant="bodySmall" tone="textSecondary" align="center">
        {t('vaults.projection.disclaimer')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1, alignItems: 'center' },
});
