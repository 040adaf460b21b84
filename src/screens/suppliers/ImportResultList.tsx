import { StyleSheet, View } from 'react-native';

import {
  IconBadge,
  ListRow,
  Notice,
  ScreenList,
} from '../../components/common';
import { OutcomeHeader } from '../../components/payments/OutcomeHeader';
import { useRowErrorMessage } from '../../hooks/useRowErrorMessage';
import { useTranslation } from '../../hooks/useTranslation';
import type { SupplierImportResult } from '../../store/api/generated';
import { spacing } from '../../styles/theme';
import { joinDetails } from '../../utils/text';

interface ImportResultListProps {
  result: SupplierImportResult;
}

export function ImportResultList({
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

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
