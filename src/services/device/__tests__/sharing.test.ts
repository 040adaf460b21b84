import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from '../sharing';

const mockFiles = new Map();
const mockDirectoryNames = new Set();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((parent, name) => ({
    uri: `${parent}/${name}`,
    exists: mockDirectoryNames.has(name),
    create: () => mockDirectoryNames.add(name),
    delete: () => mockDirectoryNames.delete(name),
  })),
  File: jest.fn((directory, name) => ({
    uri: `${directory.uri}/${name}`,
    create: jest.fn(),
    write: (content) => mockFiles.set(name, content),
  })),
}));

const statement = {
  name: 'statement.csv',
  mimeType: 'text/csv',
  content: new Uint8Array([0xef, 0xbb, 0xbf]),
};

beforeEach(() => {
  mockFiles.clear();
  mockDirectoryNames.clear();
});

test('opens the share sheet with the written file', async () => {
  await sharing.shareFile(statement);

  expect(mockFiles.get('statement.csv')).toBe(statement.content);
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/shared-files/statement.csv',
    { mimeType: 'text/csv' },
  );
});

test('replaces path separators in the file name', async () => {
  await sharing.shareFile({ ...statement, name: 'INV/7 USDC:base.csv' });

  expect([...mockFiles.keys()]).toEqual(['INV-7-USDC-base.csv']);
});

test('deletes the shared files', async () => {
  await sharing.shareFile(statement);

  sharing.deleteCachedFiles();

  expect(mockDirectoryNames.size).toBe(0);
});

test('deletes picked photos and keeps other caches', () => {
  mockDirectoryNames.add('ImagePicker').add('fonts');

  sharing.deleteCachedFiles();

  expect([...mockDirectoryNames]).toEqual(['fonts']);
});

test('shares text through the system share sheet', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: Share.dismissedAction });

  await sharing.shareText('IBAN DE89');

  expect(share).toHaveBeenCalledWith({ message: 'IBAN DE89' });
});
