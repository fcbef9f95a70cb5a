import type {Vote} from '@app/core/chain/account';
import {TRX, type Token} from '@app/core/tokens/token';
import type {TokenLog} from '@dev/node/contract';
import {JST, USDD, USDT} from '@dev/node/default-tokens';
import type {FakeNode} from '@dev/node/fake-node';
import type {PastTransaction} from '@dev/node/past-transaction';
import {DAY_MS} from '@dev/node/time-units';

import {DEMO_ADDRESSES} from './demo-addresses';
import {
  FAKE_USDT,
  LINK_SPAM_TOKEN,
  LOOKALIKE_SPAM_TOKEN,
  UNVERIFIED_TOKEN,
} from './demo-tokens';
import {convertToBaseUnits} from './scenario';

export const UNSTAKE_AGE_DAYS = 4.825;
export const CLAIM_AGE_DAYS = 6.3;
export const LOCK_AGE_DAYS = 2.6;
export const LOCK_PERIOD_DAYS = 7;

const BLOCKS_PER_DAY = 28_800;
const USDT_ENERGY_FEE_SUN = 6_428_500n;

type Party = keyof typeof DEMO_ADDRESSES;
type Entry = [ageDays: number, past: PastTransaction];
type Payment = [
  ageDays: number,
  sender: Party,
  recipient: Party,
  amount: string,
  token: Token,
  details?: {memo?: string} & Pick<PastTransaction, 'feeSun' | 'failure'>,
];

const PAYMENTS: Payment[] = [
  [0.02, 'client', 'everyday', '1250', USDT],
  [0.06, 'everyday', 'landlord', '850', USDT],
  [0.13, 'savings', 'everyday', '1200', TRX],
  [0.31, 'everyday', 'maria', '42.5', USDT],
  [
    0.9,
    'everyday',
    'mum',
    '300',
    TRX,
    {memo: 'Happy birthday!', feeSun: 1_000_000n},
  ],
  [1.2, 'everyday', 'supplier', '318.4', USDT, {feeSun: USDT_ENERGY_FEE_SUN}],
  [
    1.21,
    'everyday',
    'supplier',
    '318.4',
    USDT,
    {feeSun: 5_000_000n, failure: 'OUT_OF_ENERGY'},
  ],
  [1.8, 'stranger', 'everyday', '75', USDT],
  [2.2, 'everyday', 'shop', '200', USDT],
  [3.1, 'exchange', 'everyday', '2400', TRX],
  [3.4, 'maria', 'everyday', '18.75', USDT],
  [4.1, 'everyday', 'stranger', '64.2', TRX, {feeSun: 268_000n}],
  [5.2, 'client', 'everyday', '940', USDT],
  [5.6, 'everyday', 'savings', '1000', USDT],
  [6.5, 'exchange', 'everyday', '1400', JST],
  [8.3, 'everyday', 'family', '540', USDT, {feeSun: 13_028_500n}],
  [9.7, 'stranger', 'everyday', '2500', UNVERIFIED_TOKEN],
  [
    11.2,
    'everyday',
    'supplier',
    '9000',
    USDT,
    {feeSun: 862_400n, failure: 'REVERT'},
  ],
  [12.5, 'client', 'everyday', '1860', USDT],
  [14.4, 'everyday', 'landlord', '120', USDT],
  [15.9, 'everyday', 'shop', '150', TRX, {feeSun: 1_100_000n}],
  [19.3, 'everyday', 'maria', '260', TRX],
  [21.6, 'exchange', 'everyday', '820', USDD],
  [24.8, 'everyday', 'supplier', '412.9', USDT],
  [30.1, 'everyday', 'landlord', '850', USDT, {feeSun: USDT_ENERGY_FEE_SUN}],
  [31.2, 'exchange', 'everyday', '5200', USDT],
  [31.3, 'exchange', 'everyday', '20000', TRX],
  [33, 'exchange', 'savings', '59000', TRX],
  [32, 'exchange', 'savings', '10000', USDT],
  [1.5, 'stranger', 'shop', '712.28', USDT],

  // Spam, and address poisoning by dust.
  [0.05, 'landlordLookalike', 'everyday', '0.000001', TRX],
  [2.9, 'attacker', 'everyday', '5000', FAKE_USDT],
  [7.4, 'attacker', 'everyday', '88888', LINK_SPAM_TOKEN],
  [17.2, 'attacker', 'everyday', '10000', LOOKALIKE_SPAM_TOKEN],
];

function convertPayment(payment: Payment): Entry {
  const [ageDays, sender, recipient, amount, token, details = {}] = payment;
  const {memo, ...outcome} = details;
  const amountBaseUnits = convertToBaseUnits(amount, token);
  const fields = {
    ownerAddress: DEMO_ADDRESSES[sender],
    recipientAddress: DEMO_ADDRESSES[recipient],
    memo,
  };
  const operation: PastTransaction['operation'] =
    token === TRX
      ? {...fields, type: 'transfer', amountSun: amountBaseUnits}
      : {
          ...fields,
          type: 'tokenTransfer',
          contractAddress: token.id,
          amountBaseUnits,
        };
  return [ageDays, {operation, ...outcome}];
}

function createStakingEntries(votes: Vote[]): Entry[] {
  const {everyday: ownerAddress, savings, shop, family} = DEMO_ADDRESSES;
  const describeEnergy = (amount: string) =>
    ({
      ownerAddress,
      resource: 'energy',
      amountSun: convertToBaseUnits(amount),
    }) as const;
  const unlocked = {type: 'delegate', lockPeriodBlocks: null} as const;
  return [
    [29.5, {operation: {type: 'stake', ...describeEnergy('17800')}}],
    [
      29.4,
      {
        operation: {
          type: 'stake',
          ...describeEnergy('1000'),
          resource: 'bandwidth',
        },
      },
    ],
    [27.2, {operation: {type: 'unstake', ...describeEnergy('2000')}}],
    [26.9, {operation: {type: 'cancelUnstakes', ownerAddress}}],
    [25.3, {operation: {type: 'unstake', ...describeEnergy('300')}}],
    [25.2, {operation: {type: 'vote', ownerAddress, votes}}],
    [
      15.5,
      {
        operation: {
          ...unlocked,
          ...describeEnergy('2500'),
          recipientAddress: shop,
        },
      },
    ],
    [
      13.1,
      {
        operation: {
          ...unlocked,
          ...describeEnergy('1500'),
          ownerAddress: savings,
          recipientAddress: ownerAddress,
        },
      },
    ],
    [
      10.8,
      {
        operation: {type: 'withdraw', ownerAddress},
        withdrawnSun: convertToBaseUnits('300'),
      },
    ],
    [
      7.9,
      {
        operation: {
          type: 'undelegate',
          ...describeEnergy('1000'),
          recipientAddress: shop,
        },
      },
    ],
    [
      CLAIM_AGE_DAYS,
      {
        operation: {type: 'claim', ownerAddress},
        withdrawnSun: convertToBaseUnits('31.06'),
      },
    ],
    [
      UNSTAKE_AGE_DAYS,
      {operation: {type: 'unstake', ...describeEnergy('500')}},
    ],
    [
      LOCK_AGE_DAYS,
      {
        operation: {
          type: 'delegate',
          ...describeEnergy('500'),
          recipientAddress: family,
          lockPeriodBlocks: LOCK_PERIOD_DAYS * BLOCKS_PER_DAY,
        },
      },
    ],
  ];
}

function createOutgoingLog(
  token: Token,
  recipient: Party,
  amount: string,
): TokenLog {
  return {
    type: 'Transfer',
    contractAddress: token.id,
    senderAddress: DEMO_ADDRESSES.everyday,
    recipientAddress: DEMO_ADDRESSES[recipient],
    amountBaseUnits: convertToBaseUnits(amount, token),
  };
}

/** An approval and a swap of USDT for TRX, then rows that an attacker added. */
function createContractEntries(): Entry[] {
  const {everyday, attacker, swapContract} = DEMO_ADDRESSES;
  const call = {type: 'contractCall', callValueSun: 0n} as const;
  const forgery = {...call, ownerAddress: attacker};
  const swapPayment = {
    senderAddress: swapContract,
    recipientAddress: everyday,
    amountSun: convertToBaseUnits('447.31'),
  };
  return [
    [
      3.81,
      {
        operation: {
          type: 'approval',
          ownerAddress: everyday,
          contractAddress: USDT.id,
          spenderAddress: swapContract,
          amountBaseUnits: 2n ** 256n - 1n,
        },
      },
    ],
    [
      3.8,
      {
        operation: {
          ...call,
          ownerAddress: everyday,
          contractAddress: swapContract,
        },
        feeSun: 8_912_300n,
        logs: [createOutgoingLog(USDT, 'swapContract', '150')],
        internalPayments: [swapPayment],
      },
    ],
    [
      0.058,
      {
        operation: {...forgery, contractAddress: USDT.id},
        logs: [createOutgoingLog(USDT, 'landlordLookalike', '0')],
      },
    ],
    [
      0.055,
      {
        operation: {...forgery, contractAddress: FAKE_USDT.id},
        logs: [createOutgoingLog(FAKE_USDT, 'landlordLookalike', '850')],
      },
    ],
    [
      4.4,
      {
        operation: {
          type: 'trc10Transfer',
          ownerAddress: attacker,
          recipientAddress: everyday,
          amountBaseUnits: 88_888_888n,
        },
      },
    ],
  ];
}

/** A month of every kind of row. The demo's balances are set apart from it. */
export function addDemoHistory(node: FakeNode, votes: Vote[]): void {
  const entries = [
    ...PAYMENTS.map(convertPayment),
    ...createStakingEntries(votes),
    ...createContractEntries(),
  ];
  for (const [ageDays, past] of entries) {
    const timeMs = node.blocks.getHeadTimeMs() - ageDays * DAY_MS;
    node.addPastTransaction({...past, timeMs});
  }
}
