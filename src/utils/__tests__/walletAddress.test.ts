import { parseAddress } from '../walletAddress';

const ADDRESS = '0x7973A76d6e10b0ec040F5ac12aD1F250Db9Ce77C';

test.each([
  ['checksummed', ADDRESS],
  ['lower-case', ADDRESS.toLowerCase()],
  ['upper-case', ADDRESS.toUpperCase()],
  ['grouped', '0x7973 A76d 6e10 b0ec 040F\n5ac1 2aD1 F250 Db9C e77C'],
  ['invisibly marked', `\u200E${ADDRESS}\u200B\u00A0`],
])('returns the EIP-55 form of a %s address', (_description, text) => {
  expect(parseAddress(text)).toEqual({ address: ADDRESS });
});

test.each([
  ['one changed digit', ADDRESS.replace('7973', '7974'), 'address_checksum'],
  ['39 digits', ADDRESS.slice(0, -1), 'address_invalid'],
  ['the zero address', `0x${'0'.repeat(40)}`, 'address_invalid'],
  ['an ENS name', 'supplier.eth', 'address_invalid'],
  ['a Tron address', `T${'9yD14Nj9j7x'.repeat(3)}`, 'network_unsupported'],
  ['a Bitcoin address', `bc1q${'w508d6qe'.repeat(4)}`, 'network_unsupported'],
])('rejects %s', (_description, text, errorCode) => {
  expect(parseAddress(text)).toEqual({ errorCode });
});
