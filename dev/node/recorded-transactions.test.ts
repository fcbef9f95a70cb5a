import {readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';

import type * as v from 'valibot';

import type {Account} from '@app/core/chain/account';
import {parseReply} from '@app/services/chain/http-transport';
import {createAccountReplySchema} from '@app/services/chain/replies/account-reply';
import {
  createDelegationsReplySchema,
  representativesReplySchema,
} from '@app/services/chain/replies/staking-replies';
import {FakeClock} from '@dev/fakes/fake-clock';

import {decodeOperation, decodeTransaction} from './decode-transaction';
import {executeTransaction} from './execute-transaction';
import {FakeNode} from './fake-node';
import {generateAddress} from './generated-values';
import {verifySignature} from './verify-signature';

const RECORDINGS_PATH = join(__dirname, '../../test/fixtures/node-recordings');
const OTHER_ADDRESS = generateAddress('other');
/** These depend on the recorded chain's blocks, which the fake cannot have. */
const HEADER_CODE_PATTERN = /TAPOS|EXPIRATION|DUP/;

interface Recording {
  operation: {owner: string; to?: string; contract?: string};
  before: {
    block: {block_header: {raw_data: {timestamp: number}}};
    senderAccount: object | string;
    senderResources: Record<string, number | undefined>;
    recipientAccount: {address?: string; type?: string} | null;
    dryRun: {energy_used?: number; result: {message?: string}} | null;
    reward: {reward: number} | null;
    delegatedResource: object | null;
  };
  transaction: {signedHex: string};
  broadcast: {code: string};
  receipt: {fee?: number; receipt: {origin_energy_usage?: number}} | null;
  balanceAfter: string;
}

function readFixture(...path: string[]) {
  return JSON.parse(readFileSync(join(RECORDINGS_PATH, ...path), 'utf8'));
}

function readRecordings(directory: string): [string, Recording][] {
  return readdirSync(join(RECORDINGS_PATH, directory)).map(name => [
    name,
    readFixture(directory, name),
  ]);
}

/** A reply with an integer above 2^53 is recorded as text. */
function parseRecorded<Value>(
  reply: object | string,
  schema: v.GenericSchema<unknown, Value>,
): Value {
  return parseReply(
    typeof reply === 'string' ? reply : JSON.stringify(reply),
    schema,
  );
}

function loadSender(node: FakeNode, account: Account, {before}: Recording) {
  const {address, stake, ownerPermission, activePermissions} = account;
  const resources = before.senderResources;
  node.updateAccount(address, {
    balanceSun: account.balanceSun,
    unstakes: account.unstakes,
    lastClaimTimeMs: account.lastClaimTimeMs,
    allowanceSun: BigInt(before.reward?.reward ?? 0),
    ...(ownerPermission && {ownerPermission, activePermissions}),
  });
  node.state.totalWeights.bandwidth = BigInt(resources.TotalNetWeight!);
  node.state.totalWeights.energy = BigInt(resources.TotalEnergyWeight!);
  node.setUsage(address, 'freeBandwidth', BigInt(resources.freeNetUsed ?? 0));
  node.setUsage(address, 'bandwidth', BigInt(resources.NetUsed ?? 0));
  node.setUsage(address, 'energy', BigInt(resources.EnergyUsed ?? 0));
  for (const resource of ['bandwidth', 'energy'] as const) {
    const {undelegatedSun, delegatedOutSun, delegatedInSun} = stake[resource];
    const unlocked = {resource, lockExpiryTimeMs: null};
    node.setStake(address, resource, undelegatedSun);
    node.addDelegation({
      ...unlocked,
      ownerAddress: OTHER_ADDRESS,
      recipientAddress: address,
      amountSun: delegatedInSun,
    });
    node.addDelegation({
      ...unlocked,
      ownerAddress: address,
      recipientAddress: OTHER_ADDRESS,
      amountSun:
        delegatedOutSun - node.state.getDelegatedOutSun(address, resource),
    });
  }
}

function loadCounterparty(node: FakeNode, {operation, before}: Recording) {
  const {recipientAccount, delegatedResource, dryRun} = before;
  if (recipientAccount?.type === 'Contract') {
    node.registerContract(operation.to!);
  } else if (recipientAccount?.address) {
    node.updateAccount(recipientAccount.address);
  }
  if (delegatedResource) {
    const schema = createDelegationsReplySchema(operation.owner, operation.to!);
    node.state.delegations.push(...parseRecorded(delegatedResource, schema));
  }
  if (dryRun?.energy_used) {
    node.registerContract(operation.contract!, () => ({
      status: dryRun.result.message ? 'reverted' : 'succeeded',
      returnDataHex: '',
      energyUsed: BigInt(dryRun.energy_used!),
    }));
  }
}

const representatives = parseRecorded(
  readFixture('endpoints', 'listwitnesses.json').response.body,
  representativesReplySchema,
).map(row => ({...row, commissionPercent: 20}));

function replayRecording(recording: Recording) {
  const {operation, before} = recording;
  jest.useFakeTimers({now: before.block.block_header.raw_data.timestamp});
  const node = new FakeNode(new FakeClock());
  node.state.representatives = representatives;
  loadCounterparty(node, recording);
  const account = parseRecorded(
    before.senderAccount,
    createAccountReplySchema(operation.owner),
  )?.account;
  if (account) {
    loadSender(node, account, recording);
  }

  const transaction = decodeTransaction(recording.transaction.signedHex);
  verifySignature(node.state, transaction, operation.owner);
  const {feeSun} = executeTransaction(
    node.state,
    transaction,
    decodeOperation(transaction.contract),
  );
  return {feeSun, balanceSun: node.getBalanceSun(operation.owner)};
}

afterEach(() => {
  jest.useRealTimers();
});

// In the fake, a contract's owner never pays a share of the energy.
const feeCases = readRecordings('fee-cases').filter(
  ([, {receipt}]) => !receipt?.receipt.origin_energy_usage,
);

test.each(feeCases)('charges what java-tron charged in %s', (_, recording) => {
  expect(replayRecording(recording)).toEqual({
    feeSun: BigInt(recording.receipt?.fee ?? 0),
    balanceSun: BigInt(recording.balanceAfter),
  });
});

const refusals = readRecordings('refusals').filter(
  ([, {broadcast}]) => !HEADER_CODE_PATTERN.test(broadcast.code),
);

test.each(refusals)("refuses %s with java-tron's code", (_, recording) => {
  expect(() => replayRecording(recording)).toThrow(
    expect.objectContaining({code: recording.broadcast.code}),
  );
});
