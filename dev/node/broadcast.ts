import {bytesToHex} from '@noble/hashes/utils.js';

import {BLOCK_INTERVAL_MS} from './block-schedule';
import type {ChainState} from './chain-state';
import {
  type DecodedTransaction,
  decodeOperation,
  decodeTransaction,
} from './decode-transaction';
import {executeTransaction} from './execute-transaction';
import type {NodeFaults} from './node-faults';
import {Refusal} from './refusal';
import {DAY_MS} from './time-units';
import {verifySignature} from './verify-signature';

/** Expiry comes first, so an included transaction that has expired is not a duplicate. */
function validateHeader(state: ChainState, {txId, raw}: DecodedTransaction) {
  const lifetimeMs = Number(raw.expiration) - state.blocks.getHeadTimeMs();
  if (lifetimeMs < BLOCK_INTERVAL_MS || lifetimeMs > DAY_MS) {
    throw new Refusal('TRANSACTION_EXPIRATION_ERROR', 'Transaction expired');
  }
  if (state.index.records.has(txId)) {
    throw new Refusal('DUP_TRANSACTION_ERROR', 'Dup transaction.');
  }
  const hasReferenceBlock = state.blocks.hasReferenceBlock(
    bytesToHex(raw.refBlockBytes),
    bytesToHex(raw.refBlockHash),
  );
  if (!hasReferenceBlock) {
    throw new Refusal('TAPOS_ERROR', 'Tapos check error.');
  }
}

/** Like a full node, this changes the accounts at once. The receipt comes with the next block. */
function acceptTransaction(state: ChainState, transaction: DecodedTransaction) {
  validateHeader(state, transaction);
  const operation = decodeOperation(transaction.contract);
  verifySignature(state, transaction, operation.ownerAddress);
  state.index.addRecord({
    txId: transaction.txId,
    blockNumber: state.blocks.getHeadNumber() + 1,
    operation,
    memoHex: bytesToHex(transaction.raw.data),
    feeLimitSun: transaction.raw.feeLimit,
    execution: executeTransaction(state, transaction, operation),
    internalPayments: [],
  });
}

export function handleBroadcast(
  state: ChainState,
  faults: NodeFaults,
  signedHex: string,
): object {
  const transaction = decodeTransaction(signedHex);
  const txid = transaction.txId;
  if (faults.broadcast === 'refused') {
    return {result: false, ...faults.refusal, txid};
  }
  try {
    if (faults.broadcast !== 'dropped') {
      acceptTransaction(state, transaction);
    }
    return {result: true, code: 'SUCCESS', message: '', txid};
  } catch (error) {
    if (error instanceof Refusal) {
      return {result: false, code: error.code, message: error.message, txid};
    }
    throw error;
  }
}
