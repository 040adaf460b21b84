import { act, screen, waitFor } from '@testing-library/react-native';

import { createInMemoryApi } from '../../../../dev/api/createInMemoryApi';
import {
  pressButton,
  pressControl,
  selectDate,
} from '../../../../test/support/interactions';
import { renderScreen } from '../../../../test/support/renderScreen';
import { StatementsScreen } from '../StatementsScreen';

const MARCH_REQUEST = {
  accountId: 'account-EUR',
  from: '2026-03-01',
  to: '2026-03-31',
  format: 'pdf',
};

async function selectOption(label, option) {
  await pressButton(label);
  await pressControl('radio', option);
}

async function selectCustomPeriod(from, to) {
  await selectOption('Period', 'Choose dates');
  await pressButton('From');
  await selectDate(from);
  await pressButton('To');
  await selectDate(to);
}

async function startExport() {
  const context = await renderScreen(StatementsScreen);
  await pressButton('Create statement');
  await screen.findByText('Preparing… 0%');
  return { ...context, statement: context.api.statements.items[0] };
}

test('a preset requests its whole period for the chosen account and format', async () => {
  const { api } = await renderScreen(StatementsScreen);
  const year = new Date().getFullYear() - 1;

  await selectOption('Account', /USDC on Base/);
  await selectOption('Period', String(year));
  await selectOption('Format', /^Xero/);
  await pressButton('Create statement');

  expect(api.getRequests('createStatement')).toEqual([
    {
      statementRequest: {
        accountId: 'account-USDC:base',
        from: `${year}-01-01`,
        to: `${year}-12-31`,
        format: 'xero',
      },
    },
  ]);
});

test('a custom period requests the chosen dates', async () => {
  const { api } = await renderScreen(StatementsScreen);

  await selectCustomPeriod('2026-03-01', '2026-03-31');
  await pressButton('Create statement');

  expect(api.getRequests('createStatement')).toEqual([
    { statementRequest: MARCH_REQUEST },
  ]);
});

test('an end before the start is a field error', async () => {
  const { api } = await renderScreen(StatementsScreen);

  await selectCustomPeriod('2026-03-31', '2026-03-01');
  await pressButton('Create statement');

  expect(
    await screen.findByText('Choose a date on or after the start date.'),
  ).toBeOnTheScreen();
  expect(api.getRequests('createStatement')).toEqual([]);
});

test('invalid custom dates do not block a preset', async () => {
  const { api } = await renderScreen(StatementsScreen);
  await selectCustomPeriod('2026-03-31', '2026-03-01');
  await pressButton('Create statement');

  await selectOption('Period', /^Q\d/);
  await pressButton('Create statement');

  expect(api.getRequests('createStatement')).toHaveLength(1);
});

test('the account of the route is preselected', async () => {
  await renderScreen(StatementsScreen, {
    params: { accountId: 'account-USDC:base' },
  });

  expect(
    await screen.findByRole('button', { name: 'Account' }),
  ).toHaveAccessibilityValue({ text: 'USDC on Base' });
});

test('a format that the new account lacks changes to PDF', async () => {
  await renderScreen(StatementsScreen);
  await selectOption('Format', /^camt/);

  await selectOption('Account', /USDC on Base/);

  expect(
    await screen.findByRole('button', { name: 'Format' }),
  ).toHaveAccessibilityValue({ text: 'PDF' });
});

test('progress updates without an event', async () => {
  const { statement } = await startExport();

  statement.progressPercent = 40;

  expect(await screen.findByText('Preparing… 40%')).toBeOnTheScreen();
});

test('the share sheet opens once when the statement is ready', async () => {
  const { api, services, statement } = await startExport();

  await act(async () => api.statements.setStatus(statement, 'ready'));
  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  await act(async () => api.reconnectSockets());
  await screen.findByText('PDF · 3 transactions');

  expect(services.sharing.shareFile.mock.calls).toEqual([
    [expect.objectContaining({ name: statement.fileName })],
  ]);
});

test('a failed statement is reported and can be requested again', async () => {
  const { api, statement } = await startExport();

  await act(async () => api.statements.setStatus(statement, 'failed'));

  expect(
    await screen.findByText(/^This statement couldn’t be created/),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Create statement' }),
  ).toBeEnabled();
});

test('a refused request shows its reason', async () => {
  const { api } = await renderScreen(StatementsScreen);
  api.failOnce('createStatement', 429, 'too_many_statements');

  await pressButton('Create statement');

  expect(
    await screen.findByText(/statements are still being prepared/),
  ).toBeOnTheScreen();
});

test('an earlier statement can be shared again', async () => {
  const api = createInMemoryApi();
  api.statements.setStatus(api.statements.addStatement(MARCH_REQUEST), 'ready');
  const { services } = await renderScreen(StatementsScreen, { api });

  await pressButton(/PDF · 3 transactions/);

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1),
  );
});

test('older statements load on request', async () => {
  const api = createInMemoryApi();
  const older = api.statements.addStatement({
    ...MARCH_REQUEST,
    format: 'xero',
  });
  const newer = api.statements.addStatement(MARCH_REQUEST);
  api.setHandler('listStatements', ({ cursor }) =>
    cursor
      ? { items: [older], nextCursor: null }
      : { items: [newer], nextCursor: 'page-2' },
  );
  await renderScreen(StatementsScreen, { api });

  await pressButton('Show older statements');

  expect(await screen.findByText(/^Xero/)).toBeOnTheScreen();
});

test('creating is disabled offline', async () => {
  const { services } = await renderScreen(StatementsScreen);
  await screen.findByText('Create statement');

  await act(async () => services.network.setConnected(false));

  expect(
    screen.getByRole('button', { name: 'Create statement' }),
  ).toBeDisabled();
});

test('a user without accounts sees an empty state', async () => {
  const api = createInMemoryApi();
  api.statements.accounts = [];

  await renderScreen(StatementsScreen, { api });

  expect(await screen.findByText('No statements yet')).toBeOnTheScreen();
});
