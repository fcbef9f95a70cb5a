import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';

import {encodeAddressWord, encodeUintWord} from '@app/core/chain/abi';
import type {Operation} from '@app/core/chain/index-records';
import type {IntentOf} from '@app/core/transaction/intent';

import type {ChainState} from './chain-state';
import type {TokenLog} from './contract';
import {generateHash} from './generated-values';
import type {IndexedOperation, Trc10TransferOperation} from './node-operation';
import {
  type Execution,
  type InternalPayment,
  type TransactionRecord,
  createEmptyExecution,
} from './transaction-index';

const TRANSFER_SELECTOR = 'a9059cbb';
const APPROVE_SELECTOR = '095ea7b3';
/** `transferFrom`, as an example of a function that the wallet does not call. */
const OTHER_SELECTOR = '23b872dd';

const TYPICAL_CALL_BANDWIDTH = 345n;
const TYPICAL_OPERATION_BANDWIDTH = 268n;
const TYPICAL_CALL_ENERGY = 64_285n;

type PastOperation =
  Exclude<Operation, {type: 'other'}> | Trc10TransferOperation;

export interface PastTransaction {
  operation: PastOperation;
  /** Rounded down to a block. The default is the solid block. */
  timeMs?: number;
  feeSun?: bigint;
  /** For a contract call. A failed call emits no event of its own. */
  failure?: Exclude<Execution['result'], 'SUCCESS'>;
  /** The reward claimed, or the matured unstakes withdrawn. */
  withdrawnSun?: bigint;
  /** Events besides the operation's own: the legs of a swap, or a forged transfer. */
  logs?: TokenLog[];
  internalPayments?: InternalPayment[];
}

function convertTokenCall(
  type: TokenLog['type'],
  call: Omit<IntentOf<'tokenTransfer'>, 'type'>,
): {operation: IndexedOperation; logs: TokenLog[]} {
  const {ownerAddress, contractAddress, recipientAddress, amountBaseUnits} =
    call;
  const dataHex =
    (type === 'Transfer' ? TRANSFER_SELECTOR : APPROVE_SELECTOR) +
    encodeAddressWord(recipientAddress) +
    encodeUintWord(amountBaseUnits);
  const event = {type, contractAddress, recipientAddress, amountBaseUnits};
  return {
    operation: {type: 'contractCall', ownerAddress, contractAddress, dataHex},
    logs: [{...event, senderAddress: ownerAddress}],
  };
}

function convertOperation(operation: PastOperation): {
  operation: IndexedOperation;
  logs: TokenLog[];
} {
  switch (operation.type) {
    case 'tokenTransfer':
      return convertTokenCall('Transfer', operation);
    case 'approval':
      return convertTokenCall('Approval', {
        ...operation,
        recipientAddress: operation.spenderAddress,
      });
    case 'contractCall':
      return {operation: {...operation, dataHex: OTHER_SELECTOR}, logs: []};
    default:
      return {operation, logs: []};
  }
}

/** A call's fee counts as burned energy, and any other fee as burned bandwidth. */
function describeCost(isCall: boolean, feeSun: bigint): Partial<Execution> {
  if (isCall) {
    return {
      bandwidthUsed: TYPICAL_CALL_BANDWIDTH,
      energyUsed: TYPICAL_CALL_ENERGY,
      stakedEnergyUsed: feeSun === 0n ? TYPICAL_CALL_ENERGY : 0n,
      energyFeeSun: feeSun,
    };
  }
  return feeSun === 0n
    ? {bandwidthUsed: TYPICAL_OPERATION_BANDWIDTH}
    : {bandwidthFeeSun: feeSun};
}

export function createPastRecord(
  {blocks, index}: ChainState,
  past: PastTransaction,
): TransactionRecord {
  const {timeMs, feeSun = 0n, failure} = past;
  const {operation, logs} = convertOperation(past.operation);
  const memo = 'memo' in past.operation ? past.operation.memo : undefined;
  return {
    txId: generateHash(`transaction ${index.records.size}`),
    blockNumber:
      timeMs === undefined
        ? blocks.getSolidNumber()
        : blocks.getBlockNumberAt(timeMs),
    operation,
    memoHex: bytesToHex(utf8ToBytes(memo ?? '')),
    feeLimitSun: 0n,
    execution: {
      ...createEmptyExecution(),
      ...describeCost(operation.type === 'contractCall', feeSun),
      feeSun,
      result: failure ?? 'SUCCESS',
      logs: failure ? [] : [...logs, ...(past.logs ?? [])],
      withdrawnSun: past.withdrawnSun ?? 0n,
    },
    internalPayments: past.internalPayments ?? [],
  };
}
