import { clipboard } from '../clipboard';

jest.mock('expo-clipboard', () => {
  let content = '';
  return {
    getStringAsync: async () => content,
    setStringAsync: async (text) => Boolean((content = text)),
  };
});

test('reads back the copied text', async () => {
  await clipboard.setText('DE89370400440532013000');

  expect(await clipboard.getText()).toBe('DE89370400440532013000');
});
