import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSubmitError } from '../../hooks/useSubmitError';
import { getFieldErrorCodes } from '../../services/apiError';
import {
  type ProfileResponse,
  useSubmitKycMutation,
} from '../../store/api/generated';
import type { PickedFile } from '../../types/services';

export interface VerificationValues {
  legalName: string;
  dateOfBirth: string;
  companyName: string;
  registrationNumber: string;
  country: string;
  city: string;
  addressLine: string;
  photo: PickedFile | null;
}

const FIELDS_BY_STEP = {
  email: [],
  person: ['legalName', 'dateOfBirth'],
  company: ['companyName', 'registrationNumber'],
  homeAddress: ['country', 'city', 'addressLine'],
  companyAddress: ['country', 'city', 'addressLine'],
  photo: ['photo'],
} satisfies Record<string, (keyof VerificationValues)[]>;

export type VerificationStep = keyof typeof FIELDS_BY_STEP;

function listSteps(user: ProfileResponse): VerificationStep[] {
  const steps: VerificationStep[] =
    user.type === 'business'
      ? ['person', 'company', 'companyAddress', 'photo']
      : ['person', 'homeAddress', 'photo'];
  return user.isDeviceVerified ? steps : ['email', ...steps];
}

function getDefaultValues(user: ProfileResponse): VerificationValues {
  return {
    legalName: user.legalName ?? '',
    dateOfBirth: '',
    companyName: user.companyName ?? '',
    registrationNumber: '',
    country: user.country ?? '',
    city: user.city ?? '',
    addressLine: user.addressLine ?? '',
    photo: null,
  };
}

export function useVerificationForm() {
  const user = useCurrentUser();
  const [submitKyc] = useSubmitKycMutation();
  const form = useForm({ defaultValues: getDefaultValues(user) });
  const { submitError, setSubmitError } = useSubmitError(form);
  // The list is fixed at the start, so that confirming the email does not renumber the steps.
  const [steps] = useState(() => listSteps(user));
  const [stepIndex, setStepIndex] = useState(0);
  const isLastStep = stepIndex === steps.length - 1;
  const showNextStep = () => setStepIndex(stepIndex + 1);

  function showFirstInvalidStep(error: unknown) {
    const errorCodes = getFieldErrorCodes(error);
    const invalidIndex = steps.findIndex((step) =>
      FIELDS_BY_STEP[step].some((name) => name in errorCodes),
    );
    if (invalidIndex >= 0) {
      setStepIndex(invalidIndex);
    }
  }

  // handleSubmit validates only the mounted fields, which are those of the current step.
  const submitStep = form.handleSubmit(async ({ photo, ...details }) => {
    if (!isLastStep || !photo) {
      showNextStep();
      return;
    }
    try {
      await submitKyc({
        kycRequest: { ...details, photo: photo.formValue },
      }).unwrap();
    } catch (error) {
      showFirstInvalidStep(error);
      setSubmitError(error);
    }
  });

  return {
    form,
    step: steps[stepIndex],
    stepIndex,
    stepCount: steps.length,
    isLastStep,
    hasPreviousStep: stepIndex > steps.indexOf('person'),
    showNextStep,
    showPreviousStep: () => setStepIndex(stepIndex - 1),
    submitStep,
    submitError,
    isSubmitting: form.formState.isSubmitting && isLastStep,
    isDirty: form.formState.isDirty,
  };
}
