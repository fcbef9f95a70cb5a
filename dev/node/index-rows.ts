import type {ChainState} from './chain-state';
import {generateHash} from './generated-values';
import {formatResource, omitDefaults} from './json-reply';
import {type IndexedOperation, convertAddressToHex} from './node-operation';
import type {
  InternalPayment,
  TokenRow,
  TransactionRecord,
  TransactionRow,
} from './transaction-index';

const CONTRACT_NAMES: Record<IndexedOperation['type'], string> = {
  transfer: 'TransferContract',
  trc10Transfer: 'TransferAssetContract',
  contractCall: 'TriggerSmartContract',
  stake: 'FreezeBalanceV2Contract',
  unstake: 'UnfreezeBalanceV2Contract',
  cancelUnstakes: 'CancelAllUnfreezeV2Contract',
  withdraw: 'WithdrawExpireUnfreezeContract',
  delegate: 'DelegateResourceContract',
  undelegate: 'UnDelegateResourceContract',
  vote: 'VoteWitnessContract',
  claim: 'WithdrawBalanceContract',
};

/** `call` in hex. */
const INTERNAL_CALL_NOTE = '63616c6c';

function formatOperationFields(operation: IndexedOperation): object {
  switch (operation.type) {
    case 'transfer':
      return {
        amount: operation.amountSun,
        to_address: convertAddressToHex(operation.recipientAddress),
      };
    case 'trc10Transfer':
      return {
        amount: operation.amountBaseUnits,
        asset_name: '1005119',
        to_address: convertAddressToHex(operation.recipientAddress),
      };
    case 'contractCall':
      return {
        data: operation.dataHex,
        contract_address: convertAddressToHex(operation.contractAddress),
        call_value: operation.callValueSun,
      };
    case 'stake':
      return {
        frozen_balance: operation.amountSun,
        resource: formatResource(operation.resource),
      };
    case 'unstake':
      return {
        unfreeze_balance: operation.amountSun,
        resource: formatResource(operation.resource),
      };
    case 'delegate':
    case 'undelegate':
      return {
        balance: operation.amountSun,
        resource: formatResource(operation.resource),
        receiver_address: convertAddressToHex(operation.recipientAddress),
        ...(operation.type === 'delegate' && {
          lock: operation.lockPeriodBlocks !== null,
          lock_period: operation.lockPeriodBlocks,
        }),
      };
    case 'vote':
      return {
        votes: operation.votes.map(vote => ({
          vote_address: convertAddressToHex(vote.address),
          vote_count: vote.count,
        })),
      };
    case 'cancelUnstakes':
    case 'withdraw':
    case 'claim':
      return {};
  }
}

function formatContract(operation: IndexedOperation): object {
  const type = CONTRACT_NAMES[operation.type];
  const value = omitDefaults({
    owner_address: convertAddressToHex(operation.ownerAddress),
    ...formatOperationFields(operation),
  });
  return {
    parameter: {value, type_url: `type.googleapis.com/protocol.${type}`},
    type,
  };
}

function formatSignedRow(record: TransactionRecord, timeMs: number): object {
  const {execution} = record;
  return {
    ret: [{contractRet: execution.result, fee: execution.feeSun}],
    txID: record.txId,
    net_usage: execution.bandwidthUsed,
    net_fee: execution.bandwidthFeeSun,
    energy_usage: execution.stakedEnergyUsed,
    blockNumber: record.blockNumber,
    block_timestamp: timeMs,
    energy_fee: execution.energyFeeSun,
    energy_usage_total: execution.energyUsed,
    raw_data: omitDefaults({
      data: record.memoHex,
      contract: [formatContract(record.operation)],
      fee_limit: record.feeLimitSun,
    }),
    internal_transactions: [],
  };
}

function formatInternalRow(
  {txId, internalPayments}: TransactionRecord,
  payment: InternalPayment,
  timeMs: number,
): object {
  return {
    internal_tx_id: generateHash(
      `${txId}/${internalPayments.indexOf(payment)}`,
    ),
    data: {
      note: INTERNAL_CALL_NOTE,
      rejected: false,
      call_value: {_: payment.amountSun},
    },
    block_timestamp: timeMs,
    to_address: convertAddressToHex(payment.recipientAddress),
    tx_id: txId,
    from_address: convertAddressToHex(payment.senderAddress),
  };
}

export function formatTransactionRow(
  {blocks}: ChainState,
  {record, payment}: TransactionRow,
): object {
  const timeMs = blocks.getBlockTimeMs(record.blockNumber);
  return payment === null
    ? formatSignedRow(record, timeMs)
    : formatInternalRow(record, payment, timeMs);
}

/** `token_info` is empty for a contract that is not a registered token. */
export function formatTokenRow(state: ChainState, {record, log}: TokenRow) {
  const token = state.tokens.get(log.contractAddress)?.options;
  return {
    transaction_id: record.txId,
    token_info: {
      symbol: token?.symbol,
      address: token?.id,
      decimals: token?.decimals,
      name: token?.name,
    },
    block_timestamp: state.blocks.getBlockTimeMs(record.blockNumber),
    from: log.senderAddress,
    to: log.recipientAddress,
    type: log.type,
    value: log.amountBaseUnits.toString(),
  };
}
