import {SELECTOR_HEX_LENGTH, decodeUint} from '@app/core/chain/abi';
import type {ContractCallResult} from '@app/core/chain/contract-call';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {createClientWithReply} from '@test/support/stub-chain-client';

import type {ChainClient} from './chain-client';
import {fetchUsdtTransferEnergy} from './usdt-transfer-energy';

const TRANSFER_ENERGY = 64_285n;
const ZERO_TRANSFER_ENERGY = 64_000n;

function createClient(
  getResult: (amountBaseUnits: bigint) => ContractCallResult,
): ChainClient {
  return {
    ...createClientWithReply({}),
    callContract: async ({dataHex}) =>
      getResult(decodeUint(dataHex.slice(SELECTOR_HEX_LENGTH), 1)),
  };
}

function createClientWithBalance(balanceBaseUnits: bigint): ChainClient {
  return createClient(amountBaseUnits =>
    amountBaseUnits > balanceBaseUnits
      ? {status: 'reverted', returnDataHex: ''}
      : {
          status: 'succeeded',
          returnDataHex: '',
          energyUsed:
            amountBaseUnits === 0n ? ZERO_TRANSFER_ENERGY : TRANSFER_ENERGY,
        },
  );
}

test('a holder gets the energy of a non-zero transfer', async () => {
  const client = createClientWithBalance(1n);

  expect(await fetchUsdtTransferEnergy(client, TEST_ADDRESS)).toBe(
    TRANSFER_ENERGY,
  );
});

test('an address with no USDT gets the energy of a transfer of 0', async () => {
  const client = createClientWithBalance(0n);

  expect(await fetchUsdtTransferEnergy(client, TEST_ADDRESS)).toBe(
    ZERO_TRANSFER_ENERGY,
  );
});

test('a dry run that reverts for every amount rejects', async () => {
  const client = createClient(() => ({status: 'reverted', returnDataHex: ''}));

  await expect(fetchUsdtTransferEnergy(client, TEST_ADDRESS)).rejects.toThrow(
    'has status reverted',
  );
});
