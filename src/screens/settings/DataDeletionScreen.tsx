import { useState } from 'react';

import {
  Button,
  Card,
  ConfirmationSheet,
  ExplanationList,
  Notice,
  Screen,
} from '../../components/common';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useOfflineReason } from '../../hooks/useIsOffline';
import { useTranslation } from '../../hooks/useTranslation';
import {
  useCancelDeletionRequestMutation,
  useRequestDeletionMutation,
} from '../../store/api/generated';

const TOPICS = [
  { name: 'conditions', icon: 'cash-outline' },
  { name: 'erased', icon: 'trash-outline' },
  { name: 'retained', icon: 'archive-outline' },
  { name: 'wallet', icon: 'key-outline' },
] as const;

function RequestButton() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const offlineReason = useOfflineReason();
  const [requestDeletion, { error, isLoading }] = useRequestDeletionMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={t('settings.deletion.request')}
        variant="destructive"
        disabledReason={offlineReason}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isDestructive
        isVisible={isConfirming}
        title={t('settings.deletion.confirmTitle')}
        message={t('settings.deletion.confirmMessage')}
        confirmLabel={t('settings.deletion.confirm')}
        isLoading={isLoading}
        errorMessage={error && getErrorMessage(error)}
        onConfirm={requestDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

function CancelRequestButton() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const offlineReason = useOfflineReason();
  const [cancelRequest, { error, isLoading }] =
    useCancelDeletionRequestMutation();

  return (
    <>
      <Notice tone="error" message={error && getErrorMessage(error)} />
      <Button
        label={t('settings.deletion.withdraw')}
        isLoading={isLoading}
        disabledReason={offlineReason}
        onPress={cancelRequest}
      />
    </>
  );
}

export function DataDeletionScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { deletionRequestedAt } = useCurrentUser();

  return (
    <Screen
      title={t('settings.deletion.title')}
      footer={deletionRequestedAt ? <CancelRequestButton /> : <RequestButton />}
    >
      {deletionRequestedAt && (
        <Notice
          tone="warning"
          icon="time-outline"
          title={t('settings.deletion.requested', {
            date: formatDate(deletionRequestedAt),
          })}
          message={t('settings.deletion.requestedHint')}
        />
      )}
      <Card>
        <ExplanationList
          items={TOPICS.map(({ name, icon }) => ({
            icon,
            title: t(`settings.deletion.topics.${name}.title`),
            text: t(`settings.deletion.topics.${name}.text`),
          }))}
        />
      </Card>
    </Screen>
  );
}
