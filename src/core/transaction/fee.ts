import {maxBigInt, minBigInt} from '@app/core/bigint-math';
import {
  OWNER_PERMISSION_ID,
  findSigningPermissionId,
} from '@app/core/chain/permissions';
import {type PoolName, getAvailableUnits} from '@app/core/chain/resources';

import {
  type TransactionHeader,
  encodeSignedTransaction,
  encodeTransaction,
} from './encoding';
import {type TransactionFacts, getFact} from './facts';
import {type TransactionIntent, getMemo} from './intent';

const SIGNATURE_BYTE_COUNT = 65;

/** The node charges every transaction for a result of this size. */
const RESULT_BYTE_COUNT = 64;

/**
 * USDT's energy doubles if the recipient empties their balance first, and the
 * dynamic penalty can rise by 20%. A lower limit would then burn TRX and fail.
 */
const FEE_LIMIT_PERCENT = 250n;

/** Has the encoded length of any real header: times from 1971 to 2109 take 6 bytes. */
const SIZING_HEADER = {
  refBlockBytesHex: '00'.repeat(2),
  refBlockHashHex: '00'.repeat(8),
  timestampMs: Date.UTC(2030, 0),
  expirationTimeMs: Date.UTC(2030, 0),
};

export interface ResourceCharge {
  units: bigint;
  /** TRX burned because the account's resources do not cover `units`. */
  feeSun: bigint;
}

export type PoolUsage = Partial<Record<PoolName, bigint>>;

export interface FeeEstimate {
  bandwidth: ResourceCharge;
  energy: ResourceCharge;
  activationFeeSun: bigint;
  memoFeeSun: bigint;
  /** All TRX burned. */
  totalFeeSun: bigint;
  /** The burn if a contract call uses all the energy that `feeLimitSun` allows. */
  maxFeeSun: bigint;
  /** The units that the transaction takes from each of the sender's pools. */
  poolUsage: PoolUsage;
  /** Header fields that the estimate assumes, and that the transaction is built with. */
  feeLimitSun: bigint;
  permissionId: number;
}

/** The bandwidth that the signed transaction consumes. */
export function computeBandwidthUnits(
  intent: TransactionIntent,
  header: Pick<TransactionHeader, 'feeLimitSun' | 'permissionId'>,
): bigint {
  const signedBytes = encodeSignedTransaction(
    encodeTransaction(intent, {...SIZING_HEADER, ...header}),
    new Uint8Array(SIGNATURE_BYTE_COUNT),
  );
  return BigInt(signedBytes.length + RESULT_BYTE_COUNT);
}

/** One pool must cover the whole size: staked and free bandwidth never add up. */
function computeBandwidthCharge(
  units: bigint,
  isActivation: boolean,
  {parameters, resources}: TransactionFacts,
): {feeSun: bigint; poolUsage: PoolUsage} {
  const stakedUnits = isActivation
    ? units * parameters.activationBandwidthRate
    : units;
  if (getAvailableUnits(resources.stakedBandwidth) >= stakedUnits) {
    return {feeSun: 0n, poolUsage: {stakedBandwidth: stakedUnits}};
  }
  if (isActivation) {
    return {feeSun: parameters.activationBandwidthFeeSun, poolUsage: {}};
  }
  return getAvailableUnits(resources.freeBandwidth) >= units
    ? {feeSun: 0n, poolUsage: {freeBandwidth: units}}
    : {feeSun: units * parameters.bandwidthPriceSun, poolUsage: {}};
}

function getEnergyUnits(
  intent: TransactionIntent,
  facts: TransactionFacts,
): bigint {
  if (intent.type !== 'tokenTransfer') {
    return 0n;
  }
  const dryRun = getFact(facts, 'dryRun');
  if (dryRun.status !== 'succeeded') {
    throw new Error(`dryRun.status is ${dryRun.status}, expected succeeded`);
  }
  return dryRun.energyUsed;
}

/**
 * Exact, unless a contract's owner pays a share of the energy, which is taken
 * as 0. Throws if the intent cannot be encoded or its dry run did not succeed.
 */
export function estimateFee(
  intent: TransactionIntent,
  facts: TransactionFacts,
): FeeEstimate {
  const {parameters, resources} = facts;

  const energyUnits = getEnergyUnits(intent, facts);
  const energyCostSun = energyUnits * parameters.energyPriceSun;
  const stakedEnergyUnits = getAvailableUnits(resources.energy);
  const stakedEnergySun = stakedEnergyUnits * parameters.energyPriceSun;
  const energyFeeSun = maxBigInt(0n, energyCostSun - stakedEnergySun);
  // The limit caps staked energy too, so it covers the whole call and not only the burn.
  const feeLimitSun = minBigInt(
    (energyCostSun * FEE_LIMIT_PERCENT) / 100n,
    parameters.maxFeeLimitSun,
  );
  const maxEnergyFeeSun = maxBigInt(
    energyFeeSun,
    feeLimitSun - stakedEnergySun,
  );

  const permissionId =
    findSigningPermissionId(facts.account, intent.type) ?? OWNER_PERMISSION_ID;
  const isActivation =
    intent.type === 'transfer' && getFact(facts, 'recipientAccount') === null;
  const bandwidthUnits = computeBandwidthUnits(intent, {
    feeLimitSun,
    permissionId,
  });
  const bandwidthCharge = computeBandwidthCharge(
    bandwidthUnits,
    isActivation,
    facts,
  );
  const activationFeeSun = isActivation ? parameters.activationFeeSun : 0n;
  const memoFeeSun = getMemo(intent) === '' ? 0n : parameters.memoFeeSun;
  const fixedFeeSun = bandwidthCharge.feeSun + activationFeeSun + memoFeeSun;

  return {
    bandwidth: {units: bandwidthUnits, feeSun: bandwidthCharge.feeSun},
    energy: {units: energyUnits, feeSun: energyFeeSun},
    activationFeeSun,
    memoFeeSun,
    totalFeeSun: fixedFeeSun + energyFeeSun,
    maxFeeSun: fixedFeeSun + maxEnergyFeeSun,
    poolUsage: {
      ...bandwidthCharge.poolUsage,
      energy: minBigInt(energyUnits, stakedEnergyUnits),
    },
    feeLimitSun,
    permissionId,
  };
}
