import type {Vote} from '@app/core/chain/account';
import type {Token} from '@app/core/tokens/token';
import {ContactsStore} from '@app/models/contacts-store';
import {JST, USDD, USDT} from '@dev/node/default-tokens';
import type {FakeNode} from '@dev/node/fake-node';
import {DAY_MS} from '@dev/node/time-units';
import {seedWallet} from '@dev/seed-wallet';
import {SECOND_TEST_MNEMONIC} from '@dev/test-credentials';

import {DEMO_ADDRESSES} from './demo-addresses';
import {
  CLAIM_AGE_DAYS,
  LOCK_AGE_DAYS,
  LOCK_PERIOD_DAYS,
  UNSTAKE_AGE_DAYS,
  addDemoHistory,
} from './demo-history';
import {
  FAKE_USDT,
  LINK_SPAM_TOKEN,
  LOOKALIKE_SPAM_TOKEN,
  UNVERIFIED_TOKEN,
} from './demo-tokens';
import {type ScenarioEnvironment, convertToBaseUnits} from './scenario';

const {everyday, savings, shop, family, landlord} = DEMO_ADDRESSES;

const CONTACTS = {
  'Acme Studio': DEMO_ADDRESSES.client,
  'Exchange deposit': DEMO_ADDRESSES.exchange,
  Landlord: landlord,
  Maria: DEMO_ADDRESSES.maria,
  Mum: DEMO_ADDRESSES.mum,
  'Print supplier': DEMO_ADDRESSES.supplier,
};

const TOKEN_BALANCES: [address: string, token: Token, amount: string][] = [
  [everyday, USDT, '4250'],
  [everyday, USDD, '820'],
  [everyday, JST, '1400'],
  [everyday, UNVERIFIED_TOKEN, '2500'],
  [everyday, FAKE_USDT, '5000'],
  [everyday, LINK_SPAM_TOKEN, '88888'],
  [everyday, LOOKALIKE_SPAM_TOKEN, '10000'],
  [savings, USDT, '11000'],
  [shop, USDT, '912.28'],
  [family, USDT, '540'],
];

function addBalances(node: FakeNode): void {
  const extraTokens = [
    UNVERIFIED_TOKEN,
    FAKE_USDT,
    LINK_SPAM_TOKEN,
    LOOKALIKE_SPAM_TOKEN,
  ];
  extraTokens.forEach(token => node.addToken(token));
  for (const [address, token, amount] of TOKEN_BALANCES) {
    node
      .getToken(token.id)
      .addBalance(address, convertToBaseUnits(amount, token));
  }
  node.updateAccount(everyday, {balanceSun: convertToBaseUnits('3340.52')});
  node.updateAccount(savings, {balanceSun: convertToBaseUnits('56300')});
  node.updateAccount(shop, {balanceSun: convertToBaseUnits('150')});

  // Paying a contact costs neither an activation nor a new token holder's energy.
  for (const address of Object.values(CONTACTS)) {
    node.updateAccount(address, {balanceSun: convertToBaseUnits('100')});
    node.getToken(USDT.id).addBalance(address, convertToBaseUnits('100', USDT));
  }
  node.registerContract(DEMO_ADDRESSES.swapContract);
}

function addStake(node: FakeNode, votes: Vote[]): void {
  const computeTimeMs = (offsetDays: number) =>
    node.blocks.getHeadTimeMs() + Math.round(offsetDays * DAY_MS);
  node.setStake(everyday, 'energy', convertToBaseUnits('15000'));
  node.setStake(everyday, 'bandwidth', convertToBaseUnits('1000'));
  node.setUsage(everyday, 'energy', 15_000n);
  node.setUsage(everyday, 'bandwidth', 345n);
  node.setVotes(everyday, votes);
  node.updateAccount(everyday, {
    allowanceSun: convertToBaseUnits('12.48'),
    lastClaimTimeMs: computeTimeMs(-CLAIM_AGE_DAYS),
    unstakes: [
      {
        resource: 'energy',
        amountSun: convertToBaseUnits('500'),
        unlockTimeMs: computeTimeMs(14 - UNSTAKE_AGE_DAYS),
      },
    ],
  });

  const delegations = [
    [everyday, shop, '1500', null],
    [everyday, family, '500', computeTimeMs(LOCK_PERIOD_DAYS - LOCK_AGE_DAYS)],
    [savings, everyday, '1500', null],
  ] as const;
  for (const [
    ownerAddress,
    recipientAddress,
    amount,
    lockExpiryTimeMs,
  ] of delegations) {
    node.addDelegation({
      ownerAddress,
      recipientAddress,
      resource: 'energy',
      amountSun: convertToBaseUnits(amount),
      lockExpiryTimeMs,
    });
  }
}

export function addDemoChainData({node}: Pick<ScenarioEnvironment, 'node'>) {
  const {representatives} = node.state;
  const votes = [
    {address: representatives[0]!.address, count: 10_000n},
    {address: representatives[2]!.address, count: 8000n},
  ];
  addBalances(node);
  addStake(node, votes);
  addDemoHistory(node, votes);
}

export async function saveContacts(
  {services}: ScenarioEnvironment,
  addressesByLabel: Record<string, string>,
): Promise<void> {
  const store = new ContactsStore(services);
  await store.state.load();
  for (const [label, address] of Object.entries(addressesByLabel)) {
    await store.saveContact({label, address});
  }
}

export async function loadDemo(environment: ScenarioEnvironment) {
  const {services} = environment;
  await seedWallet(services, {addressNames: ['Everyday', 'Savings', 'Shop']});
  await seedWallet(services, {
    mnemonic: SECOND_TEST_MNEMONIC,
    walletName: 'Family',
  });
  await saveContacts(environment, CONTACTS);
  addDemoChainData(environment);
}
