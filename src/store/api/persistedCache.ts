import type { baseApi } from './baseApi';

type ApiState = ReturnType<typeof baseApi.reducer>;
type CacheEntry = NonNullable<ApiState['queries'][string]>;

/** The queries that a cold start without a network can show. */
const PERSISTED_ENDPOINTS = [
  'getProfile',
  'getOverview',
  'getValueHistory',
  'getWallet',
  'listAssets',
  'listVaults',
  'listCapabilities',
  'listTransactionPages',
  'getActivitySummary',
];
const MAX_ENTRIES_PER_ENDPOINT = 6;

function countArguments({ originalArgs }: CacheEntry): number {
  return Object.values(originalArgs ?? {}).filter(
    (value) => value !== undefined,
  ).length;
}

/** Sorts unfiltered queries first, because screens open with them, and then the newest. */
function compareEntries(left: CacheEntry, right: CacheEntry): number {
  return (
    countArguments(left) - countArguments(right) ||
    (right.fulfilledTimeStamp ?? 0) - (left.fulfilledTimeStamp ?? 0)
  );
}

function isPaginated(
  data: unknown,
): data is { pages: unknown[]; pageParams: unknown[] } {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** An entry that is refetching, or whose refetch failed, is stored as its last success. */
function toPersistedEntry(entry: CacheEntry) {
  const data: unknown = entry.data;
  return {
    ...entry,
    status: 'fulfilled',
    error: undefined,
    data: isPaginated(data)
      ? {
          pages: data.pages.slice(0, 1),
          pageParams: data.pageParams.slice(0, 1),
        }
      : data,
  };
}

/** Returns the bounded part of the API cache that is written to storage. */
export function selectPersistedCache({ queries, provided }: ApiState) {
  const entries = Object.entries(queries).filter(
    (pair): pair is [string, CacheEntry] => pair[1]?.data !== undefined,
  );
  const selectedEntries = PERSISTED_ENDPOINTS.flatMap((endpointName) =>
    entries
      .filter(([, entry]) => entry.endpointName === endpointName)
      .sort(([, left], [, right]) => compareEntries(left, right))
      .slice(0, MAX_ENTRIES_PER_ENDPOINT),
  );
  return {
    queries: Object.fromEntries(
      selectedEntries.map(([key, entry]) => [key, toPersistedEntry(entry)]),
    ),
    mutations: {},
    provided: {
      keys: Object.fromEntries(
        selectedEntries.map(([key]) => [key, provided.keys[key as never]]),
      ),
    },
  };
}
