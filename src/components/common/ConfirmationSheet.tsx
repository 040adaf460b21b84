import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Notice } from './Notice';

interface ConfirmationSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  errorMessage?: string | null;
  children?: ReactNode;
}

export function ConfirmationSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive = false,
  isLoading,
  errorMessage,
  children,
}: ConfirmationSheetProps) {
  const { t } = useTranslation();

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onCancel}>
      <AppText tone="textSecondary">{message}</AppText>
      {children}
      <Notice tone="error" message={errorMessage} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={onCancel}
      />
    </BottomSheet>
  );
}
