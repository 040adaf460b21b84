import { InMemoryServer } from './InMemoryServer';
import { addAuthRoutes } from './routes/auth';
import { addBatchRoutes } from './routes/batches';
import { addOverviewRoutes } from './routes/overview';
import { addPaymentRoutes } from './routes/payments';
import { addProfileRoutes } from './routes/profile';
import { addStatementRoutes } from './routes/statements';
import { addSupplierRoutes } from './routes/suppliers';
import { addTransactionRoutes } from './routes/transactions';
import { addVaultRoutes } from './routes/vaults';
import { addWalletRoutes } from './routes/wallet';

/**
 * Returns the server of the screen tests, with each feature's mutable records as a property.
 * Routes store and return records. Fees, limits and the ledger exist only on the real server.
 */
export function createInMemoryApi() {
  const server = new InMemoryServer();
  const profile = addProfileRoutes(server);
  addAuthRoutes(server, profile);
  const overview = addOverviewRoutes(server);
  const transactions = addTransactionRoutes(server);

  return Object.assign(server, {
    profile,
    wallet: addWalletRoutes(server),
    vaults: addVaultRoutes(server),
    overview,
    transactions,
    suppliers: addSupplierRoutes(server),
    payments: addPaymentRoutes(server, transactions),
    statements: addStatementRoutes(server),
    batches: addBatchRoutes(server),
  });
}

export type InMemoryApi = ReturnType<typeof createInMemoryApi>;
