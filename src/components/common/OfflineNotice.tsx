import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useTranslation } from '../../hooks/useTranslation';
import type { DateInput } from '../../utils/dates';
import { Notice } from './Notice';

interface OfflineNoticeProps {
  /** When the cached data was fetched, such as a query's `fulfilledTimeStamp`. */
  fetchedAt: DateInput | undefined;
}

/** Shows the age of cached data while the server is unreachable. */
export function OfflineNotice({ fetchedAt }: OfflineNoticeProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isOffline = useIsOffline();

  if (!isOffline || fetchedAt === undefined) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      title={t('common.offline.title')}
      message={t('common.offline.asOf', {
        time: formatDate(fetchedAt, 'dateTime'),
      })}
    />
  );
}
