import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { AppText, Card, HeadlineAmount } from '../common';

interface AmountSummaryCardProps {
  label: string;
  amount: string;
  caption?: string;
  children?: ReactNode;
}

/** The main figure of a review. */
export function AmountSummaryCard({
  label,
  amount,
  caption,
  children,
}: AmountSummaryCardProps) {
  return (
    <Card variant="raised">
      <View accessible style={styles.texts}>
        <AppText tone="textSecondary" align="center">
          {label}
        </AppText>
        <HeadlineAmount align="center">{amount}</HeadlineAmount>
        {caption ? (
          <AppText variant="bodySmall" tone="textSecondary" align="center">
            {caption}
          </AppText>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2, paddingVertical: spacing.xs },
});
