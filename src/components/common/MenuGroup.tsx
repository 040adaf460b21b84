import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { useAppTheme } from '../../hooks/useAppTheme';
import { radii, spacing } from '../../styles/theme';
import { AppText } from './AppText';

interface MenuGroupProps {
  title?: string;
  children: ReactNode;
}

/** Joins rows into one card with dividers. Renders nothing if it has no rows. */
export function MenuGroup({ title, children }: MenuGroupProps) {
  const { colors } = useAppTheme();
  const rows = Children.toArray(children).filter(isValidElement);

  if (rows.length === 0) {
    return null;
  }
  return (
    <View style={styles.container}>
      {title ? (
        <AppText
          role="heading"
          variant="labelLarge"
          tone="textSecondary"
          style={styles.title}
        >
          {title}
        </AppText>
      ) : null}
      <View style={[styles.rows, { backgroundColor: colors.surface }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  title: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
  rows: { borderRadius: radii.row },
  divider: { marginHorizontal: spacing.lg },
});
