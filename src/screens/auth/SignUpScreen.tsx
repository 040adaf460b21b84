import { Button, Card, SegmentedField } from '../../components/common';
import { BrandedScreen } from '../../components/session/BrandedScreen';
import {
  EmailField,
  NewPasswordField,
} from '../../components/session/credentialFields';
import { useAuthRequests } from '../../hooks/useAuthRequests';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/types';
import type { UserType } from '../../store/api/generated';
import { CredentialActions } from './CredentialActions';
import { OtpStep } from './OtpStep';
import { useCredentialForm } from './useCredentialForm';

const USER_TYPES: UserType[] = ['business', 'individual'];

interface SignUpValues {
  type: UserType;
  email: string;
  password: string;
}

export function SignUpScreen({ navigation, route }: RootScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const { invitationCode } = route.params;
  const requests = useAuthRequests();
  const { form, ...flow } = useCredentialForm<SignUpValues>({
    defaultValues: { type: 'business', email: '', password: '' },
    submitWithPassword: (values) =>
      requests.signUp({ ...values, invitationCode }),
    requestOtp: ({ email }) => requests.requestOtp({ email, invitationCode }),
    submitWithOtp: ({ type, email }, otp) =>
      requests.signUp({ type, email, otp, invitationCode }),
  });

  if (flow.isOtpSent) {
    return (
      <OtpStep
        hint={t('auth.otp.sent', { email: form.getValues('email') })}
        {...flow.otpStepProps}
      />
    );
  }
  return (
    <BrandedScreen title={t('auth.signUp.title')}>
      <Card>
        <SegmentedField
          control={form.control}
          name="type"
          label={t('auth.signUp.accountType')}
          options={USER_TYPES.map((value) => ({
            value,
            label: t(`auth.userTypes.${value}`),
          }))}
        />
        <EmailField
          control={form.control}
          name="email"
          {...flow.emailFieldProps}
        />
        {flow.usesPassword && (
          <NewPasswordField
            control={form.control}
            name="password"
            label={t('auth.password')}
            onSubmitEditing={flow.submitForm}
          />
        )}
        <CredentialActions submitLabel={t('auth.signUp.submit')} flow={flow} />
      </Card>
      <Button
        label={t('legal.title')}
        variant="text"
        onPress={() => navigation.navigate('Legal')}
      />
    </BrandedScreen>
  );
}
