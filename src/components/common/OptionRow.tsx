import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { ListRow } from './ListRow';
import { MENU_ICON_SIZE } from './MenuRow';

export interface SelectOption<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** Disables the option and replaces its description. */
  disabledReason?: string | null;
}

interface OptionRowProps {
  option: SelectOption;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ option, isSelected, onPress }: OptionRowProps) {
  return (
    <ListRow
      role="radio"
      title={option.label}
      titleVariant={isSelected ? 'titleMedium' : 'bodyLarge'}
      subtitle={option.disabledReason ?? option.description}
      leading={
        option.icon && <IconBadge icon={option.icon} size={MENU_ICON_SIZE} />
      }
      trailing={isSelected && <Icon name="checkmark-circle" tone="primary" />}
      isChecked={isSelected}
      isDisabled={Boolean(option.disabledReason)}
      onPress={onPress}
    />
  );
}
