import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../styles/theme';

const MIN_BUTTON_WIDTH = 132;

interface ButtonRowProps {
  children: ReactNode;
}

/** Lays out buttons at equal widths, and stacks them when the text is too large for one row. */
export function ButtonRow({ children }: ButtonRowProps) {
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { flexBasis: MIN_BUTTON_WIDTH * fontScale }];

  return (
    <View style={styles.container}>
      {Children.map(
        children,
        (child) => child && <View style={cellStyle}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: spacing.md,
  },
  cell: { flexGrow: 1, flexShrink: 1 },
});
