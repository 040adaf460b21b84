import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useTranslation } from '../../hooks/useTranslation';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const message = getErrorMessage(error);
  useAnnouncement(message);

  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.loadFailedTitle')}
      hint={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
