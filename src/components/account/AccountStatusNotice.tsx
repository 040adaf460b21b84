import { useTranslation } from '../../hooks/useTranslation';
import type { AccountStatus } from '../../store/api/generated';
import { Notice } from '../common';

interface AccountStatusNoticeProps {
  status: AccountStatus;
}

/** Renders nothing for an active account. */
export function AccountStatusNotice({ status }: AccountStatusNoticeProps) {
  const { t } = useTranslation();

  if (status === 'active') {
    return null;
  }
  return (
    <Notice
      tone="error"
      icon={status === 'frozen' ? 'snow-outline' : 'lock-closed-outline'}
      title={t(`account.statusNotice.${status}.title`)}
      message={t(`account.statusNotice.${status}.message`)}
    />
  );
}
