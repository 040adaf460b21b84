import { usePreventRemove } from '@react-navigation/native';

import {
  Button,
  Card,
  DiscardChangesGuard,
  Notice,
  Screen,
  StepDots,
} from '../../components/common';
import { DeviceOtpForm } from '../../components/session/DeviceOtpForm';
import { PageHeading } from '../../components/session/PageHeading';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useTranslation } from '../../hooks/useTranslation';
import { useVerificationForm } from './useVerificationForm';
import { VerificationFields } from './VerificationFields';

interface BackInterceptorProps {
  onBack(): void;
}

/** Redirects the header button, the iOS swipe and Android's back button to onBack. */
function BackInterceptor({ onBack }: BackInterceptorProps) {
  usePreventRemove(true, onBack);
  return null;
}

export function VerificationForm() {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const { form, step, ...flow } = useVerificationForm();

  const footer = step !== 'email' && (
    <>
      <Notice tone="error" message={flow.submitError} />
      <Button
        label={t(flow.isLastStep ? 'verification.submit' : 'common.continue')}
        isLoading={flow.isSubmitting}
        onPress={flow.submitStep}
      />
    </>
  );

  return (
    <>
      <Screen key={step} title={t('verification.title')} footer={footer}>
        <StepDots stepCount={flow.stepCount} currentIndex={flow.stepIndex} />
        <PageHeading
          title={t(`verification.steps.${step}.title`)}
          subtitle={t(`verification.steps.${step}.hint`, { email })}
        />
        {step === 'email' ? (
          <>
            <DeviceOtpForm onConfirmed={flow.showNextStep} />
            <Notice message={t('verification.emailHelp')} />
          </>
        ) : (
          <Card>
            <VerificationFields
              step={step}
              form={form}
              onSubmit={flow.submitStep}
            />
          </Card>
        )}
        {flow.isLastStep && (
          <Notice
            icon="lock-closed-outline"
            message={t('verification.privacy')}
          />
        )}
      </Screen>
      {flow.hasPreviousStep ? (
        <BackInterceptor onBack={flow.showPreviousStep} />
      ) : (
        <DiscardChangesGuard hasChanges={flow.isDirty} />
      )}
    </>
  );
}
