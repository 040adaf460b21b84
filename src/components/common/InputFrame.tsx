import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { radii, sizes, spacing } from '../../styles/theme';

export interface InputFrameProps {
  children: ReactNode;
  isFocused?: boolean;
  isInvalid?: boolean;
  /** `surface` is for a field outside a card or panel. */
  fill?: 'background' | 'surface';
}

/** The bordered box around text inputs and pickers. */
export function InputFrame({
  children,
  isFocused,
  isInvalid,
  fill = 'background',
}: InputFrameProps) {
  const { colors } = useAppTheme();
  const validBorderColor = isFocused ? colors.primary : colors.outline;

  return (
    <View
      style={[
        styles.container,
        {
          backgroundColor: colors[fill],
          borderColor: isInvalid ? colors.error : validBorderColor,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radii.field,
  },
});
