import logins from '../../../../dev/logins.json';
import {
  findPhraseError,
  generatePhrase,
  normalizePhrase,
} from '../recoveryPhrase';

const WORDS = logins.walletPhrase.split(' ');

test('generates a valid phrase of 12 words', async () => {
  const phrase = await generatePhrase();

  expect(phrase.split(' ')).toHaveLength(12);
  expect(findPhraseError(phrase)).toBeNull();
});

test('generates a different phrase each time', async () => {
  expect(await generatePhrase()).not.toBe(await generatePhrase());
});

test.each([
  ['upper case', WORDS.join(' ').toUpperCase()],
  ['mixed whitespace', ` ${WORDS.join('\u00A0\t ')}\n`],
  ['commas', WORDS.join(',')],
  [
    'list numbers',
    WORDS.map((word, index) => `${index + 1}. ${word}`).join('\n'),
  ],
])('normalizes a phrase with %s', (_description, text) => {
  expect(normalizePhrase(text)).toBe(logins.walletPhrase);
});

test('accepts 24 words', () => {
  expect(findPhraseError(`${'abandon '.repeat(23)}art`)).toBeNull();
});

test.each([
  [{ code: 'wordCount', wordCount: 11 }, WORDS.slice(1)],
  [{ code: 'unknownWord', position: 3 }, WORDS.with(2, 'sofft')],
  [{ code: 'checksum' }, Array(12).fill('abandon')],
])('reports %o', (expectedError, words) => {
  expect(findPhraseError(words.join(' '))).toEqual(expectedError);
});
