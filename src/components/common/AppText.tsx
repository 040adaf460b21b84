import type { TextStyle } from 'react-native';
import { Text, type TextProps } from 'react-native-paper';

import { useAppTheme } from '../../hooks/useAppTheme';
import type { Tone } from '../../styles/theme';

interface AppTextProps extends TextProps<never> {
  tone?: Tone;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'bodyMedium',
  tone = 'text',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useAppTheme();
  return (
    <Text
      {...textProps}
      variant={variant}
      style={[{ color: colors[tone], textAlign: align }, style]}
    />
  );
}
