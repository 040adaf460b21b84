import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  Notice,
  Screen,
  ScreenList,
  SectionTitle,
} from '../../components/common';
import { FormPlaceholder } from '../../components/payments/FormPlaceholder';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useOutgoingDisabledReason } from '../../hooks/useOutgoingDisabledReason';
import { useTranslation } from '../../hooks/useTranslation';
import { useWalletAccess } from '../../hooks/useWalletAccess';
import type { RootScreenProps } from '../../navigation/types';
import { useBackLock } from '../../navigation/useBackLock';
import { useGetBatchPreviewQuery } from '../../store/api/batches';
import { spacing } from '../../styles/theme';
import { BatchPreviewRow } from './BatchPreviewRow';
import { hasErrors, hasWarnings, sortPreviewRows } from './batchRows';
import { BatchTotals } from './BatchTotals';
import { DeleteBatchButton } from './DeleteBatchButton';
import { useBatchConfirmation } from './useBatchConfirmation';

export function BatchReviewScreen({
  navigation,
  route,
}: RootScreenProps<'BatchReview'>) {
  const { t } = useTranslation();
  const { batchId, rowId } = route.params;
  const getErrorMessage = useErrorMessage();
  const outgoingDisabledReason = useOutgoingDisabledReason();
  const { signingBlocker } = useWalletAccess();
  const query = useGetBatchPreviewQuery(route.params);
  const preview = query.currentData;
  const rows = useMemo(() => sortPreviewRows(preview?.items ?? []), [preview]);
  const { confirmPreview, isConfirming, progressLabel, errorMessage } =
    useBatchConfirmation(rowId, query.refetch);
  useBackLock(isConfirming);

  const title = t('batches.reviewTitle');
  const deleteButton = !isConfirming && <DeleteBatchButton batchId={batchId} />;
  if (!preview) {
    return <FormPlaceholder title={title} queries={[query]} />;
  }
  if (rows.length === 0) {
    return (
      <Screen title={title} headerRight={deleteButton}>
        <EmptyState
          icon="layers-outline"
          title={t('batches.nothingToPay')}
          action={{ label: t('common.close'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const errorCount = rows.filter(hasErrors).length;
  const warningCount = rows.filter(hasWarnings).length;
  const previewError =
    query.error ?? (preview.error && { ...preview.error, status: null });
  const footer = (
    <>
      <Notice
        tone="error"
        message={
          errorMessage ?? (previewError && getErrorMessage(previewError))
        }
      />
      <Button
        icon="finger-print"
        label={progressLabel ?? t('batches.confirm', { count: rows.length })}
        isLoading={isConfirming || query.isFetching}
        isDisabled={preview.error !== null}
        disabledReason={
          errorCount > 0
            ? t('batches.errorCount', { count: errorCount })
            : (outgoingDisabledReason ??
              (preview.walletReviewHash ? signingBlocker : null))
        }
        onPress={() => confirmPreview(preview)}
      />
    </>
  );
  const totals = <BatchTotals preview={preview} />;

  return (
    <Screen
      title={title}
      headerRight={deleteButton}
      isScrollable={false}
      footer={footer}
    >
      <ScreenList
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item: row }) => (
          <BatchPreviewRow
            row={row}
            isDisabled={isConfirming}
            onPress={() => navigation.navigate('BatchRow', { batchId, row })}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {warningCount > 0 && (
              <Notice
                tone="warning"
                message={t('batches.warningCount', { count: warningCount })}
              />
            )}
            {errorCount === 0 && totals}
            <SectionTitle
              title={t('batches.paymentCount', { count: rows.length })}
            />
          </View>
        }
        // Rows to fix come before totals that do not include them yet.
        ListFooterComponent={errorCount > 0 ? totals : null}
        ListFooterComponentStyle={styles.footer}
        onRefresh={isConfirming ? undefined : query.refetch}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md },
});
