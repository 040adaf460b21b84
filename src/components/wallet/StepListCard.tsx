import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import type { StepProgress, StepStatus } from '../../store/api/generated';
import { spacing, type Tone } from '../../styles/theme';
import { getAssetSymbol } from '../../utils/assets';
import { AppText, Card, IconBadge, type IconName, RowContent } from '../common';

const STATUS_BADGES: Record<StepStatus, { icon: IconName; tone: Tone }> = {
  unsigned: { icon: 'create-outline', tone: 'textSecondary' },
  pending: { icon: 'time-outline', tone: 'warning' },
  succeeded: { icon: 'checkmark', tone: 'success' },
  failed: { icon: 'close', tone: 'error' },
};

interface StepListCardProps {
  steps: StepProgress[];
  assetId: string;
}

export function StepListCard({ steps, assetId }: StepListCardProps) {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="titleSmall">
        {t('wallet.steps.title')}
      </AppText>
      {steps.map((step) => {
        const { stepNumber } = step;
        const action = t(`wallet.steps.actions.${step.action}`, {
          symbol: getAssetSymbol(assetId),
        });
        const status = t(`wallet.steps.statuses.${step.status}`);
        return (
          <View
            key={stepNumber}
            accessible
            aria-label={t('wallet.steps.label', { stepNumber, action, status })}
          >
            <RowContent
              title={action}
              subtitle={status}
              leading={<IconBadge {...STATUS_BADGES[step.status]} size={32} />}
            />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
