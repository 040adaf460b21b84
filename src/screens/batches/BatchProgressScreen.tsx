import { StyleSheet, View } from 'react-native';

import {
  Button,
  GroupedIdentifier,
  Notice,
  OfflineNotice,
  Screen,
  ScreenList,
} from '../../components/common';
import { FormPlaceholder } from '../../components/payments/FormPlaceholder';
import { TransactionRow } from '../../components/transactions/TransactionRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOutgoingDisabledReason } from '../../hooks/useOutgoingDisabledReason';
import { useTranslation } from '../../hooks/useTranslation';
import { useWalletAccess } from '../../hooks/useWalletAccess';
import type { RootScreenProps } from '../../navigation/types';
import { useBackLock } from '../../navigation/useBackLock';
import { type RowProgress, useGetBatchQuery } from '../../store/api/generated';
import { spacing } from '../../styles/theme';
import { BatchProgressCard } from './BatchProgressCard';
import { sortProgressRows } from './batchRows';
import { useBatchSigning } from './useBatchSigning';

export function BatchProgressScreen({
  navigation,
  route,
}: RootScreenProps<'BatchProgress'>) {
  const { t } = useTranslation();
  const { batchId } = route.params;
  const query = useGetBatchQuery(
    { batchId },
    { refetchOnMountOrArgChange: true },
  );
  const outgoingDisabledReason = useOutgoingDisabledReason();
  const { signingBlocker } = useWalletAccess();
  const { signRows, progressLabel } = useBatchSigning();
  const { runAction, isRunning: isSigning, errorMessage } = useAsyncAction();
  useBackLock(isSigning);

  const title = t('batches.progress.title');
  if (!query.currentData) {
    return <FormPlaceholder title={title} queries={[query]} />;
  }

  const rows = query.currentData.items;
  const unpaidCount = rows.filter(({ isPayable }) => isPayable).length;
  const unsignedTransactions = rows.flatMap(({ transaction }) =>
    transaction?.status === 'awaiting_signature' ? transaction : [],
  );

  function renderMainAction() {
    if (unsignedTransactions.length > 0 || isSigning) {
      const promptMessage = t('batches.sign', {
        count: unsignedTransactions.length,
      });
      return (
        <Button
          icon="finger-print"
          label={progressLabel ?? promptMessage}
          isLoading={isSigning}
          disabledReason={outgoingDisabledReason ?? signingBlocker}
          onPress={() =>
            runAction(() =>
              signRows(unsignedTransactions, { promptMessage }).finally(
                query.refetch,
              ),
            )
          }
        />
      );
    }
    if (unpaidCount > 0) {
      return (
        <Button
          label={t('batches.reviewUnpaid', { count: unpaidCount })}
          disabledReason={outgoingDisabledReason}
          onPress={() => navigation.navigate('BatchReview', { batchId })}
        />
      );
    }
    return <Button label={t('common.done')} onPress={navigation.popToTop} />;
  }

  function renderRow({ id: rowId, transaction, isPayable }: RowProgress) {
    return (
      <>
        {transaction && <TransactionRow transaction={transaction} />}
        {transaction?.status === 'awaiting_signature' &&
          transaction.counterparty.address !== null && (
            <GroupedIdentifier
              value={transaction.counterparty.address}
              hasHighlightedEnds
              align="center"
            />
          )}
        {isPayable && (
          <Button
            variant="text"
            icon="refresh"
            label={t('batches.retryRow')}
            style={styles.retry}
            onPress={() =>
              navigation.navigate('BatchReview', { batchId, rowId })
            }
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title={title}
      isScrollable={false}
      footer={
        <>
          <Notice tone="error" message={errorMessage} />
          {renderMainAction()}
        </>
      }
    >
      <ScreenList
        data={sortProgressRows(
          rows.filter(({ transaction }) => transaction !== null),
        )}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={
          <View style={styles.header}>
            <OfflineNotice fetchedAt={query.fulfilledTimeStamp} />
            <BatchProgressCard rows={rows} />
          </View>
        }
        onRefresh={query.refetch}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  retry: { alignSelf: 'flex-end' },
});
