import { usePreventRemove } from '@react-navigation/native';

import { BrandedScreen } from '../../components/session/BrandedScreen';
import { OtpForm } from '../../components/session/OtpForm';
import { useTranslation } from '../../hooks/useTranslation';

interface OtpStepProps {
  hint: string;
  onSubmit(otp: string): Promise<void>;
  onResend(): Promise<void>;
  onBack(): void;
}

/** The second page of a signed-out form. It is not a route, so that no password enters the navigation state. */
export function OtpStep({ hint, onSubmit, onResend, onBack }: OtpStepProps) {
  const { t } = useTranslation();
  usePreventRemove(true, onBack);

  return (
    <BrandedScreen
      icon="mail-outline"
      title={t('auth.otp.title')}
      subtitle={hint}
      onBack={onBack}
    >
      <OtpForm onSubmit={onSubmit} onResend={onResend} />
    </BrandedScreen>
  );
}
