import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { ConfirmationSheet } from './ConfirmationSheet';

interface DiscardChangesGuardProps {
  /** For a form, `isDirty && !isSubmitting`, so that the submit handler can navigate. */
  hasChanges: boolean;
}

/** Asks for confirmation before the screen is removed by a button, a swipe or Android's back. */
export function DiscardChangesGuard({ hasChanges }: DiscardChangesGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  // A later screen of the flow removes this one when the flow completes.
  usePreventRemove(hasChanges && isFocused, ({ data }) =>
    setBlockedAction(data.action),
  );

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmationSheet
      isVisible={blockedAction !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
