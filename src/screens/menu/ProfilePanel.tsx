import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Badge,
  Icon,
  IconBadge,
  TopPanel,
  Touchable,
} from '../../components/common';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useTranslation } from '../../hooks/useTranslation';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { radii, spacing } from '../../styles/theme';

const AVATAR_SIZE = 60;

export function ProfilePanel() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { holderName, email, type, kycStatus } = useCurrentUser();

  return (
    <TopPanel bottomRadius={radii.profilePanel}>
      <Touchable
        onPress={() => navigation.navigate('Profile')}
        style={styles.profile}
      >
        <IconBadge
          icon={type === 'business' ? 'storefront-outline' : 'person-outline'}
          variant="solid"
          size={AVATAR_SIZE}
        />
        <View style={styles.texts}>
          <AppText variant="titleLarge" numberOfLines={2}>
            {holderName ?? t('menu.profile')}
          </AppText>
          <AppText variant="bodySmall" tone="textSecondary" numberOfLines={1}>
            {email}
          </AppText>
          <View style={styles.badges}>
            <Badge label={t(`menu.userType.${type}`)} tone="textSecondary" />
            <Badge
              label={t(`verification.status.${kycStatus}`)}
              tone={kycStatus === 'verified' ? 'success' : 'warning'}
            />
          </View>
        </View>
        <Icon name="chevron-forward" size={18} tone="textSecondary" />
      </Touchable>
    </TopPanel>
  );
}

const styles = StyleSheet.create({
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  texts: { flex: 1 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
});
