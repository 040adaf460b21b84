import {
  usePreferences,
  useUpdatePreferences,
} from '../../hooks/usePreferences';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from '../common';

export function BalanceVisibilityButton() {
  const { t } = useTranslation();
  const { areBalancesHidden } = usePreferences();
  const updatePreferences = useUpdatePreferences();

  return (
    <IconButton
      icon={areBalancesHidden ? 'eye-off-outline' : 'eye-outline'}
      label={t(
        areBalancesHidden ? 'account.showBalances' : 'account.hideBalances',
      )}
      tone="textSecondary"
      onPress={() =>
        updatePreferences({ areBalancesHidden: !areBalancesHidden })
      }
    />
  );
}
