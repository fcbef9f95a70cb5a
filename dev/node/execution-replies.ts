import {encodeAddressWord, encodeUintWord} from '@app/core/chain/abi';

import type {BlockSchedule} from './block-schedule';
import {type ContractResult, type TokenLog, getEnergyUsed} from './contract';
import {omitDefaults} from './json-reply';
import {MINUTE_MS} from './time-units';
import type {TransactionRecord} from './transaction-index';

const EVENT_TOPICS = {
  Transfer: 'ddf252ad1be2c89b69c2b068fc378daa952ba7f163c4a11628f55a4df523b3ef',
  Approval: '8c5be1e5ebec7d5bd14f71427d1e84f3dd0314c0f7b2291e5b200ac8c7c3b925',
};

const FAILURE_MESSAGES = {
  SUCCESS: '',
  REVERT: 'REVERT opcode executed',
  OUT_OF_ENERGY: "Not enough energy for 'SSTORE' operation executing",
  OUT_OF_TIME: "CPU timeout for 'JUMP' operation executing",
};

function formatLog(log: TokenLog): object {
  return {
    address: log.contractAddress,
    topics: [
      EVENT_TOPICS[log.type],
      encodeAddressWord(log.senderAddress),
      encodeAddressWord(log.recipientAddress),
    ],
    data: encodeUintWord(log.amountBaseUnits),
  };
}

export function formatReceipt(
  blocks: BlockSchedule,
  {txId, blockNumber, operation, execution}: TransactionRecord,
): object {
  const isCall = operation.type === 'contractCall';
  const withdrawnField =
    operation.type === 'claim' ? 'withdraw_amount' : 'withdraw_expire_amount';
  return omitDefaults({
    id: txId,
    fee: execution.feeSun,
    blockNumber,
    blockTimeStamp: blocks.getBlockTimeMs(blockNumber),
    contractResult: [execution.returnDataHex],
    contract_address: isCall && operation.contractAddress,
    receipt: omitDefaults({
      energy_usage: execution.stakedEnergyUsed,
      energy_fee: execution.energyFeeSun,
      energy_usage_total: execution.energyUsed,
      net_usage: execution.bandwidthUsed,
      net_fee: execution.bandwidthFeeSun,
      result: isCall && execution.result,
    }),
    log: execution.logs.map(formatLog),
    result: execution.result !== 'SUCCESS' && 'FAILED',
    resMessage: FAILURE_MESSAGES[execution.result],
    [withdrawnField]: execution.withdrawnSun,
  });
}

/** `result` is undefined for an address with no contract. */
export function formatDryRun(
  result: ContractResult | undefined,
  headTimeMs: number,
  nodeTimeMs: number,
): object {
  const raw = {expiration: headTimeMs + MINUTE_MS, timestamp: nodeTimeMs};
  switch (result?.status) {
    case undefined:
      return {
        result: {
          code: 'CONTRACT_VALIDATE_ERROR',
          message: 'Smart contract is not exist.',
        },
      };
    case 'aborted':
      return {result: {code: 'OTHER_ERROR', message: result.message}};
    case 'reverted':
      return {
        transaction: {
          raw_data: raw,
          ret: [{ret: 'FAILED', contractRet: 'REVERT'}],
        },
        constant_result: [result.returnDataHex ?? ''],
        result: {result: true, message: FAILURE_MESSAGES.REVERT},
        energy_used: getEnergyUsed(result),
      };
    case 'succeeded':
      return omitDefaults({
        transaction: {raw_data: raw, ret: [{}]},
        constant_result: [result.returnDataHex],
        result: {result: true},
        energy_used: getEnergyUsed(result),
        logs: result.logs?.map(formatLog),
      });
  }
}
