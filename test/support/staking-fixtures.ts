import type {AccountResources} from '@app/core/chain/resources';

const EMPTY_POOL = {limit: 0n, used: 0n};

/** The recorded cost of a USDT transfer to a holder. */
export const USDT_TRANSFER_COST = {bandwidthUnits: 345n, energyUnits: 64_285n};

/** An account with no stake, on a network where 19 TRX give 180 energy and 26.8 TRX give 43.2 bandwidth. */
export function createResources(
  fields: Partial<AccountResources> = {},
): AccountResources {
  return {
    freeBandwidth: {limit: 600n, used: 0n},
    stakedBandwidth: EMPTY_POOL,
    energy: EMPTY_POOL,
    networkSupply: {
      bandwidth: {limit: 43_200_000_000n, weightTrx: 26_800_000_000n},
      energy: {limit: 180_000_000_000n, weightTrx: 19_000_000_000n},
    },
    ...fields,
  };
}
