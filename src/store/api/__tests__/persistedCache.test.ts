import { selectPersistedCache } from '../persistedCache';

function selectQueries(queries) {
  return selectPersistedCache({ queries, provided: { keys: {} } }).queries;
}

function createListEntry({
  filters = {},
  fetchedAt = 0,
  pages = ['first page'],
} = {}) {
  return {
    endpointName: 'listTransactionPages',
    originalArgs: filters,
    fulfilledTimeStamp: fetchedAt,
    data: { pages, pageParams: pages.map((_page, index) => index) },
  };
}

function createSearchEntries(count: number) {
  return Object.fromEntries(
    Array.from({ length: count }, (_item, index) => [
      `search${index}`,
      createListEntry({
        filters: { search: `${index}` },
        fetchedAt: index + 1,
      }),
    ]),
  );
}

test('stores only the first page of a list', () => {
  const { list } = selectQueries({
    list: createListEntry({ pages: ['first page', 'second page'] }),
  });

  expect(list.data).toEqual({ pages: ['first page'], pageParams: [0] });
});

test('stores six entries of an endpoint at most', () => {
  expect(Object.keys(selectQueries(createSearchEntries(100)))).toHaveLength(6);
});

test('prefers the unfiltered list to newer searches', () => {
  const queries = selectQueries({
    ...createSearchEntries(100),
    unfiltered: createListEntry(),
  });

  expect(queries).toHaveProperty('unfiltered');
});

test('stores the last success of a query whose refetch failed', () => {
  const { overview } = selectQueries({
    overview: {
      endpointName: 'getOverview',
      status: 'rejected',
      error: { status: 503 },
      data: { totalValue: '1.00' },
    },
  });

  expect(overview).toEqual({
    endpointName: 'getOverview',
    status: 'fulfilled',
    data: { totalValue: '1.00' },
  });
});

test('omits endpoints that are not listed', () => {
  expect(
    selectQueries({ supplier: { endpointName: 'getSupplier', data: {} } }),
  ).toEqual({});
});
