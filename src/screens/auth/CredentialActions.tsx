import { Button, Notice } from '../../components/common';
import { useTranslation } from '../../hooks/useTranslation';

interface CredentialActionsProps {
  /** The submit button's label while the form uses a password. */
  submitLabel: string;
  flow: {
    submitError?: string;
    isSubmitting: boolean;
    usesPassword: boolean;
    submitForm(): void;
    toggleMethod(): void;
  };
}

export function CredentialActions({
  submitLabel,
  flow,
}: CredentialActionsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="error" message={flow.submitError} />
      <Button
        label={flow.usesPassword ? submitLabel : t('auth.otp.request')}
        isLoading={flow.isSubmitting}
        onPress={flow.submitForm}
      />
      <Button
        label={t(flow.usesPassword ? 'auth.useOtp' : 'auth.usePassword')}
        variant="text"
        onPress={flow.toggleMethod}
      />
    </>
  );
}
