import { Button, EmptyState, Notice, Screen } from '../../components/common';
import { ShareTemplateButton } from '../../components/suppliers/ShareTemplateButton';
import { useCsvImport } from '../../hooks/useCsvImport';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/types';
import { useImportSuppliersMutation } from '../../store/api/generated';
import { ImportResultList } from './ImportResultList';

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
