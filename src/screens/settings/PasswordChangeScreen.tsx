import { useForm } from 'react-hook-form';

import {
  Button,
  Card,
  DiscardChangesGuard,
  Notice,
  PasswordField,
  Screen,
} from '../../components/common';
import { NewPasswordField } from '../../components/session/credentialFields';
import { useServices } from '../../context/ServicesContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOfflineReason } from '../../hooks/useIsOffline';
import { useSubmitError } from '../../hooks/useSubmitError';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/types';
import { useChangePasswordMutation } from '../../store/api/generated';

export function PasswordChangeScreen({
  navigation,
}: RootScreenProps<'PasswordChange'>) {
  const { t } = useTranslation();
  const { snackbar } = useServices();
  const { hasPassword } = useCurrentUser();
  const offlineReason = useOfflineReason();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { submitError, setSubmitError } = useSubmitError(form);
  const { isDirty, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(
    async ({ currentPassword, newPassword }) => {
      const passwordChangeRequest = {
        newPassword,
        currentPassword: hasPassword ? currentPassword : null,
      };
      try {
        await changePassword({ passwordChangeRequest }).unwrap();
        snackbar.showMessage(t('settings.password.saved'));
        navigation.goBack();
      } catch (error) {
        setSubmitError(error);
      }
    },
  );

  return (
    <Screen
      title={t(
        hasPassword ? 'settings.password.change' : 'settings.password.set',
      )}
      footer={
        <Button
          label={t('settings.password.submit')}
          isLoading={isSubmitting}
          disabledReason={offlineReason}
          onPress={submitForm}
        />
      }
    >
      <Card>
        {hasPassword && (
          <PasswordField
            control={form.control}
            name="currentPassword"
            label={t('settings.password.current')}
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
        )}
        <NewPasswordField
          control={form.control}
          name="newPassword"
          label={t('auth.newPassword')}
          onSubmitEditing={submitForm}
        />
      </Card>
      <Notice tone="error" message={submitError} />
      <Notice message={t('settings.password.hint')} />
      <DiscardChangesGuard hasChanges={isDirty && !isSubmitting} />
    </Screen>
  );
}
