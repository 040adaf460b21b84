import { StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  IconBadge,
  ListRow,
  Notice,
  Screen,
  ScreenList,
} from '../../components/common';
import { OutcomeHeader } from '../../components/payments/OutcomeHeader';
import { ShareTemplateButton } from '../../components/suppliers/ShareTemplateButton';
import { useCsvImport } from '../../hooks/useCsvImport';
import { useRowErrorMessage } from '../../hooks/useRowErrorMessage';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/types';
import {
  type SupplierImportResult,
  useImportSuppliersMutation,
} from '../../store/api/generated';
import { spacing } from '../../styles/theme';
import { joinDetails } from '../../utils/text';

interface ImportResultListProps {
  result: SupplierImportResult;
}

function ImportResultList({
  result: { items, createdCount },
}: ImportResultListProps) {
  const { t } = useTranslation();
  const { formatRowError } = useRowErrorMessage();
  const invalidRows = items.filter(({ status }) => status === 'invalid');
  const existingCount = items.filter(
    ({ status }) => status === 'existing',
  ).length;
  const hasErrors = invalidRows.length > 0;

  return (
    <ScreenList
      data={invalidRows}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      ListHeaderComponent={
        <View style={styles.header}>
          <OutcomeHeader
            icon={hasErrors ? 'warning-outline' : 'checkmark'}
            tone={hasErrors ? 'warning' : 'success'}
            title={t('csvImport.suppliers.created', { count: createdCount })}
            message={
              existingCount > 0
                ? t('csvImport.suppliers.existing', { count: existingCount })
                : undefined
            }
          />
          {hasErrors && (
            <Notice
              tone="warning"
              message={t('csvImport.suppliers.invalid', {
                count: invalidRows.length,
              })}
            />
          )}
        </View>
      }
      renderItem={({ item }) => (
        <ListRow
          title={joinDetails(
            t('csvImport.row', { number: item.rowNumber }),
            item.name,
          )}
          subtitle={item.errors.map(formatRowError).join('\n')}
          leading={<IconBadge icon="alert" tone="error" />}
        />
      )}
    />
  );
}

export function SupplierImportScreen({
  navigation,
}: RootScreenProps<'SupplierImport'>) {
  const { t } = useTranslation();
  const [importSuppliers, { data: result }] = useImportSuppliersMutation();
  const { importFile, isImporting, importError } = useCsvImport((csvUpload) =>
    importSuppliers({ csvUpload }).unwrap(),
  );

  return (
    <Screen
      title={t('csvImport.suppliers.title')}
      isScrollable={!result}
      footer={
        <>
          <Notice tone="error" message={importError} />
          {result && (
            <Button label={t('common.done')} onPress={navigation.goBack} />
          )}
          <Button
            variant={result ? 'text' : 'primary'}
            label={t(
              result ? 'csvImport.chooseAnotherFile' : 'csvImport.chooseFile',
            )}
            isLoading={isImporting}
            onPress={importFile}
          />
          {!result && <ShareTemplateButton />}
        </>
      }
    >
      {result ? (
        <ImportResultList result={result} />
      ) : (
        <EmptyState
          icon="document-text-outline"
          title={t('csvImport.suppliers.introTitle')}
          hint={t('csvImport.suppliers.introHint')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
