// Schemas for the fields of node and index replies. The transport passes every
// JSON number as its exact text, so quoted and bare int64 values look the same.
import {hexToBytes} from '@noble/hashes/utils.js';
import {utf8} from '@scure/base';
import * as v from 'valibot';

import {encodeHexAddress, isValidAddress} from '@app/core/address';
import type {Resource} from '@app/core/chain/account';
import type {ExecutionFailure} from '@app/core/transaction/receipt';

const HEX_ADDRESS_PATTERN = /^41[0-9a-f]{40}$/i;
const MAX_ADDRESS_CACHE_SIZE = 10_000;
const MAX_TEXT_LENGTH = 500;
/** The largest time that `Date` represents. */
const MAX_TIME_MS = 8.64e15;

/** The largest uint256 has 78 digits. */
const digitsSchema = v.pipe(v.string(), v.regex(/^\d{1,78}$/));

export const amountSchema = v.pipe(
  digitsSchema,
  v.transform(digits => BigInt(digits)),
);

/** For times and counts, never for amounts. */
export const integerSchema = v.pipe(
  digitsSchema,
  v.transform(Number),
  v.maxValue(MAX_TIME_MS),
);

/** The node omits zero values. */
export const amountOrZeroSchema = v.optional(amountSchema, '0');
export const integerOrZeroSchema = v.optional(integerSchema, '0');

export const hashSchema = v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/));
export const hexSchema = v.pipe(v.string(), v.regex(/^[0-9a-f]*$/));

/** Text that anybody can choose, cut to a bounded length. */
export const untrustedTextSchema = v.pipe(
  v.string(),
  v.transform(text => text.slice(0, MAX_TEXT_LENGTH)),
);

/** The node's reply when nothing was found, or when every field is zero. */
export const emptyReplySchema = v.pipe(
  v.strictObject({}),
  v.transform(() => null),
);

/** Lists repeat the same addresses, and each checksum costs two SHA-256 hashes. */
const addressCache = new Map<string, string>();

function normalizeAddress(text: string): string | null {
  const cachedAddress = addressCache.get(text);
  if (cachedAddress) {
    return cachedAddress;
  }
  const isHex = HEX_ADDRESS_PATTERN.test(text);
  if (!isHex && !isValidAddress(text)) {
    return null;
  }
  if (addressCache.size >= MAX_ADDRESS_CACHE_SIZE) {
    addressCache.clear();
  }
  const address = isHex ? encodeHexAddress(text) : text;
  addressCache.set(text, address);
  return address;
}

/** Accepts the hex and the Base58Check form, and outputs Base58Check. */
export const addressSchema = v.pipe(
  v.string(),
  v.transform(normalizeAddress),
  v.string('expected a TRON address'),
);

export function createExactAddressSchema(expectedAddress: string) {
  return v.pipe(addressSchema, v.value(expectedAddress));
}

/** The node omits BANDWIDTH, the first value of the enum. */
export const resourceCodeSchema = v.pipe(
  v.optional(v.picklist(['BANDWIDTH', 'ENERGY']), 'BANDWIDTH'),
  v.transform((code): Resource => (code === 'ENERGY' ? 'energy' : 'bandwidth')),
);

/** Only contract calls have a result code. Any other transaction in a block succeeded. */
export const resultCodeSchema = v.pipe(
  v.optional(v.string(), 'SUCCESS'),
  v.transform((code): ExecutionFailure | null => {
    switch (code) {
      case 'SUCCESS':
      case 'DEFAULT':
        return null;
      case 'OUT_OF_ENERGY':
        return 'outOfEnergy';
      case 'REVERT':
        return 'reverted';
      default:
        return 'other';
    }
  }),
);

/** Returns `undefined` unless `hex` encodes UTF-8 text. */
export function decodeHexText(hex: string): string | undefined {
  try {
    return utf8.encode(hexToBytes(hex));
  } catch {
    return undefined;
  }
}

/** A message is plain text or hex, depending on the endpoint and the node's version. */
export const messageSchema = v.pipe(
  v.optional(v.string(), ''),
  v.transform(message => decodeHexText(message) ?? message),
  untrustedTextSchema,
);

/** Returns the output for each valid element, so that a malformed one hides no other. */
export function parseValidElements<Value>(
  elements: readonly unknown[],
  schema: v.GenericSchema<unknown, Value>,
): Value[] {
  return elements.flatMap(element => {
    const result = v.safeParse(schema, element, {abortEarly: true});
    return result.success ? [result.output] : [];
  });
}
