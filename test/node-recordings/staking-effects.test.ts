import {
  computeCancelEffect,
  computeStakeEffect,
  computeUnstakeEffect,
  getWithdrawableSun,
} from '@app/core/staking/stake-effects';
import {getFact} from '@app/core/transaction/facts';
import type {IntentOf} from '@app/core/transaction/intent';

import {
  type TransactionRecording,
  fetchRecordedFacts,
  getIntent,
  loadRecordings,
} from './transaction-recording';

interface RecordedResources {
  EnergyLimit?: number;
  NetLimit?: number;
  tronPowerLimit?: number;
  tronPowerUsed?: number;
}

type StakingRecording = TransactionRecording & {
  before: {senderResources: RecordedResources};
  after: {
    senderResources: RecordedResources;
    senderAccount: {unfrozenV2: {unfreeze_expire_time: number}[]};
  };
  receipt: {withdraw_expire_amount?: number};
};

const LIMIT_KEYS = {bandwidth: 'NetLimit', energy: 'EnergyLimit'} as const;

function selectRecordings(type: string) {
  return loadRecordings('fee-cases').filter(
    ({operation}) => operation.type === type,
  ) as StakingRecording[];
}

function getRecordedChange(
  {before, after}: StakingRecording,
  key: keyof RecordedResources,
): bigint {
  return BigInt(
    (after.senderResources[key] ?? 0) - (before.senderResources[key] ?? 0),
  );
}

function getRecordedWithdrawalSun({receipt}: StakingRecording): bigint {
  return BigInt(receipt.withdraw_expire_amount ?? 0);
}

/** The node rounds the limit before and after, so their difference can be off by 1. */
function expectUnitsToMatch(actual: bigint, expected: bigint) {
  expect(Math.abs(Number(actual - expected))).toBeLessThanOrEqual(1);
}

test.each(selectRecordings('stake'))(
  '$fileName gains the recorded resources and votes',
  async recording => {
    const intent = getIntent(recording) as IntentOf<'stake'>;

    const effect = computeStakeEffect(
      intent,
      await fetchRecordedFacts(recording),
    );

    expectUnitsToMatch(
      effect.units,
      getRecordedChange(recording, LIMIT_KEYS[intent.resource]),
    );
    expect(effect.votePower).toBe(
      getRecordedChange(recording, 'tronPowerLimit'),
    );
  },
);

test.each(selectRecordings('unstake'))(
  '$fileName has the recorded losses, unlock time and withdrawal',
  async recording => {
    const intent = getIntent(recording) as IntentOf<'unstake'>;

    const {units, ...effect} = computeUnstakeEffect(
      intent,
      await fetchRecordedFacts(recording),
    );

    expectUnitsToMatch(
      units,
      -getRecordedChange(recording, LIMIT_KEYS[intent.resource]),
    );
    expect(effect).toEqual({
      votePower: -getRecordedChange(recording, 'tronPowerLimit'),
      revokedVoteCount: -getRecordedChange(recording, 'tronPowerUsed'),
      unlockTimeMs:
        recording.after.senderAccount.unfrozenV2.at(-1)!.unfreeze_expire_time,
      withdrawnSun: getRecordedWithdrawalSun(recording),
    });
  },
);

test.each(selectRecordings('cancelUnstakes'))(
  '$fileName has the recorded gains and withdrawal',
  async recording => {
    const effect = computeCancelEffect(await fetchRecordedFacts(recording));

    expectUnitsToMatch(
      effect.units.energy,
      getRecordedChange(recording, 'EnergyLimit'),
    );
    expectUnitsToMatch(
      effect.units.bandwidth,
      getRecordedChange(recording, 'NetLimit'),
    );
    expect(effect.votePower).toBe(
      getRecordedChange(recording, 'tronPowerLimit'),
    );
    expect(effect.withdrawnSun).toBe(getRecordedWithdrawalSun(recording));
  },
);

test.each(selectRecordings('withdraw'))(
  '$fileName withdraws the recorded amount',
  async recording => {
    const facts = await fetchRecordedFacts(recording);

    expect(
      getWithdrawableSun(facts.account, getFact(facts, 'headTimeMs')),
    ).toBe(getRecordedWithdrawalSun(recording));
  },
);
