import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../styles/theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

interface ExplanationListProps {
  items: { icon: IconName; title: string; text: string }[];
  tone?: Tone;
}

export function ExplanationList({ items, tone }: ExplanationListProps) {
  return (
    <View style={styles.container}>
      {items.map(({ icon, title, text }) => (
        <View key={title} accessible style={styles.row}>
          <IconBadge icon={icon} tone={tone} size={40} />
          <View style={styles.texts}>
            <AppText variant="titleSmall">{title}</AppText>
            <AppText variant="bodySmall" tone="textSecondary">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});
