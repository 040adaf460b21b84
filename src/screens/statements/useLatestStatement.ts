import { skipToken } from '@reduxjs/toolkit/query/react';

import { api, type StatementResponse } from '../../store/api/generated';

const POLLING_INTERVAL_MS = 1000;

const { useQueryState, useQuerySubscription } = api.endpoints.getStatement;

/** Returns the newest state of `statement`, and polls its progress while it is pending. */
export function useLatestStatement(
  statement: StatementResponse | undefined,
): StatementResponse | undefined {
  const argument =
    statement?.status === 'pending' ? { statementId: statement.id } : skipToken;
  const latestStatement = useQueryState(argument).currentData ?? statement;
  useQuerySubscription(argument, {
    pollingInterval:
      latestStatement?.status === 'pending' ? POLLING_INTERVAL_MS : 0,
  });
  return latestStatement;
}
