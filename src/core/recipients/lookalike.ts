import type {LabeledAddress} from './labeled-address';

/**
 * Shared characters at both ends together, besides the leading "T". Against
 * 1,000 known addresses, 4 flags about 0.6% of random ones and 3 about 14%.
 */
const MIN_SHARED_LENGTH = 4;

export interface KnownAddresses {
  labeledAddresses: ReadonlyMap<string, LabeledAddress>;
  /** Payments that the user signed, by recipient, in the order of their first payments. */
  paymentCounts: ReadonlyMap<string, number>;
}

/** `similarRecipient` means that two similar addresses were paid, so either can be the forgery. */
export type KnownAddress =
  | LabeledAddress
  | {kind: 'pastRecipient' | 'similarRecipient'; address: string};

/** Both texts have the same length. The prefix and the suffix do not overlap. */
function measureSharedEnds(first: string, second: string) {
  const {length} = first;
  let prefixLength = 0;
  while (
    prefixLength < length &&
    first[prefixLength] === second[prefixLength]
  ) {
    prefixLength++;
  }
  let suffixStart = length;
  while (
    suffixStart > prefixLength &&
    first[suffixStart - 1] === second[suffixStart - 1]
  ) {
    suffixStart--;
  }
  return {prefixLength, suffixLength: length - suffixStart};
}

/** Ignores case, because a forger does: it shortens the key search and readers miss it. */
function isLookalike(address: string, knownAddress: string): boolean {
  const {prefixLength, suffixLength} = measureSharedEnds(
    address.toLowerCase(),
    knownAddress.toLowerCase(),
  );
  return (
    address !== knownAddress &&
    prefixLength - 'T'.length + suffixLength >= MIN_SHARED_LENGTH
  );
}

/**
 * A victim may have paid the forgery, even repeatedly, so a recipient is
 * trusted over similar ones only if it was paid both first and most often.
 */
function findImitatedRecipient(
  address: string,
  paymentCounts: KnownAddresses['paymentCounts'],
): KnownAddress | null {
  const [earliest, ...later] = [...paymentCounts]
    .filter(([known]) => known === address || isLookalike(address, known))
    .map(([known, count]) => ({address: known, count}));
  if (earliest === undefined) {
    return null;
  }
  if (earliest.address === address) {
    const match = later.find(({count}) => count >= earliest.count);
    return match ? {kind: 'similarRecipient', address: match.address} : null;
  }
  const isOffered =
    !paymentCounts.has(address) &&
    later.every(({count}) => count < earliest.count);
  return {
    kind: isOffered ? 'pastRecipient' : 'similarRecipient',
    address: earliest.address,
  };
}

/** Returns the known address that `address` resembles. A labeled address is never a lookalike. */
export function findImitatedAddress(
  address: string,
  {labeledAddresses, paymentCounts}: KnownAddresses,
): KnownAddress | null {
  if (labeledAddresses.has(address)) {
    return null;
  }
  const labeledMatch = [...labeledAddresses.values()].find(entry =>
    isLookalike(address, entry.address),
  );
  return labeledMatch ?? findImitatedRecipient(address, paymentCounts);
}

/** Splits `text` into the ends that it shares with `otherText` and the part between them. */
export function splitAtDifference(text: string, otherText: string) {
  const {prefixLength, suffixLength} = measureSharedEnds(text, otherText);
  const suffixStart = text.length - suffixLength;
  return {
    prefix: text.slice(0, prefixLength),
    difference: text.slice(prefixLength, suffixStart),
    suffix: text.slice(suffixStart),
  };
}
