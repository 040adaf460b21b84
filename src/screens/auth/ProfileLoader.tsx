import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { Button, Notice } from '../../components/common';
import { BrandedScreen } from '../../components/session/BrandedScreen';
import { SignOutButton } from '../../components/session/SignOutButton';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useServerSync } from '../../hooks/useServerSync';
import { useTranslation } from '../../hooks/useTranslation';
import { useGetProfileQuery } from '../../store/api/generated';

interface ProfileLoaderProps {
  children: ReactNode;
}

/** Connects to the server, and renders children once a cached or fetched profile exists. */
export function ProfileLoader({ children }: ProfileLoaderProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  // The request at launch also detects an unreachable server, however recent the cache is.
  const {
    currentData: user,
    error,
    isFetching,
    refetch,
  } = useGetProfileQuery(undefined, { refetchOnMountOrArgChange: true });
  useServerSync();

  if (user) {
    return children;
  }
  if (!error) {
    return (
      <BrandedScreen title={t('common.appName')}>
        <ActivityIndicator aria-label={t('common.loading')} />
      </BrandedScreen>
    );
  }
  return (
    <BrandedScreen title={t('common.appName')} footer={<SignOutButton />}>
      <Notice tone="error" message={getErrorMessage(error)} />
      <Button
        label={t('common.retry')}
        isLoading={isFetching}
        onPress={refetch}
      />
    </BrandedScreen>
  );
}
