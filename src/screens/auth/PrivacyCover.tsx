import { StyleSheet, View } from 'react-native';

import { BrandMark } from '../../components/common';
import { useAppTheme } from '../../hooks/useAppTheme';

export function PrivacyCover() {
  const { colors } = useAppTheme();

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.container,
        { backgroundColor: colors.background },
      ]}
    >
      <BrandMark />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
