import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  Notice,
  QueryContent,
  Screen,
  ScreenList,
  SectionTitle,
} from '../../components/common';
import { ShareTemplateButton } from '../../components/suppliers/ShareTemplateButton';
import { useCsvImport } from '../../hooks/useCsvImport';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/types';
import {
  cacheBatchPreview,
  useListBatchPagesInfiniteQuery,
} from '../../store/api/batches';
import { useImportBatchMutation } from '../../store/api/generated';
import { useAppDispatch } from '../../store/hooks';
import { spacing } from '../../styles/theme';
import { BatchSummaryRow } from './BatchSummaryRow';

export function BatchesScreen({ navigation }: RootScreenProps<'Batches'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const query = useListBatchPagesInfiniteQuery();
  const [importBatch] = useImportBatchMutation();
  const { importFile, isImporting, importError } = useCsvImport(
    async (csvUpload) => {
      const preview = await importBatch({ csvUpload }).unwrap();
      dispatch(cacheBatchPreview(preview));
      navigation.navigate('BatchReview', { batchId: preview.id });
    },
  );

  const header = (
    <View style={styles.header}>
      <Card>
        <AppText variant="titleLarge">{t('batches.introTitle')}</AppText>
        <AppText tone="textSecondary">{t('batches.introHint')}</AppText>
        <Notice tone="error" message={importError} />
        <Button
          icon="document-text-outline"
          label={t('batches.importFile')}
          isLoading={isImporting}
          onPress={importFile}
        />
        <Button
          variant="secondary"
          icon="people-outline"
          label={t('batches.chooseSuppliers')}
          onPress={() => navigation.navigate('BatchSuppliers')}
        />
        <ShareTemplateButton />
      </Card>
      <SectionTitle title={t('batches.recent')} />
    </View>
  );

  return (
    <Screen title={t('batches.title')} isScrollable={false}>
      <ScreenList
        data={query.data?.pages.flatMap((page) => page.items) ?? []}
        keyExtractor={(batch) => batch.id}
        renderItem={({ item }) => <BatchSummaryRow batch={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryContent query={query}>
            {() => (
              <Notice icon="layers-outline" message={t('batches.empty')} />
            )}
          </QueryContent>
        }
        onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
});
