import { Button, Card, PasswordField } from '../../components/common';
import { BrandedScreen } from '../../components/session/BrandedScreen';
import { EmailField } from '../../components/session/credentialFields';
import { useAuthRequests } from '../../hooks/useAuthRequests';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/types';
import { CredentialActions } from './CredentialActions';
import { OtpStep } from './OtpStep';
import { useCredentialForm } from './useCredentialForm';

interface SignInValues {
  email: string;
  password: string;
}

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const requests = useAuthRequests();
  const { form, ...flow } = useCredentialForm<SignInValues>({
    defaultValues: { email: '', password: '' },
    submitWithPassword: requests.signInWithPassword,
    requestOtp: ({ email }) => requests.requestOtp({ email }),
    submitWithOtp: ({ email }, otp) => requests.signInWithOtp({ email, otp }),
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
    <BrandedScreen title={t('auth.signIn.title')}>
      <Card>
        <EmailField
          control={form.control}
          name="email"
          {...flow.emailFieldProps}
        />
        {flow.usesPassword && (
          <PasswordField
            control={form.control}
            name="password"
            label={t('auth.password')}
            returnKeyType="go"
            onSubmitEditing={flow.submitForm}
          />
        )}
        <CredentialActions submitLabel={t('auth.signIn.submit')} flow={flow} />
      </Card>
      {flow.usesPassword && (
        <Button
          label={t('auth.signIn.forgotPassword')}
          variant="text"
          onPress={() =>
            navigation.navigate('PasswordReset', {
              email: form.getValues('email'),
            })
          }
        />
      )}
    </BrandedScreen>
  );
}
