import { sandbox, waitUntil } from './stack';

export const SEPA_SUPPLIER = {
  name: 'Linden Textiles',
  country: 'NL',
  currency: 'EUR',
  method: 'bank',
  iban: 'NL91ABNA0417164300',
};

export const SWIFT_SUPPLIER = {
  name: 'Harbor Packaging',
  country: 'HK',
  city: 'Hong Kong',
  currency: 'USD',
  method: 'bank',
  accountNumber: '123456784410',
  swift: 'HSBCHKHH',
};

export async function listPayments({ http }) {
  const { data } = await http.get('/transactions', {
    params: { direction: 'out', limit: 100 },
  });
  return data.items;
}

export async function fetchBalance({ http }, currency: string) {
  const { data } = await http.get('/accounts');
  return data.items.find((account) => account.currency === currency).balance;
}

/** Waits until the worker has sent the transfer to the partner, which then reports status. */
export function setTransferStatus(transactionId: string, status: string) {
  return waitUntil(async () => {
    const response = await sandbox.post(
      '/control/transfers',
      { transactionId, status },
      {
        validateStatus: (statusCode) => statusCode < 300 || statusCode === 404,
      },
    );
    return response.status !== 404;
  });
}

/** Runs handleResponse after the server has processed each request to a URL that matches urlPattern. */
export function interceptResponses(
  { transport },
  urlPattern: RegExp,
  handleResponse: () => unknown,
) {
  const sendRequest = transport.adapter.getMockImplementation();
  transport.adapter.mockImplementation(async (config) => {
    const response = await sendRequest(config);
    if (urlPattern.test(config.url)) {
      await handleResponse();
    }
    return response;
  });
}

/** Code that awaits the result never continues, as in a process that was killed. */
export function blockForever() {
  return new Promise(() => undefined);
}
