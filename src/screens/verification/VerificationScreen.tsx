import { useState } from 'react';

import { Button, type IconName, Notice } from '../../components/common';
import { BrandedScreen } from '../../components/session/BrandedScreen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useTranslation } from '../../hooks/useTranslation';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { KycStatus } from '../../store/api/generated';
import type { Tone } from '../../styles/theme';
import { formatRejectionReason } from './formatRejectionReason';
import { VerificationForm } from './VerificationForm';

type SubmittedStatus = Exclude<KycStatus, 'none'>;

const STATUS_ICONS: Record<SubmittedStatus, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'time-outline', tone: 'warning' },
  verified: { icon: 'checkmark', tone: 'success' },
  rejected: { icon: 'alert', tone: 'error' },
};

interface VerificationResultProps {
  status: SubmittedStatus;
  reason: string | null;
}

function VerificationResult({ status, reason }: VerificationResultProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [isResubmitting, setIsResubmitting] = useState(false);
  const isRejected = status === 'rejected';
  const title = t(`verification.result.${status}.title`);
  useAnnouncement(title);

  if (isResubmitting) {
    return <VerificationForm />;
  }
  return (
    <BrandedScreen
      {...STATUS_ICONS[status]}
      title={title}
      subtitle={t(`verification.result.${status}.hint`)}
      footer={
        <>
          {isRejected && (
            <Button
              label={t('verification.resubmit')}
              onPress={() => setIsResubmitting(true)}
            />
          )}
          <Button
            label={t('verification.goHome')}
            variant={isRejected ? 'text' : 'primary'}
            onPress={() => navigation.popTo('Tabs', { screen: 'HomeTab' })}
          />
        </>
      }
    >
      {isRejected && (
        <Notice tone="error" message={formatRejectionReason(reason, t)} />
      )}
    </BrandedScreen>
  );
}

export function VerificationScreen() {
  const { kycStatus, kycReason } = useCurrentUser();
  return kycStatus === 'none' ? (
    <VerificationForm />
  ) : (
    <VerificationResult key={kycStatus} status={kycStatus} reason={kycReason} />
  );
}
