import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { AppText } from '../common';

export interface PageHeadingProps {
  title: string;
  subtitle?: string;
}

export function PageHeading({ title, subtitle }: PageHeadingProps) {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="headlineMedium" align="center">
        {title}
      </AppText>
      {subtitle ? (
        <AppText tone="textSecondary" align="center">
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, marginBottom: spacing.sm },
});
