import type { VaultList } from '../../../src/store/api/generated';
import { ErrorResponse, type InMemoryServer } from '../InMemoryServer';
import { createVault } from '../records/wallet';

export function addVaultRoutes(server: InMemoryServer): VaultList {
  const records = { items: [createVault()], currency: 'EUR' };

  server.setHandler('listVaults', () => records);
  server.setHandler('acknowledgeVaultRisks', ({ vaultId }) => {
    const vault = records.items.find(({ id }) => id === vaultId);
    if (!vault) {
      throw new ErrorResponse(404, 'not_found');
    }
    return Object.assign(vault, { isRiskAcknowledged: true });
  });

  return records;
}
