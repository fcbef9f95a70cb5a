import {readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';

import * as v from 'valibot';

import {encodeUintWord} from '@app/core/chain/abi';
import {TRC20_SELECTORS} from '@app/core/chain/trc20';
import type {TransactionHeader} from '@app/core/transaction/encoding';
import {
  type TransactionIntent,
  transactionIntentSchema,
} from '@app/core/transaction/intent';
import {fetchTransactionFacts} from '@app/services/transactions/transaction-facts';
import witnessList from '@test/fixtures/node-recordings/endpoints/listwitnesses.json';
import {
  type StubReply,
  createStubChainClient,
} from '@test/support/stub-chain-client';

/** A reply that holds an integer above 2^53 is recorded as text. */
type Reply = object | string | null;

export interface TransactionRecording {
  fileName: string;
  signerIndex: number;
  operation: {
    type: string;
    owner: string;
    to?: string;
    contract?: string;
    amount?: string;
    memo?: string;
    feeLimit?: number;
    resource?: string;
    lock?: boolean;
    lockPeriod?: number;
    votes?: {address: string; count: number}[];
  };
  before: {
    block: object;
    chainParameters: {chainParameter: {key: string; value?: number}[]};
    senderAccount:
      | string
      | {owner_permission?: {threshold: number; keys: {address: string}[]}};
    senderResources: Reply;
    recipientAccount: Reply;
    dryRun: {energy_used?: number} | null;
    reward: Reply;
    delegatableAmount: Reply;
    delegatedResource: Reply;
  };
  transaction: {
    txID: string;
    refBlockBytes: string;
    refBlockHash: string;
    timestamp: number;
    expiration: number;
    byteLength: number;
    signedHex: string;
  };
  broadcast: {code: string; message: string};
  receipt: {
    fee?: number;
    receipt: {result?: string; origin_energy_usage?: number};
  } | null;
  balanceBefore: string;
  balanceAfter: string;
  tokenBalancesBefore: {sender: string} | null;
}

export function loadRecordings(
  directoryName: 'fee-cases' | 'refusals',
): TransactionRecording[] {
  const directory = join(
    __dirname,
    '../fixtures/node-recordings',
    directoryName,
  );
  return readdirSync(directory).map(fileName => ({
    ...JSON.parse(readFileSync(join(directory, fileName), 'utf8')),
    fileName,
  }));
}

/** Throws for an operation that no intent can express. */
export function getIntent({
  operation,
}: TransactionRecording): TransactionIntent {
  const amount = BigInt(operation.amount ?? 0);
  return v.parse(transactionIntentSchema, {
    type: operation.type === 'trc20' ? 'tokenTransfer' : operation.type,
    ownerAddress: operation.owner,
    recipientAddress: operation.to,
    contractAddress: operation.contract,
    amountSun: amount,
    amountBaseUnits: amount,
    memo: operation.memo,
    resource: operation.resource?.toLowerCase(),
    lockPeriodBlocks: operation.lock ? (operation.lockPeriod ?? 0) : null,
    votes: operation.votes?.map(({address, count}) => ({
      address,
      count: BigInt(count),
    })),
  });
}

export function getHeader(recording: TransactionRecording): TransactionHeader {
  const {transaction, operation} = recording;
  return {
    refBlockBytesHex: transaction.refBlockBytes,
    refBlockHashHex: transaction.refBlockHash,
    timestampMs: transaction.timestamp,
    expirationTimeMs: transaction.expiration,
    feeLimitSun: BigInt(operation.feeLimit ?? 0),
    permissionId: 0,
  };
}

export function getChainParameter(
  {before}: TransactionRecording,
  key: string,
): bigint {
  const {chainParameter} = before.chainParameters;
  return BigInt(chainParameter.find(entry => entry.key === key)?.value ?? 0);
}

/** The dry run's energy at the recorded price. */
export function getEnergyCostSun(recording: TransactionRecording): bigint {
  const energyUsed = BigInt(recording.before.dryRun?.energy_used ?? 0);
  return energyUsed * getChainParameter(recording, 'getEnergyFee');
}

/** The recordings hold the sender's token balance, but not the `balanceOf` reply that gave it. */
function getBalanceReply({before, tokenBalancesBefore}: TransactionRecording) {
  return tokenBalancesBefore
    ? {
        result: {result: true},
        energy_used: 1,
        constant_result: [encodeUintWord(BigInt(tokenBalancesBefore.sender))],
        transaction: {ret: [{}]},
      }
    : before.dryRun;
}

function getRecordedReply(
  recording: TransactionRecording,
  endpoint: string,
  parameters: {address?: string; data?: string},
): StubReply {
  const {before, operation} = recording;
  const replies: Record<string, Reply> = {
    getaccount:
      parameters.address === operation.owner
        ? before.senderAccount
        : before.recipientAccount,
    getaccountresource: before.senderResources,
    getblock: before.block,
    getcandelegatedmaxsize: before.delegatableAmount,
    getchainparameters: before.chainParameters,
    getdelegatedresourcev2: before.delegatedResource,
    getReward: before.reward,
    listwitnesses: witnessList.response.body,
    triggerconstantcontract: parameters.data?.startsWith(
      TRC20_SELECTORS.balanceOf,
    )
      ? getBalanceReply(recording)
      : before.dryRun,
  };
  // `null` marks a request that does not apply, such as one for an invalid address.
  return replies[endpoint] ?? {};
}

/** Gathers the facts as the app does, through the production client and its parsers. */
export function fetchRecordedFacts(recording: TransactionRecording) {
  const {client} = createStubChainClient(({url, body}) =>
    getRecordedReply(
      recording,
      url.pathname.replace('/wallet/', ''),
      JSON.parse(body ?? '{}'),
    ),
  );
  return fetchTransactionFacts(client, getIntent(recording), {});
}
