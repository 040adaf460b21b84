import type { Overview } from '../../../src/store/api/generated';
import type { InMemoryServer } from '../InMemoryServer';
import {
  ASSET_IDS,
  createAsset,
  createOverview,
  NETWORKS,
} from '../records/accounts';

export function addOverviewRoutes(server: InMemoryServer): Overview {
  const overview = createOverview();

  server.setHandler('getOverview', () => overview);
  server.setHandler('getValueHistory', () => ({
    currency: overview.currency,
    items: overview.history,
  }));
  server.setHandler('listAccounts', () => ({ items: overview.accounts }));
  server.setHandler('listAssets', () => ({
    items: ASSET_IDS.map(createAsset),
    networks: NETWORKS,
  }));

  return overview;
}
