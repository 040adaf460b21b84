import { ActivityIndicator } from 'react-native-paper';

import { Icon, IconBadge, ListRow } from '../../components/common';
import { useTranslation } from '../../hooks/useTranslation';
import type { StatementResponse } from '../../store/api/generated';
import { joinDetails } from '../../utils/text';
import { useLatestStatement } from './useLatestStatement';
import { useShareStatement } from './useShareStatement';
import { useStatementFormatters } from './useStatementFormatters';

interface StatementRowProps {
  statement: StatementResponse;
}

export function StatementRow({ statement }: StatementRowProps) {
  const { t } = useTranslation();
  const { formatAccount, formatPeriod } = useStatementFormatters();
  const { shareStatement, isDownloading } = useShareStatement();
  const { status, progressPercent, rowCount } =
    useLatestStatement(statement) ?? statement;

  const statusTexts = {
    pending: t('statements.progress', { percent: progressPercent }),
    ready: t('statements.rowCount', { count: rowCount ?? 0 }),
    failed: t('statements.failed'),
  };
  const texts = {
    title: formatAccount(statement.account),
    subtitle: formatPeriod(statement),
    footnote: joinDetails(
      t(`statements.format.names.${statement.format}`),
      statusTexts[status],
    ),
  };

  if (status === 'failed') {
    return (
      <ListRow
        {...texts}
        leading={<IconBadge icon="alert-circle-outline" tone="error" />}
      />
    );
  }
  const isBusy = status === 'pending' || isDownloading;
  return (
    <ListRow
      {...texts}
      leading={
        <IconBadge
          icon={
            statement.format === 'pdf'
              ? 'document-text-outline'
              : 'calculator-outline'
          }
        />
      }
      trailing={
        isBusy ? (
          <ActivityIndicator aria-label={t('common.loading')} />
        ) : (
          <Icon name="share-outline" tone="primary" />
        )
      }
      isDisabled={isBusy}
      onPress={() => void shareStatement(statement)}
    />
  );
}
