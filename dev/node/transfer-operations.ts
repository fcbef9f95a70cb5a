import {minBigInt} from '@app/core/bigint-math';
import type {IntentOf} from '@app/core/transaction/intent';

import {getEnergyUsed} from './contract';
import {type ExecutionContext, burnTrx} from './execution-context';
import type {ContractCallOperation} from './node-operation';
import {assertValid} from './refusal';
import {addUsage, getAvailableAmount} from './resources';

export function applyTransfer(
  context: ExecutionContext,
  {recipientAddress, amountSun}: IntentOf<'transfer'>,
): void {
  const {state, owner} = context;
  assertValid(
    recipientAddress !== owner.address,
    'Cannot transfer TRX to yourself.',
  );
  assertValid(amountSun > 0n, 'Amount must be greater than 0.');
  assertValid(
    state.parameters.getForbidTransferToContract === 0n ||
      !state.contracts.has(recipientAddress),
    'Cannot transfer TRX to a smartContract.',
  );
  if (!state.accounts.has(recipientAddress)) {
    burnTrx(context, state.parameters.getCreateNewAccountFeeInSystemContract);
  }
  assertValid(
    amountSun <= owner.balanceSun,
    'Validate TransferContract error, balance is not sufficient.',
  );
  owner.balanceSun -= amountSun;
  state.activateAccount(recipientAddress).balanceSun += amountSun;
}

function chargeEnergy(context: ExecutionContext, energyUsed: bigint): void {
  const {state, owner, execution} = context;
  const stakedEnergy = getAvailableAmount(state, owner, 'energy');
  execution.energyUsed = energyUsed;
  execution.stakedEnergyUsed = minBigInt(energyUsed, stakedEnergy);
  execution.energyFeeSun =
    (energyUsed - execution.stakedEnergyUsed) * state.parameters.getEnergyFee;
  addUsage(state, owner, 'energy', execution.stakedEnergyUsed);
  burnTrx(context, execution.energyFeeSun);
}

/** The sender pays for all energy: no contract's owner takes a share. */
export function applyContractCall(
  context: ExecutionContext,
  {contractAddress, dataHex}: ContractCallOperation,
  feeLimitSun: bigint,
): void {
  const {state, owner, execution} = context;
  const {getEnergyFee, getMaxFeeLimit} = state.parameters;
  const handleCall = state.contracts.get(contractAddress);
  assertValid(handleCall !== undefined, 'No contract or not a smart contract');
  assertValid(
    feeLimitSun >= 0n && feeLimitSun <= getMaxFeeLimit,
    `feeLimit must be >= 0 and <= ${getMaxFeeLimit}`,
  );

  const energyLimit = minBigInt(
    getAvailableAmount(state, owner, 'energy') +
      owner.balanceSun / getEnergyFee,
    feeLimitSun / getEnergyFee,
  );
  const result = handleCall(dataHex, owner.address);
  if (result.status === 'aborted' || getEnergyUsed(result) > energyLimit) {
    execution.result =
      result.status === 'aborted' ? 'OUT_OF_TIME' : 'OUT_OF_ENERGY';
    chargeEnergy(context, energyLimit);
    return;
  }
  chargeEnergy(context, getEnergyUsed(result));
  execution.returnDataHex = result.returnDataHex ?? '';
  if (result.status === 'reverted') {
    execution.result = 'REVERT';
    return;
  }
  execution.logs = result.logs ?? [];
  result.commit?.();
}
