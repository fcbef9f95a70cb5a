import {BURN_ADDRESS} from '@app/core/address';
import {OWNER_PERMISSION_ID} from '@app/core/chain/permissions';
import {computeBandwidthUnits} from '@app/core/transaction/fee';

import {TRX_TRANSFER_COST, computeTokenTransferCost} from './transfer-cost';

const PARTIES = {ownerAddress: BURN_ADDRESS, recipientAddress: BURN_ADDRESS};
const AMOUNT_SUN = 100_000_000n;

test('a TRX transfer has the size that the encoder gives', () => {
  expect(TRX_TRANSFER_COST.bandwidthUnits).toBe(
    computeBandwidthUnits(
      {type: 'transfer', ...PARTIES, amountSun: AMOUNT_SUN},
      {feeLimitSun: 0n, permissionId: OWNER_PERMISSION_ID},
    ),
  );
});

test('a token transfer has the size that the encoder gives', () => {
  expect(computeTokenTransferCost(64_285n)).toEqual({
    energyUnits: 64_285n,
    bandwidthUnits: computeBandwidthUnits(
      {
        type: 'tokenTransfer',
        ...PARTIES,
        contractAddress: BURN_ADDRESS,
        amountBaseUnits: 1n,
      },
      {feeLimitSun: AMOUNT_SUN, permissionId: OWNER_PERMISSION_ID},
    ),
  });
});
