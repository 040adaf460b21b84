import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { radii, spacing, type Tone } from '../../styles/theme';
import { AppText, Icon, type IconName } from '../common';

const MARKERS = {
  done: { name: 'checkmark-circle', tone: 'success' },
  current: { name: 'radio-button-on', tone: 'primary' },
  upcoming: { name: 'ellipse-outline', tone: 'textSecondary' },
  failed: { name: 'alert-circle', tone: 'error' },
  cancelled: { name: 'close-circle', tone: 'textSecondary' },
} satisfies Record<string, { name: IconName; tone: Tone }>;

export type TimelineStepState = keyof typeof MARKERS;

interface TimelineStepProps {
  title: string;
  caption?: string | null;
  state: TimelineStepState;
  isLast: boolean;
}

export function TimelineStep({
  title,
  caption,
  state,
  isLast,
}: TimelineStepProps) {
  const { colors } = useAppTheme();
  const connectorColor = state === 'done' ? colors.success : colors.outline;

  return (
    <View accessible style={styles.container}>
      <View style={styles.marker}>
        <Icon {...MARKERS[state]} />
        {!isLast && (
          <View
            style={[styles.connector, { backgroundColor: connectorColor }]}
          />
        )}
      </View>
      <View style={[styles.texts, !isLast && styles.spacedTexts]}>
        <AppText
          variant="titleSmall"
          tone={state === 'upcoming' ? 'textSecondary' : 'text'}
        >
          {title}
        </AppText>
        {caption ? (
          <AppText variant="bodySmall" tone="textSecondary">
            {caption}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', gap: spacing.md },
  marker: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: 2, borderRadius: radii.pill },
  texts: { flex: 1 },
  spacedTexts: { paddingBottom: spacing.md },
});
