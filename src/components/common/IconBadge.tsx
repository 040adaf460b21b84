import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { getTint, radii, sizes, type Tone } from '../../styles/theme';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  /** A tinted circle, a solid circle or a tinted rounded square. */
  variant?: 'tinted' | 'solid' | 'tile';
  size?: number;
}

export function IconBadge({
  icon,
  tone = 'primary',
  variant = 'tinted',
  size = sizes.touchTarget,
}: IconBadgeProps) {
  const { colors } = useAppTheme();
  const isSolid = variant === 'solid';

  return (
    <View
      style={[
        styles.container,
        {
          width: size,
          height: size,
          borderRadius: variant === 'tile' ? radii.field : radii.pill,
          backgroundColor: isSolid ? colors[tone] : getTint(colors[tone]),
        },
      ]}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.52)}
        tone={isSolid ? 'onPrimary' : tone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
