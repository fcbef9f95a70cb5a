import {hexToBytes} from '@noble/hashes/utils.js';
import {entropyToMnemonic} from '@scure/bip39';
import {wordlist} from '@scure/bip39/wordlists/english.js';

import {SUN_PER_TRX} from '@app/core/tokens/token';
import {ContactsStore} from '@app/models/contacts-store';
import {USDT} from '@dev/node/default-tokens';
import {generateAddress, generateHash} from '@dev/node/generated-values';
import {createRepresentatives} from '@dev/node/representatives';
import {DAY_MS, HOUR_MS} from '@dev/node/time-units';
import {seedWallet} from '@dev/seed-wallet';

import {type ScenarioEnvironment, ensureWallet} from './scenario';

const WALLET_COUNT = 50;
const ADDRESSES_PER_WALLET = 20;
const CONTACT_COUNT = 1000;
const SPAM_TOKEN_COUNT = 2000;
const TRANSACTION_COUNT = 10_000;
const COUNTERPARTY_COUNT = 40;
const REPRESENTATIVE_COUNT = 500;
const UNSTAKE_COUNT = 32;
const DELEGATION_COUNT = 200;

function listIndices(count: number): number[] {
  return Array.from({length: count}, (_, index) => index);
}

function generateContactAddress(index: number): string {
  return generateAddress(`contact ${index}`);
}

/** The first wallet is `TEST_MNEMONIC`. The others come from public entropy: never fund them. */
export async function addManyWallets({services}: ScenarioEnvironment) {
  const addressNames = listIndices(ADDRESSES_PER_WALLET).map(
    index => `Address ${index + 1}`,
  );
  await seedWallet(services, {addressNames});
  for (let number = 2; number <= WALLET_COUNT; number++) {
    const walletName = `Wallet ${number}`;
    const entropy = hexToBytes(generateHash(walletName));
    const mnemonic = entropyToMnemonic(entropy, wordlist);
    await seedWallet(services, {mnemonic, walletName, addressNames});
  }
}

export async function addManyContacts(environment: ScenarioEnvironment) {
  await ensureWallet(environment);
  const contacts = listIndices(CONTACT_COUNT).map(index => ({
    id: `contact-${index}`,
    label: `Contact ${String(index + 1).padStart(4, '0')}`,
    address: generateContactAddress(index),
    createdTimeMs: environment.device.clock.getWallTimeMs(),
  }));
  await new ContactsStore(environment.services).state.update(() => contacts);
}

export async function addManySpamTokens(environment: ScenarioEnvironment) {
  const address = await ensureWallet(environment);
  for (const index of listIndices(SPAM_TOKEN_COUNT)) {
    const token = environment.node.addToken({
      id: generateAddress(`spam token ${index}`),
      symbol: `GIFT${index}`,
      name: `Claim your airdrop at https://gift-${index}.example`,
      decimals: 6,
    });
    token.addBalance(address, 8_888_000_000n);
  }
}

/** Spreads the transactions over the last week: TRX and USDT, in and out, in turn. */
export async function addLongHistory(
  environment: ScenarioEnvironment,
  transactionCount = TRANSACTION_COUNT,
) {
  const {node} = environment;
  const address = await ensureWallet(environment);
  const counterparties = listIndices(COUNTERPARTY_COUNT).map(
    generateContactAddress,
  );
  const intervalMs = (7 * DAY_MS - HOUR_MS) / transactionCount;
  const headTimeMs = node.blocks.getHeadTimeMs();
  for (const index of listIndices(transactionCount)) {
    const counterparty = counterparties[index % COUNTERPARTY_COUNT]!;
    const amount = BigInt(1 + ((index * 37) % 500)) * 1_010_000n;
    const parties =
      index % 3 === 0
        ? {ownerAddress: address, recipientAddress: counterparty}
        : {ownerAddress: counterparty, recipientAddress: address};
    node.addPastTransaction({
      timeMs: headTimeMs - (index + 1) * intervalMs,
      feeSun: 345_000n,
      operation:
        index % 2 === 0
          ? {...parties, type: 'transfer', amountSun: amount}
          : {
              ...parties,
              type: 'tokenTransfer',
              contractAddress: USDT.id,
              amountBaseUnits: amount,
            },
    });
  }
}

export async function addLargeStake(environment: ScenarioEnvironment) {
  const {node} = environment;
  const address = await ensureWallet(environment);
  node.state.representatives = createRepresentatives(REPRESENTATIVE_COUNT);
  node.setStake(address, 'energy', 100_000n * SUN_PER_TRX);
  node.updateAccount(address, {
    unstakes: listIndices(UNSTAKE_COUNT).map(index => ({
      resource: 'energy',
      amountSun: BigInt(100 + index) * SUN_PER_TRX,
      unlockTimeMs: node.blocks.getHeadTimeMs() + (index + 1) * 10 * HOUR_MS,
    })),
  });
  for (const index of listIndices(DELEGATION_COUNT)) {
    node.addDelegation({
      ownerAddress: address,
      recipientAddress: generateContactAddress(index),
      resource: index % 4 === 0 ? 'bandwidth' : 'energy',
      amountSun: BigInt(500 + index) * SUN_PER_TRX,
      lockExpiryTimeMs: null,
    });
  }
}
