import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import {
  useCreateStatementMutation,
  type StatementRequest,
} from '../../store/api/generated';
import { useLatestStatement } from './useLatestStatement';
import { useShareStatement } from './useShareStatement';

/** Requests a statement, and opens the share sheet when it is ready unless the user has left. */
export function useStatementExport() {
  const isFocused = useIsFocused();
  const [createStatement, creation] = useCreateStatementMutation();
  const statement = useLatestStatement(creation.data);
  const { shareStatement, isDownloading } = useShareStatement();

  const handleReady = useEffectEvent(() => {
    if (statement && isFocused) {
      void shareStatement(statement);
    }
  });
  const readyStatementId = statement?.status === 'ready' ? statement.id : null;
  useEffect(() => {
    if (readyStatementId) {
      handleReady();
    }
  }, [readyStatementId]);

  return {
    statement,
    isExporting:
      creation.isLoading || statement?.status === 'pending' || isDownloading,
    exportStatement: (statementRequest: StatementRequest) =>
      createStatement({ statementRequest }).unwrap(),
  };
}
