import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { radii, spacing } from '../../styles/theme';

interface StepDotsProps {
  stepCount: number;
  /** Zero-based. */
  currentIndex: number;
}

export function StepDots({ stepCount, currentIndex }: StepDotsProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const label = t('common.stepProgress', {
    step: currentIndex + 1,
    total: stepCount,
  });
  useAnnouncement(label);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={styles.container}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === currentIndex && styles.currentDot,
            {
              backgroundColor:
                index <= currentIndex ? colors.primary : colors.outline,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  currentDot: { width: 24 },
});
