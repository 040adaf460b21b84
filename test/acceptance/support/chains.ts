import { encodeData, from as parseFunction } from 'ox/AbiFunction';

import { createHttpClient } from './stack';

const RPC_PORTS = {
  base: process.env.BASE_PORT,
  ethereum: process.env.ETHEREUM_PORT,
};
const BALANCE_OF = parseFunction('function balanceOf(address owner)');

async function callRpc(network: string, method: string, params: unknown[]) {
  const port = RPC_PORTS[network];
  const { data } = await createHttpClient(`http://127.0.0.1:${port}`).post(
    '/',
    { jsonrpc: '2.0', id: 1, method, params },
  );
  return BigInt(data.result);
}

/** Reads a balance in minor units from the local chain. Accepts an asset or a vault. */
export function readChainBalance(
  { network, contract },
  address: string,
): Promise<bigint> {
  if (contract === null) {
    return callRpc(network, 'eth_getBalance', [address, 'latest']);
  }
  return callRpc(network, 'eth_call', [
    { to: contract, data: encodeData(BALANCE_OF, [address]) },
    'latest',
  ]);
}
