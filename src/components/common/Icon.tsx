import Ionicons from '@expo/vector-icons/Ionicons';

import { useAppTheme } from '../../hooks/useAppTheme';
import type { Tone } from '../../styles/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** A decorative icon. The control that contains it carries the accessibility label. */
export function Icon({ name, size = 22, tone = 'text' }: IconProps) {
  const { colors } = useAppTheme();
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />;
}
