import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { radii, sizes, spacing } from '../../styles/theme';
import { Card } from './Card';

interface SkeletonProps {
  rowCount?: number;
}

export function Skeleton({ rowCount = 4 }: SkeletonProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const fill = { backgroundColor: colors.disabled, borderRadius: radii.pill };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-busy
      style={styles.container}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card
          key={index}
          style={[styles.row, { opacity: 1 - index / (rowCount + 1) }]}
        >
          <View style={[styles.icon, fill]} />
          <View style={styles.lines}>
            <View style={[styles.title, fill]} />
            <View style={[styles.subtitle, fill]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  icon: { width: sizes.touchTarget, height: sizes.touchTarget },
  lines: { flex: 1, gap: spacing.sm },
  title: { width: '60%', height: 14 },
  subtitle: { width: '35%', height: 10 },
});
