import { StyleSheet, useWindowDimensions } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { sizes, spacing } from '../../styles/theme';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

const MIN_WIDTH = 60;

interface ActionButtonProps extends ButtonAction {
  icon: IconName;
  /** The screen must show the reason. */
  isDisabled?: boolean;
}

/** An accent circle above its label, for a row of equally important actions. */
export function ActionButton({
  label,
  icon,
  onPress,
  isDisabled = false,
}: ActionButtonProps) {
  const { fontScale } = useWindowDimensions();
  const isCompactLayout = useIsCompactLayout();
  const minWidth = MIN_WIDTH * fontScale;
  // In a compact layout, a long label needs more than an equal share of the row.
  const flexBasis = isCompactLayout ? 'auto' : minWidth;

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.container, { minWidth, flexBasis }]}
    >
      <IconBadge
        icon={icon}
        size={sizes.control}
        variant={isDisabled ? 'tinted' : 'solid'}
        tone={isDisabled ? 'textSecondary' : 'primary'}
      />
      <AppText
        variant="labelMedium"
        tone={isDisabled ? 'textSecondary' : 'text'}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
  },
});
