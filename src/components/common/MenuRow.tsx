import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { ListRow } from './ListRow';

export const MENU_ICON_SIZE = 36;

interface MenuRowProps {
  title: string;
  icon?: IconName;
  subtitle?: string | null;
  /** The current setting, shown at the right. */
  value?: string;
  onPress?: () => void;
  isDestructive?: boolean;
  /** Disables the row and replaces its subtitle. */
  disabledReason?: string | null;
}

export function MenuRow({
  title,
  icon,
  subtitle,
  value,
  onPress,
  isDestructive = false,
  disabledReason,
}: MenuRowProps) {
  const isDisabled = Boolean(disabledReason);
  const iconTone = isDestructive ? 'error' : 'primary';

  return (
    <ListRow
      title={title}
      titleTone={isDestructive ? 'error' : 'text'}
      subtitle={disabledReason ?? subtitle}
      leading={
        icon && (
          <IconBadge
            icon={icon}
            tone={isDisabled ? 'textSecondary' : iconTone}
            variant="tile"
            size={MENU_ICON_SIZE}
          />
        )
      }
      trailing={value && <AppText tone="textSecondary">{value}</AppText>}
      hasChevron={Boolean(onPress) && !isDestructive && !isDisabled}
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );
}
