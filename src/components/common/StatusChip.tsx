import { useTranslation } from '../../hooks/useTranslation';
import type { Tone } from '../../styles/theme';
import { Badge } from './Badge';

export const STATUS_TONES = {
  draft: 'textSecondary',
  awaiting_signature: 'warning',
  submitted: 'warning',
  processing: 'warning',
  completed: 'success',
  failed: 'error',
  returned: 'error',
  cancelled: 'textSecondary',
} satisfies Record<string, Tone>;

interface StatusChipProps {
  status: keyof typeof STATUS_TONES;
}

export function StatusChip({ status }: StatusChipProps) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`common.transactionStatus.${status}`)}
      tone={STATUS_TONES[status]}
    />
  );
}
