import type {TokenLog} from './contract';
import type {IndexedOperation} from './node-operation';

/** What a transaction did and cost. */
export interface Execution {
  /** All TRX burned. */
  feeSun: bigint;
  bandwidthUsed: bigint;
  bandwidthFeeSun: bigint;
  energyUsed: bigint;
  /** The part of `energyUsed` that stake covered. */
  stakedEnergyUsed: bigint;
  energyFeeSun: bigint;
  result: 'SUCCESS' | 'REVERT' | 'OUT_OF_ENERGY' | 'OUT_OF_TIME';
  returnDataHex: string;
  logs: TokenLog[];
  /** The reward claimed, or the matured unstakes withdrawn. */
  withdrawnSun: bigint;
}

export function createEmptyExecution(): Execution {
  return {
    feeSun: 0n,
    bandwidthUsed: 0n,
    bandwidthFeeSun: 0n,
    energyUsed: 0n,
    stakedEnergyUsed: 0n,
    energyFeeSun: 0n,
    result: 'SUCCESS',
    returnDataHex: '',
    logs: [],
    withdrawnSun: 0n,
  };
}

/** TRX that a contract paid during a transaction. */
export interface InternalPayment {
  senderAddress: string;
  recipientAddress: string;
  amountSun: bigint;
}

export interface TransactionRecord {
  txId: string;
  blockNumber: number;
  operation: IndexedOperation;
  memoHex: string;
  feeLimitSun: bigint;
  execution: Execution;
  internalPayments: InternalPayment[];
}

/** A row of the transaction list: the transaction itself, or one of its internal payments. */
export interface TransactionRow {
  record: TransactionRecord;
  payment: InternalPayment | null;
}

export interface TokenRow {
  record: TransactionRecord;
  log: TokenLog;
}

function appendRow<Row>(
  rowsByAddress: Map<string, Row[]>,
  addresses: string[],
  row: Row,
): void {
  for (const address of new Set(addresses)) {
    const rows = rowsByAddress.get(address) ?? [];
    rows.push(row);
    rowsByAddress.set(address, rows);
  }
}

/** Transactions by id, and each address's rows in the order in which they were added. */
export class TransactionIndex {
  readonly records = new Map<string, TransactionRecord>();
  readonly transactionRows = new Map<string, TransactionRow[]>();
  readonly tokenRows = new Map<string, TokenRow[]>();

  addRecord(record: TransactionRecord): void {
    const {operation} = record;
    this.records.set(record.txId, record);
    const parties =
      'recipientAddress' in operation
        ? [operation.ownerAddress, operation.recipientAddress]
        : [operation.ownerAddress];
    appendRow(this.transactionRows, parties, {record, payment: null});
    for (const payment of record.internalPayments) {
      const addresses = [payment.senderAddress, payment.recipientAddress];
      appendRow(this.transactionRows, addresses, {record, payment});
    }
    for (const log of record.execution.logs) {
      const addresses = [log.senderAddress, log.recipientAddress];
      appendRow(this.tokenRows, addresses, {record, log});
    }
  }
}
