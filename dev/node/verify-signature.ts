import {concatBytes, hexToBytes} from '@noble/hashes/utils.js';
import {recoverPublicKey} from '@noble/secp256k1';

import {computeAddress} from '@app/core/address';
import type {Permission} from '@app/core/chain/account';

import {createSingleKeyPermissions} from './account-state';
import type {ChainState} from './chain-state';
import type {DecodedTransaction} from './decode-transaction';
import {Refusal} from './refusal';

const SIGNATURE_BYTE_COUNT = 65;
const RECOVERY_ID_OFFSET = 27;

function assertSigned(condition: boolean, message: string): asserts condition {
  if (!condition) {
    throw new Refusal('SIGERROR', `Validate signature error: ${message}`);
  }
}

function recoverSigner(txId: string, signature: Uint8Array): string {
  assertSigned(
    signature.length === SIGNATURE_BYTE_COUNT,
    `Signature size is ${signature.length}`,
  );
  // TRON puts the recovery id last, as 0/1 or 27/28. The library takes it first.
  const recoveryId = signature[64]! % RECOVERY_ID_OFFSET;
  const publicKey = recoverPublicKey(
    concatBytes(Uint8Array.of(recoveryId), signature.subarray(0, 64)),
    hexToBytes(txId),
    {prehash: false, isCompressed: false},
  );
  return computeAddress(publicKey);
}

function isTypeAllowed({operationsHex}: Permission, type: number): boolean {
  if (operationsHex === null) {
    return true;
  }
  const byte = hexToBytes(operationsHex)[Math.floor(type / 8)] ?? 0;
  return (byte & (1 << (type % 8))) !== 0;
}

/** Throws a `Refusal` unless the signatures reach the threshold of the named permission. */
export function verifySignature(
  state: ChainState,
  {txId, contract, signatures}: DecodedTransaction,
  ownerAddress: string,
): void {
  assertSigned(signatures.length > 0, 'miss sig or contract');
  const {ownerPermission, activePermissions} =
    state.accounts.get(ownerAddress) ??
    createSingleKeyPermissions(ownerAddress);
  const permission = [ownerPermission, ...activePermissions].find(
    ({id}) => id === contract.permissionId,
  );
  assertSigned(permission !== undefined, "permission isn't exit");
  assertSigned(isTypeAllowed(permission, contract.type), 'Permission denied');

  let totalWeight = 0n;
  for (const signer of new Set(
    signatures.map(signature => recoverSigner(txId, signature)),
  )) {
    const key = permission.keys.find(({address}) => address === signer);
    assertSigned(
      key !== undefined,
      `${txId} is signed by ${signer} but it is not contained of permission.`,
    );
    totalWeight += key.weight;
  }
  assertSigned(totalWeight >= permission.threshold, 'sig error');
}
