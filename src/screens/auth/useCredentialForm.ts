import { useState } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
} from 'react-hook-form';

import { useSubmitError } from '../../hooks/useSubmitError';
import { getFieldErrorCodes } from '../../services/apiError';

interface CredentialFormOptions<Values> {
  defaultValues: DefaultValues<Values>;
  /** If omitted, the form always continues with an emailed code. */
  submitWithPassword?(values: Values): Promise<void>;
  requestOtp(values: Values): Promise<void>;
  submitWithOtp(values: Values, otp: string): Promise<void>;
}

/** A signed-out form that is submitted either with a password or, on a second page, with an emailed code. */
export function useCredentialForm<Values extends FieldValues>({
  defaultValues,
  submitWithPassword,
  requestOtp,
  submitWithOtp,
}: CredentialFormOptions<Values>) {
  const form = useForm<Values>({ defaultValues });
  const { submitError, setSubmitError } = useSubmitError(form);
  const [usesPassword, setUsesPassword] = useState(
    submitWithPassword !== undefined,
  );
  const [isOtpSent, setIsOtpSent] = useState(false);

  const submitForm = form.handleSubmit(async (values) => {
    try {
      if (usesPassword) {
        await submitWithPassword?.(values);
      } else {
        await requestOtp(values);
        setIsOtpSent(true);
      }
    } catch (error) {
      setSubmitError(error);
    }
  });

  async function submitOtp(otp: string) {
    try {
      await submitWithOtp(form.getValues(), otp);
    } catch (error) {
      const isFirstPageError = Object.keys(getFieldErrorCodes(error)).some(
        (name) => name in form.getValues(),
      );
      if (!isFirstPageError) {
        throw error;
      }
      setIsOtpSent(false);
      setSubmitError(error);
    }
  }

  function toggleMethod() {
    form.clearErrors();
    setUsesPassword(!usesPassword);
  }

  return {
    form,
    submitForm,
    submitError,
    isSubmitting: form.formState.isSubmitting,
    usesPassword,
    toggleMethod,
    emailFieldProps: usesPassword
      ? {
          returnKeyType: 'next' as const,
          onSubmitEditing: () => form.setFocus('password' as FieldPath<Values>),
        }
      : { returnKeyType: 'go' as const, onSubmitEditing: submitForm },
    isOtpSent,
    otpStepProps: {
      onSubmit: submitOtp,
      onResend: () => requestOtp(form.getValues()),
      onBack: () => setIsOtpSent(false),
    },
  };
}
