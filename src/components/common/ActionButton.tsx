import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../styles/theme';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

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
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.container}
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
    minWidth: 60,
    alignItems: 'center',
    gap: spacing.xs,
  },
});
