import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { ListRow } from './ListRow';
import { MENU_ICON_SIZE } from './MenuRow';

interface SwitchRowProps {
  title: string;
  value: boolean;
  onChange: (value: boolean) => void;
  icon?: IconName;
  subtitle?: string;
  /** Disables the row and replaces its subtitle. */
  disabledReason?: string | null;
}

/** The whole row is the touch target and the accessible switch. */
export function SwitchRow({
  title,
  value,
  onChange,
  icon,
  subtitle,
  disabledReason,
}: SwitchRowProps) {
  const isDisabled = Boolean(disabledReason);

  return (
    <ListRow
      role="switch"
      title={title}
      subtitle={disabledReason ?? subtitle}
      isChecked={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      leading={
        icon && <IconBadge icon={icon} variant="tile" size={MENU_ICON_SIZE} />
      }
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} disabled={isDisabled} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
