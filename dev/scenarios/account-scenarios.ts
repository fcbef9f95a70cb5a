import {MAINNET_ID} from '@app/core/chain/network';
import {TransactionStore} from '@app/models/transaction-store';
import {createSingleKeyPermissions} from '@dev/node/account-state';
import {USDT} from '@dev/node/default-tokens';
import {DAY_MS} from '@dev/node/time-units';

import {DEMO_ADDRESSES} from './demo-addresses';
import {
  type ScenarioEnvironment,
  convertToBaseUnits,
  ensureWallet,
} from './scenario';

/** Index 2 has only tokens, so it is active without being activated. */
export function fundTestMnemonic({node}: ScenarioEnvironment): void {
  const {everyday, savings, shop, exchange} = DEMO_ADDRESSES;
  const source = {
    senderAddress: exchange,
    timeMs: node.blocks.getHeadTimeMs() - 2 * DAY_MS,
  };
  node.fundTrx(everyday, convertToBaseUnits('1000'), source);
  node.fundToken(everyday, USDT.id, convertToBaseUnits('500', USDT), source);
  node.fundTrx(savings, convertToBaseUnits('25'), source);
  node.fundToken(shop, USDT.id, convertToBaseUnits('40', USDT), source);
}

export async function fundSelectedAddress(environment: ScenarioEnvironment) {
  const address = await ensureWallet(environment);
  environment.node.fundTrx(address, convertToBaseUnits('1000'));
  environment.node.fundToken(address, USDT.id, convertToBaseUnits('500', USDT));
}

export async function addTokensOnly(environment: ScenarioEnvironment) {
  const address = await ensureWallet(environment);
  environment.node.fundToken(address, USDT.id, convertToBaseUnits('10', USDT));
}

export async function addTokensWithoutTrx(environment: ScenarioEnvironment) {
  await addTokensOnly(environment);
  environment.node.updateAccount(await ensureWallet(environment), {
    balanceSun: 0n,
  });
}

/** The address holds tokens, and only the attacker's key can sign. */
export async function changePermissions(environment: ScenarioEnvironment) {
  const {node} = environment;
  const address = await ensureWallet(environment);
  node.fundToken(address, USDT.id, convertToBaseUnits('2500', USDT));
  node.setControllingKey(address, DEMO_ADDRESSES.attacker);
}

/** The own key keeps the owner permission, and the attacker's key has the active one. */
export async function addForeignKey(environment: ScenarioEnvironment) {
  await fundSelectedAddress(environment);
  const {activePermissions} = createSingleKeyPermissions(
    DEMO_ADDRESSES.attacker,
  );
  environment.node.updateAccount(await ensureWallet(environment), {
    activePermissions,
  });
}

export async function blacklistAddress(environment: ScenarioEnvironment) {
  const address = await ensureWallet(environment);
  environment.node.getToken(USDT.id).blacklist.add(address);
}

/** The node never saw this transfer, so it stays pending until its expiration a day later. */
export async function addPendingTransfer(environment: ScenarioEnvironment) {
  const ownerAddress = await ensureWallet(environment);
  const createdTimeMs = environment.node.blocks.getHeadTimeMs();
  const transactions = new TransactionStore(environment.services.storage);
  await transactions.state.load();
  await transactions.addTransaction({
    txId: '7e'.repeat(32),
    networkId: MAINNET_ID,
    intent: {
      type: 'transfer',
      ownerAddress,
      recipientAddress: DEMO_ADDRESSES.landlord,
      amountSun: convertToBaseUnits('25'),
    },
    signedHex: '',
    createdTimeMs,
    expirationTimeMs: createdTimeMs + DAY_MS,
    estimatedFeeSun: 0n,
    remainingBalances: {},
    outcome: {status: 'pending', receipt: null},
  });
}
