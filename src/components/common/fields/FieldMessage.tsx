import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { AppText } from '../AppText';

export interface FieldMessageProps {
  hint?: string;
  /** Replaces the hint and is announced. */
  errorMessage?: string;
}

export function FieldMessage({ hint, errorMessage }: FieldMessageProps) {
  useAnnouncement(errorMessage);

  if (errorMessage) {
    return (
      <AppText role="alert" variant="bodySmall" tone="error">
        {errorMessage}
      </AppText>
    );
  }
  return hint ? (
    <AppText variant="bodySmall" tone="textSecondary">
      {hint}
    </AppText>
  ) : null;
}
