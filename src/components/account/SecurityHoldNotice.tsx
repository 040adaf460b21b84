import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { Notice } from '../common';

/** Renders nothing without an active hold. */
export function SecurityHoldNotice() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { holdEndsAt } = useCurrentUser();

  if (holdEndsAt === null) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="lock-closed-outline"
      title={t('account.securityHold.title', {
        time: formatDate(holdEndsAt, 'dateTime'),
      })}
      message={t('account.securityHold.message')}
    />
  );
}
