import { StyleSheet, View } from 'react-native';

import { EmptyState, IconBadge, ListRow } from '../components/common';
import { useTranslation } from '../hooks/useTranslation';
import { spacing } from '../styles/theme';
import { useQuickActions } from './useQuickActions';

interface QuickActionListProps {
  /** Called before the selected action navigates. */
  onSelect: () => void;
}

export function QuickActionList({ onSelect }: QuickActionListProps) {
  const { t } = useTranslation();
  const actions = useQuickActions();

  if (actions.length === 0) {
    return (
      <EmptyState
        icon="hourglass-outline"
        title={t('menu.quickActions.emptyTitle')}
        hint={t('menu.quickActions.emptyHint')}
      />
    );
  }
  return (
    <View style={styles.container}>
      {actions.map(({ name, icon, disabledReason, openScreen }) => (
        <ListRow
          key={name}
          title={t(`menu.quickActions.${name}.title`)}
          titleVariant="titleMedium"
          subtitle={disabledReason ?? t(`menu.quickActions.${name}.hint`)}
          leading={
            disabledReason ? (
              <IconBadge icon={icon} tone="textSecondary" />
            ) : (
              <IconBadge icon={icon} variant="solid" />
            )
          }
          isDisabled={disabledReason !== null}
          onPress={() => {
            onSelect();
            openScreen();
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -spacing.lg },
});
