import Decimal from 'decimal.js';

import {TRX} from '@app/core/tokens/token';
import {WalletStore} from '@app/models/wallet-store';
import {Vault} from '@app/services/security/vault';
import type {FakeDevice} from '@dev/fakes/fake-device';
import type {createFakeDeviceServices} from '@dev/fakes/fake-device-services';
import type {FakeNode} from '@dev/node/fake-node';
import {seedWallet} from '@dev/seed-wallet';
import {TEST_ADDRESS} from '@dev/test-credentials';

/** The part of a `FakeEnvironment` that needs no React Native, so unit tests can supply it. */
export interface ScenarioEnvironment {
  device: FakeDevice;
  node: FakeNode;
  services: ReturnType<typeof createFakeDeviceServices>;
}

export type Scenario = (environment: ScenarioEnvironment) => unknown;

/** Converts whole units, such as `'12.48'`, to base units. The default token is TRX. */
export function convertToBaseUnits(
  amount: string,
  {decimals}: {decimals: number} = TRX,
): bigint {
  return BigInt(new Decimal(`${amount}e${decimals}`).toFixed());
}

/** Reads the device's storage. Resolves `null` when it has no wallet. */
export async function readSelectedAddress({
  services,
}: ScenarioEnvironment): Promise<string | null> {
  const store = new WalletStore(services, new Vault(services));
  await store.load();
  return store.selectedAddress?.base58 ?? null;
}

/** Resolves the selected address. On a device with no wallet, it first adds `TEST_MNEMONIC`. */
export async function ensureWallet(
  environment: ScenarioEnvironment,
): Promise<string> {
  const selectedAddress = await readSelectedAddress(environment);
  if (selectedAddress !== null) {
    return selectedAddress;
  }
  await seedWallet(environment.services);
  return TEST_ADDRESS;
}
