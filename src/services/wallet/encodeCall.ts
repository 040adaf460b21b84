// ox is viem's encoding layer. Metro does no tree shaking, and `viem/utils` is three times as large.
import { encodeData, from as parseFunction } from 'ox/AbiFunction';
import type { Address, Hex } from 'viem';

import type { WalletCall } from './types';

/** The only ERC-20 and ERC-4626 functions that the wallet can call. */
const FUNCTIONS = {
  transfer: parseFunction('function transfer(address to, uint256 amount)'),
  approve: parseFunction('function approve(address spender, uint256 amount)'),
  deposit: parseFunction('function deposit(uint256 assets, address receiver)'),
  withdraw: parseFunction(
    'function withdraw(uint256 assets, address receiver, address owner)',
  ),
  redeem: parseFunction(
    'function redeem(uint256 shares, address receiver, address owner)',
  ),
};

interface EncodedCall {
  to: Address;
  value?: bigint;
  data?: Hex;
}

export function encodeCall(call: WalletCall, owner: Address): EncodedCall {
  switch (call.action) {
    case 'transfer':
      if (call.token === null) {
        return { to: call.recipient, value: call.amount };
      }
      return {
        to: call.token,
        data: encodeData(FUNCTIONS.transfer, [call.recipient, call.amount]),
      };
    case 'approve':
      return {
        to: call.token,
        data: encodeData(FUNCTIONS.approve, [call.vault, call.amount]),
      };
    case 'deposit':
      return {
        to: call.vault,
        data: encodeData(FUNCTIONS.deposit, [call.amount, owner]),
      };
    case 'withdraw':
      return {
        to: call.vault,
        data: encodeData(FUNCTIONS.withdraw, [call.amount, owner, owner]),
      };
    case 'redeem':
      return {
        to: call.vault,
        data: encodeData(FUNCTIONS.redeem, [call.amount, owner, owner]),
      };
  }
}
