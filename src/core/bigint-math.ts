export function minBigInt(first: bigint, ...others: bigint[]): bigint {
  return others.reduce((min, value) => (value < min ? value : min), first);
}

export function maxBigInt(first: bigint, ...others: bigint[]): bigint {
  return others.reduce((max, value) => (value > max ? value : max), first);
}

export function sumBigInts(values: readonly bigint[]): bigint {
  return values.reduce((total, value) => total + value, 0n);
}

/** For a `dividend` of 0 or more and a positive `divisor`. */
export function divideRoundingUp(dividend: bigint, divisor: bigint): bigint {
  return (dividend + divisor - 1n) / divisor;
}
