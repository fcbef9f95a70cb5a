import {bytesToHex} from '@noble/hashes/utils.js';
import fc from 'fast-check';
import {TronWeb, utils} from 'tronweb';

import {encodeAddress} from '@app/core/address';
import {MAX_UINT256} from '@app/core/chain/abi';

import {
  type TransactionHeader,
  computeTxId,
  encodeTransaction,
} from './encoding';
import {type TransactionIntent, getMemo} from './intent';
import {signTransaction} from './signature';

const SEED = 195;

function generateBytes(byteCount: number) {
  return fc.uint8Array({minLength: byteCount, maxLength: byteCount});
}

const address = generateBytes(20).map(encodeAddress);
/** tronweb holds an int64 in a number. */
const amount = fc.bigInt(1n, BigInt(Number.MAX_SAFE_INTEGER));
const resource = fc.constantFrom('bandwidth', 'energy');
const memo = fc.string({unit: 'grapheme'});
const timeMs = fc.integer({min: 1, max: 2 ** 42});

function generateIntent(type: TransactionIntent['type'], fields = {}) {
  return fc.record({
    type: fc.constant(type),
    ownerAddress: address,
    ...fields,
  }) as fc.Arbitrary<TransactionIntent>;
}

const delegationFields = {
  recipientAddress: address,
  resource,
  amountSun: amount,
};

const INTENTS: Record<
  TransactionIntent['type'],
  fc.Arbitrary<TransactionIntent>
> = {
  transfer: generateIntent('transfer', {
    recipientAddress: address,
    amountSun: amount,
    memo,
  }),
  tokenTransfer: generateIntent('tokenTransfer', {
    recipientAddress: address,
    contractAddress: address,
    amountBaseUnits: fc.bigInt(0n, MAX_UINT256),
    memo,
  }),
  stake: generateIntent('stake', {resource, amountSun: amount}),
  unstake: generateIntent('unstake', {resource, amountSun: amount}),
  cancelUnstakes: generateIntent('cancelUnstakes'),
  withdraw: generateIntent('withdraw'),
  delegate: generateIntent('delegate', {
    ...delegationFields,
    lockPeriodBlocks: fc.option(fc.nat(864_000)),
  }),
  undelegate: generateIntent('undelegate', delegationFields),
  vote: generateIntent('vote', {
    votes: fc.array(fc.record({address, count: amount}), {
      minLength: 1,
      maxLength: 30,
    }),
  }),
  claim: generateIntent('claim'),
};

const HEADERS: fc.Arbitrary<TransactionHeader> = fc.record({
  refBlockBytesHex: generateBytes(2).map(bytes => bytesToHex(bytes)),
  refBlockHashHex: generateBytes(8).map(bytes => bytesToHex(bytes)),
  timestampMs: timeMs,
  expirationTimeMs: timeMs,
  feeLimitSun: fc.bigInt(0n, 15_000_000_000n),
  permissionId: fc.nat(9),
});

/** The node's name for the contract, and its fields in the node's JSON. */
function getContractJson(intent: TransactionIntent): [string, object] {
  const {toHex} = TronWeb.address;
  switch (intent.type) {
    case 'transfer':
      return [
        'TransferContract',
        {
          to_address: toHex(intent.recipientAddress),
          amount: Number(intent.amountSun),
        },
      ];
    case 'tokenTransfer': {
      const argumentsHex = utils.abi.encodeParams(
        ['address', 'uint256'],
        [intent.recipientAddress, intent.amountBaseUnits],
      );
      return [
        'TriggerSmartContract',
        {
          contract_address: toHex(intent.contractAddress),
          data: `a9059cbb${argumentsHex.slice(2)}`,
        },
      ];
    }
    case 'stake':
      return [
        'FreezeBalanceV2Contract',
        {
          frozen_balance: Number(intent.amountSun),
          resource: intent.resource.toUpperCase(),
        },
      ];
    case 'unstake':
      return [
        'UnfreezeBalanceV2Contract',
        {
          unfreeze_balance: Number(intent.amountSun),
          resource: intent.resource.toUpperCase(),
        },
      ];
    case 'cancelUnstakes':
      return ['CancelAllUnfreezeV2Contract', {}];
    case 'withdraw':
      return ['WithdrawExpireUnfreezeContract', {}];
    case 'delegate':
    case 'undelegate': {
      const fields = {
        receiver_address: toHex(intent.recipientAddress),
        balance: Number(intent.amountSun),
        resource: intent.resource.toUpperCase(),
      };
      return intent.type === 'undelegate'
        ? ['UnDelegateResourceContract', fields]
        : [
            'DelegateResourceContract',
            {
              ...fields,
              lock: intent.lockPeriodBlocks !== null,
              lock_period: intent.lockPeriodBlocks ?? 0,
            },
          ];
    }
    case 'vote': {
      const votes = intent.votes.map(vote => ({
        vote_address: toHex(vote.address),
        vote_count: Number(vote.count),
      }));
      return ['VoteWitnessContract', {votes}];
    }
    case 'claim':
      return ['WithdrawBalanceContract', {}];
  }
}

function encodeWithTronWeb(
  intent: TransactionIntent,
  header: TransactionHeader,
) {
  const [type, fields] = getContractJson(intent);
  const value = {
    owner_address: TronWeb.address.toHex(intent.ownerAddress),
    ...fields,
  };
  const message = utils.transaction.txJsonToPb({
    raw_data: {
      contract: [
        {type, parameter: {value}, Permission_id: header.permissionId},
      ],
      ref_block_bytes: header.refBlockBytesHex,
      ref_block_hash: header.refBlockHashHex,
      expiration: header.expirationTimeMs,
      timestamp: header.timestampMs,
      fee_limit: Number(header.feeLimitSun),
      data: Buffer.from(getMemo(intent)).toString('hex'),
    },
  });
  return {
    rawHex: utils.transaction.txPbToRawDataHex(message).toLowerCase(),
    txId: utils.transaction.txPbToTxID(message).replace(/^0x/, ''),
  };
}

test.each(Object.entries(INTENTS))(
  '%s has the bytes and the txID that tronweb gives',
  (_type, intents) => {
    fc.assert(
      fc.property(intents, HEADERS, (intent, header) => {
        const rawBytes = encodeTransaction(intent, header);

        expect({
          rawHex: bytesToHex(rawBytes),
          txId: computeTxId(rawBytes),
        }).toEqual(encodeWithTronWeb(intent, header));
      }),
      {seed: SEED, numRuns: 40},
    );
  },
);

test('a signature equals the one that tronweb gives', () => {
  const privateKeys = fc
    .bigInt(1n, 1n << 255n)
    .map(value => Buffer.from(value.toString(16).padStart(64, '0'), 'hex'));
  fc.assert(
    fc.property(generateBytes(32), privateKeys, (hash, privateKey) => {
      const signature = signTransaction(
        bytesToHex(hash),
        Uint8Array.from(privateKey),
      );

      expect(bytesToHex(signature)).toBe(
        utils.crypto.ECKeySign(hash, privateKey).toLowerCase(),
      );
    }),
    {seed: SEED, numRuns: 50},
  );
});
