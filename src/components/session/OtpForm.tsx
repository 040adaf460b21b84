import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useTranslation } from '../../hooks/useTranslation';
import { getFieldErrorCodes, hasErrorCode } from '../../services/apiError';
import { Button, Card } from '../common';
import { OTP_LENGTH, OtpField } from './OtpField';

interface OtpFormProps {
  /** Called when the last digit is entered. A rejection is shown beside the field. */
  onSubmit(otp: string): Promise<unknown>;
  onResend(): Promise<unknown>;
}

function isWrongOtp(error: unknown): boolean {
  return (
    hasErrorCode(error, 'otp_invalid') || 'otp' in getFieldErrorCodes(error)
  );
}

export function OtpForm({ onSubmit, onResend }: OtpFormProps) {
  const { t } = useTranslation();
  const { snackbar } = useServices();
  const getErrorMessage = useErrorMessage();
  const [otp, setOtp] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [isResending, setIsResending] = useState(false);

  async function submitOtp(enteredOtp: string) {
    if (enteredOtp.length < OTP_LENGTH) {
      setErrorMessage(t('auth.otp.incomplete'));
      return;
    }
    setIsSubmitting(true);
    try {
      await onSubmit(enteredOtp);
    } catch (error) {
      if (isWrongOtp(error)) {
        setOtp('');
      }
      setErrorMessage(
        isWrongOtp(error) ? t('auth.otp.wrong') : getErrorMessage(error),
      );
    } finally {
      setIsSubmitting(false);
    }
  }

  function changeOtp(nextOtp: string) {
    if (isSubmitting || nextOtp === otp) {
      return;
    }
    setOtp(nextOtp);
    setErrorMessage(undefined);
    if (nextOtp.length === OTP_LENGTH) {
      void submitOtp(nextOtp);
    }
  }

  async function resendOtp() {
    setIsResending(true);
    try {
      await onResend();
      setOtp('');
      setErrorMessage(undefined);
      snackbar.showMessage(t('auth.otp.resent'));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsResending(false);
    }
  }

  return (
    <Card>
      <OtpField value={otp} errorMessage={errorMessage} onChange={changeOtp} />
      <Button
        label={t('auth.otp.submit')}
        isLoading={isSubmitting}
        onPress={() => submitOtp(otp)}
      />
      <Button
        label={t('auth.otp.resend')}
        variant="text"
        isLoading={isResending}
        onPress={resendOtp}
      />
    </Card>
  );
}
