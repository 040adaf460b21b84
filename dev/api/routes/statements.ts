import type {
  StatementAccountOption,
  StatementRequest,
  StatementResponse,
  StatementStatus,
} from '../../../src/store/api/generated';
import { isFiatAsset } from '../../../src/utils/assets';
import { ErrorResponse, type InMemoryServer } from '../InMemoryServer';
import { createAsset } from '../records/accounts';

interface StatementRecords {
  accounts: StatementAccountOption[];
  /** Newest first. */
  items: StatementResponse[];
  addStatement(request: StatementRequest): StatementResponse;
  /** Stores `status` and emits `resource.changed`, as the worker would. */
  setStatus(statement: StatementResponse, status: StatementStatus): void;
}

function createAccountOption(assetId: string): StatementAccountOption {
  const isFiat = isFiatAsset(assetId);
  return {
    id: `account-${assetId}`,
    kind: isFiat ? 'fiat' : 'wallet',
    status: 'active',
    asset: createAsset(assetId),
    createdAt: '2026-01-05T09:00:00Z',
    formats: isFiat
      ? ['pdf', 'csv', 'xero', 'quickbooks', 'camt053']
      : ['pdf', 'csv', 'xero', 'quickbooks'],
  };
}

function getRecord<Item extends { id: string }>(
  items: Item[],
  id: string,
): Item {
  const record = items.find((item) => item.id === id);
  if (!record) {
    throw new ErrorResponse(404, 'not_found');
  }
  return record;
}

export function addStatementRoutes(server: InMemoryServer): StatementRecords {
  const records: StatementRecords = {
    accounts: ['EUR', 'USDC:base'].map(createAccountOption),
    items: [],
    addStatement(request) {
      const id = `statement-${records.items.length + 1}`;
      records.items.unshift({
        ...request,
        id,
        account: getRecord(records.accounts, request.accountId),
        status: 'pending',
        progressPercent: 0,
        rowCount: null,
        fileName: `${id}.${request.format}`,
        mimeType: 'application/octet-stream',
        createdAt: new Date().toISOString(),
      });
      return records.items[0];
    },
    setStatus(statement, status) {
      statement.status = status;
      statement.rowCount = status === 'ready' ? 3 : null;
      server.emitEvent('resource.changed', { tag: 'Statements' });
    },
  };

  server.setHandler('listStatementAccounts', () => ({
    items: records.accounts,
  }));
  server.setHandler('listStatements', () => ({
    items: records.items,
    nextCursor: null,
  }));
  server.setHandler('createStatement', ({ statementRequest }) =>
    records.addStatement(statementRequest),
  );
  server.setHandler('getStatement', ({ statementId }) =>
    getRecord(records.items, statementId),
  );
  server.setHandler('downloadStatement', () => new Blob());

  return records;
}
