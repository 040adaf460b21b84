import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Button, Icon } from '../../components/common';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../hooks/useTranslation';
import { sizes, spacing } from '../../styles/theme';

const TICK_INTERVAL_MS = 250;
const WARNING_SECONDS = 10;
/** K2D has no tabular figures, so the digits would otherwise move the label. */
const TIME_WIDTH = 36;

interface QuoteCountdownProps {
  /** In epoch milliseconds. */
  deadline: number;
  onRenew: () => void;
}

function getRemainingSeconds(deadline: number): number {
  return Math.max(Math.ceil((deadline - Date.now()) / 1000), 0);
}

function formatSeconds(secondCount: number): string {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

/** Holds the timer's state, so that a tick renders nothing else. */
export function QuoteCountdown({ deadline, onRenew }: QuoteCountdownProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [secondCount, setSecondCount] = useState(() =>
    getRemainingSeconds(deadline),
  );
  const isExpired = secondCount === 0;
  const tone = secondCount <= WARNING_SECONDS ? 'warning' : 'textSecondary';
  useAnnouncement(isExpired ? t('review.expired') : undefined);

  useEffect(() => {
    const timer = setInterval(
      () => setSecondCount(getRemainingSeconds(deadline)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [deadline]);

  return (
    <View style={styles.row}>
      <View accessible role="timer" style={styles.row}>
        <Icon name="timer-outline" size={18} tone={tone} />
        <AppText tone={tone}>
          {t(isExpired ? 'review.expired' : 'review.expiresIn')}
        </AppText>
        {!isExpired && (
          <AppText
            variant="titleSmall"
            tone={tone}
            style={{ minWidth: TIME_WIDTH * fontScale }}
          >
            {formatSeconds(secondCount)}
          </AppText>
        )}
      </View>
      {isExpired && (
        <Button variant="text" label={t('review.refresh')} onPress={onRenew} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
