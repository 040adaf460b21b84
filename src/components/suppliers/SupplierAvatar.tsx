import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { getTint, radii, sizes } from '../../styles/theme';
import { AppText } from '../common';

interface SupplierAvatarProps {
  name: string;
}

function getInitials(name: string): string {
  const words = name
    .trim()
    .split(/\s+/)
    .filter((word) => word !== '&');
  return words
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

export function SupplierAvatar({ name }: SupplierAvatarProps) {
  const { colors } = useAppTheme();

  return (
    <View
      aria-hidden
      style={[styles.container, { backgroundColor: getTint(colors.primary) }]}
    >
      <AppText variant="titleSmall" tone="primary" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
