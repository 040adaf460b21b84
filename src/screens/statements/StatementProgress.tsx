import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { AppText } from '../../components/common';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../hooks/useTranslation';
import { radii, spacing } from '../../styles/theme';

interface StatementProgressProps {
  percent: number;
}

export function StatementProgress({ percent }: StatementProgressProps) {
  const { t } = useTranslation();
  useAnnouncement(t('statements.preparing'));

  return (
    <>
      <AppText variant="bodySmall" tone="textSecondary" align="center">
        {t('statements.progress', { percent })}
      </AppText>
      <View aria-hidden style={styles.bar}>
        <ProgressBar progress={percent / 100} style={styles.bar} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.xs, borderRadius: radii.pill },
});
