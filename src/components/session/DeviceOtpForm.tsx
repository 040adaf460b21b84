import { useEffect } from 'react';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import {
  useRequestDeviceOtpMutation,
  useVerifyDeviceMutation,
} from '../../store/api/generated';
import { Notice } from '../common';
import { OtpForm } from './OtpForm';

interface DeviceOtpFormProps {
  onConfirmed(): void;
}

/** Emails a code on mount. Entering it confirms both this device and the email address. */
export function DeviceOtpForm({ onConfirmed }: DeviceOtpFormProps) {
  const getErrorMessage = useErrorMessage();
  const [sendFirstOtp, firstRequest] = useRequestDeviceOtpMutation();
  const [sendNextOtp] = useRequestDeviceOtpMutation();
  const [verifyDevice] = useVerifyDeviceMutation();

  useEffect(() => {
    void sendFirstOtp();
  }, [sendFirstOtp]);

  async function submitOtp(otp: string) {
    await verifyDevice({ deviceVerificationRequest: { otp } }).unwrap();
    onConfirmed();
  }

  function resendOtp() {
    firstRequest.reset();
    return sendNextOtp().unwrap();
  }

  return (
    <>
      <Notice
        tone="error"
        message={firstRequest.error && getErrorMessage(firstRequest.error)}
      />
      <OtpForm onSubmit={submitOtp} onResend={resendOtp} />
    </>
  );
}
