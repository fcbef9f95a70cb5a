import {computeAddress} from '@app/core/address';
import {derivePrivateKey} from '@app/core/keys/derivation';
import type {WalletAddress} from '@app/core/keys/wallet';

import type {SecurityServices} from './security-services';
import {readMnemonic} from './wallet-record';

export type AuthenticationMethod = 'passcode' | 'biometrics';

/** Proof of one authentication. It serves one `runWith…` call, and locking revokes it. */
export interface Authorization {
  readonly method: AuthenticationMethod;
  /**
   * Runs `operation` with the key of `address`, then wipes the key.
   * Rejects when the key that the mnemonic derives is not that of `address.base58`.
   */
  runWithPrivateKey<Value>(
    address: WalletAddress,
    operation: (privateKey: Uint8Array) => Value | Promise<Value>,
  ): Promise<Value>;
  /** For the vault. Other code calls the vault's methods with this authorization. */
  runWithEncryptionKey<Value>(
    operation: (encryptionKey: Uint8Array) => Promise<Value>,
  ): Promise<Value>;
  /** Wipes an unused authorization. It has no effect on a used one. */
  revoke(): void;
}

/** Takes ownership of `encryptionKey`, which stays in the closure and so out of any serialisation. */
export function createAuthorization(
  services: SecurityServices,
  method: AuthenticationMethod,
  encryptionKey: Uint8Array,
): Authorization {
  let isAvailable = true;

  async function runWithEncryptionKey<Value>(
    operation: (key: Uint8Array) => Promise<Value>,
  ): Promise<Value> {
    if (!isAvailable) {
      throw new Error('authorization was already used or revoked');
    }
    isAvailable = false;
    try {
      return await operation(encryptionKey);
    } finally {
      encryptionKey.fill(0);
    }
  }

  return {
    method,
    runWithEncryptionKey,
    async runWithPrivateKey({walletId, index, base58}, operation) {
      const {crypto} = services;
      const privateKey = await runWithEncryptionKey(async key => {
        const mnemonic = await readMnemonic(services, key, walletId);
        return derivePrivateKey(crypto, mnemonic, index);
      });
      try {
        if (computeAddress(crypto.computePublicKey(privateKey)) !== base58) {
          throw new Error(
            `address ${base58} does not match the key at index ${index}`,
          );
        }
        return await operation(privateKey);
      } finally {
        privateKey.fill(0);
      }
    },
    revoke() {
      // A running operation owns the key: wiping it here would encrypt with zeros.
      if (isAvailable) {
        isAvailable = false;
        encryptionKey.fill(0);
      }
    },
  };
}
