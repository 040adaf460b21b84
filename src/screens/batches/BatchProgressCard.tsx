import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { AmountSummaryCard } from '../../components/payments/AmountSummaryCard';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslation } from '../../hooks/useTranslation';
import type { RowProgress } from '../../store/api/generated';
import { radii, spacing } from '../../styles/theme';
import { joinDetails } from '../../utils/text';

interface BatchProgressCardProps {
  rows: RowProgress[];
}

export function BatchProgressCard({ rows }: BatchProgressCardProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const statuses = rows.map(({ transaction }) => transaction?.status);
  const completedCount = statuses.filter(
    (status) => status === 'completed',
  ).length;
  const otherCounts = [
    [
      'inTransit',
      statuses.filter(
        (status) => status === 'submitted' || status === 'processing',
      ).length,
    ],
    [
      'unsigned',
      statuses.filter((status) => status === 'awaiting_signature').length,
    ],
    ['unpaid', rows.filter(({ isPayable }) => isPayable).length],
    ['returned', statuses.filter((status) => status === 'returned').length],
  ] as const;
  const isComplete = completedCount === rows.length;
  const caption = isComplete
    ? t('batches.progress.complete')
    : joinDetails(
        ...otherCounts.map(
          ([name, count]) =>
            count > 0 && t(`batches.progress.${name}`, { count }),
        ),
      );
  useAnnouncement(isComplete ? caption : undefined);

  return (
    <AmountSummaryCard
      label={t('batches.progress.label')}
      amount={t('batches.progress.count', {
        count: completedCount,
        total: rows.length,
      })}
      caption={caption}
    >
      <View aria-hidden style={styles.bar}>
        <ProgressBar
          progress={isComplete ? 1 : completedCount / rows.length}
          color={isComplete ? colors.success : colors.primary}
          style={styles.bar}
        />
      </View>
    </AmountSummaryCard>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.sm, borderRadius: radii.pill },
});
