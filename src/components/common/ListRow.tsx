import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { radii, spacing } from '../../styles/theme';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  role?: 'button' | 'link' | 'radio' | 'checkbox' | 'switch';
  isChecked?: boolean;
  isDisabled?: boolean;
}

/** A flat row on the surface color. It is pressable if `onPress` is set. */
export function ListRow({
  onPress,
  role,
  isChecked,
  isDisabled,
  titleTone,
  ...contentProps
}: ListRowProps) {
  const { colors } = useAppTheme();
  const style = [styles.container, { backgroundColor: colors.surface }];
  const content = (
    <RowContent
      {...contentProps}
      titleTone={isDisabled ? 'textSecondary' : titleTone}
    />
  );

  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
  },
});
