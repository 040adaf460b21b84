import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: ButtonAction;
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={64} tone="textSecondary" />
      <AppText role="heading" variant="titleLarge" align="center">
        {title}
      </AppText>
      {hint ? (
        <AppText tone="textSecondary" align="center">
          {hint}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  action: { minWidth: 180, maxWidth: '100%', marginTop: spacing.md },
});
