import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, IconBadge, Touchable } from '../../components/common';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { radii, spacing } from '../../styles/theme';

const MIN_TILE_WIDTH = 80;

const ACTIONS = [
  { name: 'addSupplier', icon: 'person-add-outline', route: 'SupplierForm' },
  { name: 'scan', icon: 'qr-code-outline', route: 'InvoiceScan' },
  { name: 'batch', icon: 'layers-outline', route: 'Batches' },
] as const;

interface PayActionsProps {
  /** The screen must show the reason. */
  isDisabled: boolean;
}

export function PayActions({ isDisabled }: PayActionsProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const navigation = useRootNavigation();

  return (
    <View style={styles.container}>
      {ACTIONS.map(({ name, icon, route }) => (
        <Touchable
          key={name}
          disabled={isDisabled}
          onPress={() => navigation.navigate(route)}
          style={[
            styles.tile,
            {
              backgroundColor: colors.surface,
              flexBasis: MIN_TILE_WIDTH * fontScale,
            },
          ]}
        >
          <IconBadge
            icon={icon}
            variant={isDisabled ? 'tinted' : 'solid'}
            tone={isDisabled ? 'textSecondary' : 'primary'}
          />
          <AppText
            variant="labelMedium"
            tone={isDisabled ? 'textSecondary' : 'text'}
            align="center"
          >
            {t(`pay.actions.${name}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
});
