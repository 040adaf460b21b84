import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../../hooks/useTranslation';
import { AppText } from '../AppText';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';

export interface FieldLayoutProps extends FieldMessageProps {
  label: string;
  isOptional?: boolean;
  children: ReactNode;
}

/** A control with its label above, and its hint or error below. */
export function FieldLayout({
  label,
  isOptional,
  children,
  ...messageProps
}: FieldLayoutProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <AppText tone="textSecondary" style={styles.label}>
        {isOptional ? t('common.optionalLabel', { label }) : label}
      </AppText>
      {children}
      <FieldMessage {...messageProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  label: { fontSize: 14 },
});
