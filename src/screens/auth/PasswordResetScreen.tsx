import { Button, Card, Notice } from '../../components/common';
import { BrandedScreen } from '../../components/session/BrandedScreen';
import {
  EmailField,
  NewPasswordField,
} from '../../components/session/credentialFields';
import { useAuthRequests } from '../../hooks/useAuthRequests';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/types';
import { OtpStep } from './OtpStep';
import { useCredentialForm } from './useCredentialForm';

interface PasswordResetValues {
  email: string;
  newPassword: string;
}

export function PasswordResetScreen({
  route,
}: RootScreenProps<'PasswordReset'>) {
  const { t } = useTranslation();
  const requests = useAuthRequests();
  const { form, ...flow } = useCredentialForm<PasswordResetValues>({
    defaultValues: { email: route.params.email, newPassword: '' },
    requestOtp: ({ email }) => requests.requestOtp({ email }),
    submitWithOtp: (values, otp) => requests.resetPassword({ ...values, otp }),
  });

  if (flow.isOtpSent) {
    return (
      <OtpStep
        hint={t('auth.otp.sentIfMember', { email: form.getValues('email') })}
        {...flow.otpStepProps}
      />
    );
  }
  return (
    <BrandedScreen
      icon="key-outline"
      title={t('auth.reset.title')}
      subtitle={t('auth.reset.hint')}
    >
      <Card>
        <EmailField
          control={form.control}
          name="email"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <NewPasswordField
          control={form.control}
          name="newPassword"
          label={t('auth.newPassword')}
          onSubmitEditing={flow.submitForm}
        />
        <Notice tone="error" message={flow.submitError} />
        <Button
          label={t('auth.otp.request')}
          isLoading={flow.isSubmitting}
          onPress={flow.submitForm}
        />
      </Card>
      <Notice message={t('auth.reset.consequences')} />
    </BrandedScreen>
  );
}
