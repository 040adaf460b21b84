import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import {
  AmountText,
  AppText,
  Card,
  DetailRow,
  Notice,
  RowContent,
} from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import { usePaymentFormatters } from '../../hooks/usePaymentFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type {
  BatchPreview,
  FundingSource,
  LimitEffect,
} from '../../store/api/generated';
import { spacing } from '../../styles/theme';
import { compareAmounts, negateAmount } from '../../utils/amounts';
import { formatNetworkName, getAssetNetwork } from '../../utils/assets';

interface FundingSourceRowProps {
  source: FundingSource;
}

function FundingSourceRow({
  source: { asset, paymentCount, total, maxDebit },
}: FundingSourceRowProps) {
  const { t } = useTranslation();
  const { formatAccountName, formatAmount } = useFormatters();
  const { formatMaximum } = usePaymentFormatters();

  if (paymentCount === 0) {
    return (
      <DetailRow
        label={t('batches.networkFees', {
          network: formatNetworkName(getAssetNetwork(asset) ?? ''),
        })}
        value={formatMaximum(maxDebit, asset)}
      />
    );
  }
  return (
    <View accessible>
      <RowContent
        title={formatAccountName(asset)}
        subtitle={t('batches.paymentCount', { count: paymentCount })}
        trailing={
          <>
            <AmountText variant="titleLarge">
              {formatAmount(total, asset)}
            </AmountText>
            {compareAmounts(maxDebit, total) > 0 && (
              <AppText variant="bodySmall" tone="textSecondary">
                {formatMaximum(maxDebit, asset)}
              </AppText>
            )}
          </>
        }
      />
    </View>
  );
}

interface BatchTotalsProps {
  preview: BatchPreview;
}

/** The debit from each funding source, the total cost and the effect on the daily limits. */
export function BatchTotals({
  preview: { fundingSources, limits, totalCost, displayCurrency },
}: BatchTotalsProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const hasMargin = fundingSources.some(
    ({ maxDebit, total }) => compareAmounts(maxDebit, total) > 0,
  );

  function formatLimit({
    rail,
    currency,
    remainingDailyLimit,
  }: LimitEffect): string {
    const name =
      rail === 'ONCHAIN' || rail === 'RAMP' ? t(`batches.rails.${rail}`) : rail;
    return compareAmounts(remainingDailyLimit, '0') < 0
      ? t('batches.limitExceeded', {
          name,
          amount: formatAmount(negateAmount(remainingDailyLimit), currency),
        })
      : t('batches.limitRemaining', {
          name,
          amount: formatAmount(remainingDailyLimit, currency),
        });
  }

  if (fundingSources.length === 0) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Card variant="raised">
        <AppText tone="textSecondary">{t('review.total')}</AppText>
        {fundingSources.map((source) => (
          <Fragment key={source.asset}>
            <FundingSourceRow source={source} />
            <Divider />
          </Fragment>
        ))}
        <DetailRow
          label={t('review.totalCostWithRate')}
          value={
            totalCost === null
              ? t('review.costUnavailable')
              : formatAmount(totalCost, displayCurrency)
          }
        />
        {hasMargin && (
          <AppText variant="bodySmall" tone="textSecondary">
            {t('batches.marginHint')}
          </AppText>
        )}
      </Card>
      <Notice
        icon="speedometer-outline"
        title={t('batches.limitsTitle')}
        message={limits.map(formatLimit).join('\n')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
});
