import { StyleSheet } from 'react-native';

import { sizes, type Tone } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
}

export function IconButton({ icon, label, onPress, tone }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.container}
    >
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
