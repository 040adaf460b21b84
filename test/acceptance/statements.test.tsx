import { waitFor } from '@testing-library/react-native';

import { openTab, pressButton, pressControl } from '../support/interactions';
import { createMember, receiveDeposit } from './support/members';
import { renderAcceptanceApp } from './support/renderAcceptanceApp';

async function convertEuros({ http }, amountIn) {
  const { data: quote } = await http.post('/quotes', {
    kind: 'conversion',
    from: 'EUR',
    to: 'USD',
    amountIn,
  });
  return (await http.post('/payments', { quoteId: quote.id, reference: '' }))
    .data;
}

function parseCsv(content) {
  const lines = Buffer.from(content).toString().trim().split('\r\n');
  const [header, ...rows] = lines.map((line) => line.split(','));
  return rows.map((cells) =>
    Object.fromEntries(header.map((column, index) => [column, cells[index]])),
  );
}

test('the CSV of a month with 3 transactions has 3 rows, each with fee and rate', async () => {
  // A funded member starts with one EUR deposit.
  const member = await createMember();
  await receiveDeposit(member, 'EUR', '125.40');
  const conversion = await convertEuros(member, '1000.00');
  const { services } = await renderAcceptanceApp(member);

  await openTab('More');
  await pressButton('Statements');
  await pressButton('Format');
  await pressControl('radio', /For Excel/);
  await pressButton('Create statement');

  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  const [{ mimeType, content }] = services.sharing.shareFile.mock.lastCall;
  expect(mimeType).toBe('text/csv');
  expect(parseCsv(content)).toMatchObject([
    { amount: '50000.00', fee: '0.00', rate: '1' },
    { amount: '125.40', fee: '0.00', rate: '1' },
    { amount: '-1000.00', fee: conversion.fee, rate: conversion.rate },
  ]);
});
