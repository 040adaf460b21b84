import { LinearGradient } from 'expo-linear-gradient';
import Svg, { Path } from 'react-native-svg';

import { useAppTheme } from '../../hooks/useAppTheme';

// The same path as in assets/mark.svg.
const COMPASS_STAR_PATH =
  'M50 16 57.5 42.5 84 50 57.5 57.5 50 84 42.5 57.5 16 50 42.5 42.5Z';

interface BrandMarkProps {
  size?: number;
}

export function BrandMark({ size = 84 }: BrandMarkProps) {
  const { colors } = useAppTheme();

  return (
    <LinearGradient
      aria-hidden
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={COMPASS_STAR_PATH} fill={colors.onGradient} />
      </Svg>
    </LinearGradient>
  );
}
