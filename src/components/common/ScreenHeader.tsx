import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { spacing } from '../../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title?: string;
  /** Set to false on a tab's first screen and at the end of a flow. */
  hasBackButton?: boolean;
  /** Replaces the default of popping the screen. */
  onBack?: () => void;
  headerRight?: ReactNode;
}

export function ScreenHeader({
  title,
  hasBackButton = true,
  onBack,
  headerRight,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  // useNavigation would throw on screens outside the navigator, such as the lock screen.
  const navigation = useContext(NavigationContext);
  const goBack =
    onBack ?? (navigation?.canGoBack() ? navigation.goBack : undefined);
  const backButton = hasBackButton && goBack && (
    <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
  );

  if (!title && !backButton && !headerRight) {
    return null;
  }
  return (
    <View style={styles.container}>
      {backButton}
      <View style={[styles.title, !backButton && styles.titleInset]}>
        {title ? (
          <AppText
            role="heading"
            variant={backButton ? 'headlineSmall' : 'headlineMedium'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      {headerRight}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
  },
  title: { flex: 1 },
  titleInset: { paddingLeft: spacing.sm },
});
