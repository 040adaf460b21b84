import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useTranslation } from '../../hooks/useTranslation';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { Notice } from '../common';

const ICONS = {
  none: 'shield-checkmark-outline',
  pending: 'hourglass-outline',
  rejected: 'alert-circle-outline',
} as const;

/** Renders nothing for a verified user. */
export function VerificationBanner() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { kycStatus } = useCurrentUser();

  if (kycStatus === 'verified') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={ICONS[kycStatus]}
      title={t(`account.verificationBanner.${kycStatus}.title`)}
      message={t(`account.verificationBanner.${kycStatus}.message`)}
      action={{
        label: t(`account.verificationBanner.${kycStatus}.action`),
        onPress: () => navigation.navigate('Verification'),
      }}
    />
  );
}
