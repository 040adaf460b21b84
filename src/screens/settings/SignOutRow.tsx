import { useState } from 'react';

import { ConfirmationSheet, MenuRow } from '../../components/common';
import { useTranslation } from '../../hooks/useTranslation';
import { useAppDispatch } from '../../store/hooks';
import { endSession } from '../../store/sessionThunks';

export function SignOutRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <MenuRow
        isDestructive
        icon="log-out-outline"
        title={t('auth.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isDestructive
        isVisible={isConfirming}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.confirm')}
        onConfirm={() => dispatch(endSession('signOut'))}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
