import { entropyToMnemonic, validateMnemonic } from '@scure/bip39';
import { getRandomBytesAsync } from 'expo-crypto';
import { english } from 'viem/accounts';

/** 128 bits encode as 12 words. */
const ENTROPY_BYTE_COUNT = 16;
const VALID_WORD_COUNTS = [12, 15, 18, 21, 24];

type PhraseError =
  | { code: 'unknownWord'; position: number }
  | { code: 'wordCount'; wordCount: number }
  | { code: 'checksum' };

export async function generatePhrase(): Promise<string> {
  // The synchronous getRandomBytes can fall back to Math.random in development builds.
  return entropyToMnemonic(
    await getRandomBytesAsync(ENTROPY_BYTE_COUNT),
    english,
  );
}

/** Returns the words of text in lower case, without list numbers or separators. */
export function splitPhrase(text: string): string[] {
  return (
    text
      .normalize('NFKC')
      .toLowerCase()
      .match(/\p{L}+/gu) ?? []
  );
}

export function normalizePhrase(text: string): string {
  return splitPhrase(text).join(' ');
}

/** An error never contains a word, because screen readers announce it. Positions start at 1. */
export function findPhraseError(text: string): PhraseError | null {
  const words = splitPhrase(text);
  if (!VALID_WORD_COUNTS.includes(words.length)) {
    return { code: 'wordCount', wordCount: words.length };
  }
  const unknownIndex = words.findIndex((word) => !english.includes(word));
  if (unknownIndex !== -1) {
    return { code: 'unknownWord', position: unknownIndex + 1 };
  }
  return validateMnemonic(words.join(' '), english)
    ? null
    : { code: 'checksum' };
}
