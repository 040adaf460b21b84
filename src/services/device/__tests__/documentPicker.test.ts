import { getDocumentAsync } from 'expo-document-picker';

import { documentPicker } from '../documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('returns null for a cancelled picker', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickCsvFile()).toBeNull();
});

test('sets a MIME type when the provider reports none, because Android uploads need one', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///run.csv', name: 'run.csv' }],
  });

  const { formValue } = await documentPicker.pickCsvFile();

  expect(formValue).toEqual({
    uri: 'file:///run.csv',
    name: 'run.csv',
    type: 'text/csv',
  });
});
