import {SUN_PER_TRX} from '@app/core/tokens/token';
import type {IntentOf} from '@app/core/transaction/intent';

import type {ExecutionContext} from './execution-context';
import {convertAddressToHex} from './node-operation';
import {assertValid} from './refusal';
import {getVotePowerSun} from './resources';
import {replaceVotes, settleReward} from './rewards';
import {DAY_MS} from './time-units';

const MAX_UNSTAKE_COUNT = 32;
const MAX_VOTE_COUNT = 30;

function withdrawMaturedUnstakes({state, owner, execution}: ExecutionContext) {
  const headTimeMs = state.blocks.getHeadTimeMs();
  for (const unstake of owner.unstakes) {
    if (unstake.unlockTimeMs <= headTimeMs) {
      owner.balanceSun += unstake.amountSun;
      execution.withdrawnSun += unstake.amountSun;
    }
  }
  owner.unstakes = owner.unstakes.filter(row => row.unlockTimeMs > headTimeMs);
}

function scaleVotesToPower({state, owner}: ExecutionContext): void {
  const powerSun = getVotePowerSun(state, owner);
  const castSun = owner.votes.reduce(
    (total, vote) => total + vote.count * SUN_PER_TRX,
    0n,
  );
  if (castSun > powerSun) {
    // java-tron computes this in doubles.
    const scaleCount = (count: bigint) =>
      Math.trunc(
        ((Number(count) / Number(castSun / SUN_PER_TRX)) * Number(powerSun)) /
          Number(SUN_PER_TRX),
      );
    owner.votes = owner.votes
      .map(vote => ({...vote, count: BigInt(scaleCount(vote.count))}))
      .filter(vote => vote.count > 0n);
  }
}

export function applyStake(
  {owner}: ExecutionContext,
  {resource, amountSun}: IntentOf<'stake'>,
): void {
  assertValid(amountSun > 0n, 'frozenBalance must be positive');
  assertValid(
    amountSun >= SUN_PER_TRX,
    'frozenBalance must be greater than or equal to 1 TRX',
  );
  assertValid(
    amountSun <= owner.balanceSun,
    'frozenBalance must be less than or equal to accountBalance',
  );
  owner.balanceSun -= amountSun;
  owner.stakedSun[resource] += amountSun;
}

export function applyUnstake(
  context: ExecutionContext,
  {resource, amountSun}: IntentOf<'unstake'>,
): void {
  const {state, owner} = context;
  assertValid(
    owner.stakedSun[resource] > 0n,
    `no frozenBalance(${resource === 'energy' ? 'Energy' : 'BANDWIDTH'})`,
  );
  assertValid(
    amountSun > 0n && amountSun <= owner.stakedSun[resource],
    `Invalid unfreeze_balance, [${amountSun}] is error`,
  );
  withdrawMaturedUnstakes(context);
  assertValid(
    owner.unstakes.length < MAX_UNSTAKE_COUNT,
    'Invalid unfreeze operation, unfreezing times is over limit',
  );
  const delayMs = Number(state.parameters.getUnfreezeDelayDays) * DAY_MS;
  const unlockTimeMs = state.blocks.getHeadTimeMs() + delayMs;
  owner.stakedSun[resource] -= amountSun;
  owner.unstakes.push({resource, amountSun, unlockTimeMs});
  settleReward(state, owner);
  scaleVotesToPower(context);
}

export function applyWithdraw(context: ExecutionContext): void {
  withdrawMaturedUnstakes(context);
  assertValid(
    context.execution.withdrawnSun > 0n,
    'no unFreeze balance to withdraw ',
  );
}

export function applyCancelUnstakes(context: ExecutionContext): void {
  const {owner} = context;
  assertValid(owner.unstakes.length > 0, 'No unfreezeV2 list to cancel');
  withdrawMaturedUnstakes(context);
  for (const unstake of owner.unstakes) {
    owner.stakedSun[unstake.resource] += unstake.amountSun;
  }
  owner.unstakes = [];
}

export function applyVote(
  {state, owner}: ExecutionContext,
  {votes}: IntentOf<'vote'>,
): void {
  assertValid(votes.length > 0, 'VoteNumber must more than 0');
  assertValid(
    votes.length <= MAX_VOTE_COUNT,
    `VoteNumber more than maxVoteNumber ${MAX_VOTE_COUNT}`,
  );
  let castSun = 0n;
  for (const {address, count} of votes) {
    const missingKind = state.accounts.has(address) ? 'Witness' : 'Account';
    assertValid(count > 0n, 'vote count must be greater than 0');
    assertValid(
      state.representatives.some(row => row.address === address),
      `${missingKind}[${convertAddressToHex(address)}] not exists`,
    );
    castSun += count * SUN_PER_TRX;
  }
  const powerSun = getVotePowerSun(state, owner);
  assertValid(
    castSun <= powerSun,
    `The total number of votes[${castSun}] is greater than the tronPower[${powerSun}]`,
  );
  replaceVotes(state, owner, votes);
}

export function applyClaim({state, owner, execution}: ExecutionContext): void {
  const headTimeMs = state.blocks.getHeadTimeMs();
  assertValid(
    headTimeMs - owner.lastClaimTimeMs >= DAY_MS,
    `The last withdraw time is ${owner.lastClaimTimeMs}, less than 24 hours`,
  );
  settleReward(state, owner);
  assertValid(
    owner.allowanceSun > 0n,
    'witnessAccount does not have any reward',
  );
  execution.withdrawnSun = owner.allowanceSun;
  owner.balanceSun += owner.allowanceSun;
  owner.allowanceSun = 0n;
  owner.lastClaimTimeMs = headTimeMs;
}
