import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing, type Tone } from '../../styles/theme';
import { AppText, IconBadge, type IconName } from '../common';

const ICON_SIZE = 72;

interface OutcomeHeaderProps {
  icon: IconName;
  tone: Tone;
  /** Announced when it changes. */
  title: string;
  message?: string;
}

export function OutcomeHeader({
  icon,
  tone,
  title,
  message,
}: OutcomeHeaderProps) {
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <IconBadge icon={icon} tone={tone} size={ICON_SIZE} />
      <AppText role="heading" variant="headlineMedium" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText tone="textSecondary" align="center">
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: spacing.xl,
  },
});
