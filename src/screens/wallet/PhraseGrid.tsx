import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Card, Notice, Skeleton } from '../../components/common';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useCaptureProtection } from '../../hooks/useCaptureProtection';
import { useTranslation } from '../../hooks/useTranslation';
import { radii, spacing } from '../../styles/theme';

const MIN_CELL_WIDTH = 116;

interface PhraseGridProps {
  phrase: string;
}

/** Shows the words only after the attempt to block screen capture. */
export function PhraseGrid({ phrase }: PhraseGridProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const isReady = useCaptureProtection();
  const cellStyle = [
    styles.cell,
    {
      backgroundColor: colors.background,
      minWidth: MIN_CELL_WIDTH * fontScale,
    },
  ];

  if (!isReady) {
    return <Skeleton />;
  }
  return (
    <>
      <Card style={styles.grid}>
        {phrase.split(' ').map((word, index) => (
          <View
            key={index}
            accessible
            aria-label={t('wallet.phrase.word', { position: index + 1, word })}
            style={cellStyle}
          >
            <AppText
              variant="bodySmall"
              tone="textSecondary"
              align="right"
              style={styles.position}
            >
              {index + 1}
            </AppText>
            <AppText variant="titleMedium">{word}</AppText>
          </View>
        ))}
      </Card>
      <Notice tone="warning" message={t('wallet.phrase.warning')} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.md,
  },
  cell: {
    flexBasis: '45%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.field,
  },
  position: { minWidth: 18 },
});
