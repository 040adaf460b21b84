import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';

interface SectionTitleProps {
  title: string;
  action?: ButtonAction;
}

export function SectionTitle({ title, action }: SectionTitleProps) {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="titleMedium" style={styles.title}>
        {title}
      </AppText>
      {action && <Button {...action} variant="text" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    alignItems: 'center',
    marginTop: spacing.xs,
    paddingLeft: spacing.xs,
  },
  title: { flexGrow: 1, maxWidth: '100%', fontSize: 18, lineHeight: 24 },
  action: {
    marginVertical: -10,
    marginLeft: -spacing.md,
    marginRight: -spacing.sm,
  },
});
