import { useServices } from '../../context/ServicesContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useOfflineReason } from '../../hooks/useIsOffline';
import { useTranslation } from '../../hooks/useTranslation';
import {
  useListAssetsQuery,
  useUpdateProfileMutation,
} from '../../store/api/generated';
import { OptionMenuRow } from './OptionMenuRow';

export function DisplayCurrencyRow() {
  const { t } = useTranslation();
  const { formatCurrencyName } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { snackbar } = useServices();
  const offlineReason = useOfflineReason();
  const user = useCurrentUser();
  const { data: assets } = useListAssetsQuery();
  const [updateProfile] = useUpdateProfileMutation();
  const options = (assets?.items ?? [])
    .filter(({ kind }) => kind === 'fiat')
    .map(({ id }) => ({
      value: id,
      label: id,
      description: formatCurrencyName(id),
    }));

  async function saveDisplayCurrency(displayCurrency: string) {
    const { error } = await updateProfile({
      profileUpdateRequest: { displayCurrency },
    });
    if (error) {
      snackbar.showMessage(getErrorMessage(error));
    }
  }

  return (
    <OptionMenuRow
      title={t('settings.displayCurrency')}
      icon="cash-outline"
      options={options}
      value={user.displayCurrency}
      disabledReason={offlineReason}
      onSelect={saveDisplayCurrency}
    />
  );
}
