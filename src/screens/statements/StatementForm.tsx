import type { ReactNode } from 'react';

import { Button, Notice, Screen } from '../../components/common';
import { useOfflineReason } from '../../hooks/useIsOffline';
import { useTranslation } from '../../hooks/useTranslation';
import type { StatementAccountOption } from '../../store/api/generated';
import { StatementFields } from './StatementFields';
import { StatementProgress } from './StatementProgress';
import { useStatementForm } from './useStatementForm';

interface StatementFormProps {
  accounts: StatementAccountOption[];
  initialAccountId: string | undefined;
  /** Scrolls below the fields. */
  children: ReactNode;
}

export function StatementForm({
  accounts,
  initialAccountId,
  children,
}: StatementFormProps) {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const { statement, isExporting, submitError, submitForm, ...fieldProps } =
    useStatementForm(accounts, initialAccountId);

  return (
    <Screen
      title={t('statements.title')}
      footer={
        <>
          <Notice
            tone="error"
            message={
              statement?.status === 'failed'
                ? t('statements.failed')
                : submitError
            }
          />
          {statement?.status === 'pending' && (
            <StatementProgress percent={statement.progressPercent} />
          )}
          <Button
            label={t('statements.create')}
            isLoading={isExporting}
            disabledReason={offlineReason}
            onPress={submitForm}
          />
        </>
      }
    >
      <StatementFields accounts={accounts} {...fieldProps} />
      {children}
    </Screen>
  );
}
