import {
  Button,
  MenuGroup,
  Notice,
  OfflineNotice,
  QueryContent,
  Screen,
} from '../../components/common';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDeviceConfirmation } from '../../hooks/useDeviceConfirmation';
import { useTranslation } from '../../hooks/useTranslation';
import { useListDevicePagesInfiniteQuery } from '../../store/api/devicePages';
import { DeviceRow } from './DeviceRow';

export function DevicesScreen() {
  const { t } = useTranslation();
  const { isDeviceVerified } = useCurrentUser();
  const confirmDevice = useDeviceConfirmation();
  const query = useListDevicePagesInfiniteQuery();

  return (
    <Screen
      title={t('settings.devices.title')}
      onRefresh={() => query.refetch()}
    >
      <OfflineNotice fetchedAt={query.fulfilledTimeStamp} />
      {!isDeviceVerified && (
        <Notice
          tone="warning"
          message={t('settings.devices.confirmHint')}
          action={{ label: t('auth.device.title'), onPress: confirmDevice }}
        />
      )}
      <QueryContent query={query}>
        {({ pages }) => (
          <>
            <MenuGroup>
              {pages
                .flatMap((page) => page.items)
                .map((device) => (
                  <DeviceRow key={device.id} device={device} />
                ))}
            </MenuGroup>
            {query.hasNextPage && (
              <Button
                label={t('settings.devices.showMore')}
                variant="text"
                isLoading={query.isFetchingNextPage}
                onPress={query.fetchNextPage}
              />
            )}
            <Notice message={t('settings.devices.hint')} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
